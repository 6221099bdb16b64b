import type { exportText as en } from '../en/export.ts';

export const exportText: typeof en = {
  title: 'Esporta',
  facts: '{{length}} · {{bpm}} BPM · OGG stereo',
  intro: 'L’intero arrangiamento diventa un file audio da ascoltare, condividere o pubblicare.',
  start: 'Esporta il brano',
  again: 'Esporta di nuovo',
  retryUpload: 'Riprova a caricare',
  openArranger: 'Apri l’arranger',
  participantsOnly: 'Solo chi partecipa a un brano può esportarlo. Fanne un remix tutto tuo.',
  remix: 'Remix',
  stages: { queueing: 'Preparazione…', rendering: 'Rendering…', uploading: 'Caricamento…' },
  mix: {
    muted_one: 'La traccia {{names}} è silenziata e resta fuori.',
    muted_other: '{{count}} tracce silenziate restano fuori: {{names}}.',
    soloed_one: '{{names}} è in solo: le altre tracce restano fuori.',
    soloed_other: 'Si esportano soltanto le {{count}} tracce in solo: {{names}}.',
    soundless_one: 'Una traccia è senza suono e resta fuori.',
    soundless_other: '{{count}} tracce sono senza suono e restano fuori.',
    silent: 'In questo arrangiamento non suona nulla: il mix sarà muto.',
    openMixer: 'Mixer',
  },
  leave: {
    title: 'Interrompere l’esportazione?',
    confirm: 'Interrompi ed esci',
    cancel: 'Continua a esportare',
  },
  done: {
    creator:
      'Il mix è pronto. Pubblicalo per avere un link aperto a tutti e un posto nella Community.',
    participant: 'Il mix è pronto. Può pubblicarlo solo chi ha creato il brano.',
    published: 'È nella Community, e chiunque abbia il link può ascoltarlo.',
  },
  failures: {
    offline:
      'Server non raggiungibile. Il file è sul telefono: puoi già ascoltarlo e condividerlo.',
    sample_unavailable:
      'Impossibile caricare «{{name}}». Controlla la connessione o cambia quel suono.',
    sample_unknown:
      'Impossibile caricare il suono di {{kind}} {{slot}}. Scegline un altro o silenzia la traccia.',
    render_failed: 'Il rendering del brano non è riuscito. Riprova.',
    encoder_died: 'La codifica si è interrotta prima della fine. Chiudi le altre app e riprova.',
    no_webassembly:
      'Questo telefono non può avviare la codifica. Su iPhone, disattiva la modalità di isolamento per Stepjam. Su Android, aggiorna Android System WebView.',
    storage_full: 'La memoria del telefono è piena. Libera un po’ di spazio e riprova.',
    unreadable_file: 'Il file non è più sul telefono. Riprova per rifare il rendering.',
    share: 'Impossibile condividere il file. Controlla la connessione e lo spazio sul telefono.',
  },
  earlier: 'Mix precedenti',
  entry: {
    play: 'Ascolta il mix del {{date}}',
    stop: 'Ferma il mix del {{date}}',
    menu: 'Opzioni per il mix del {{date}}',
    size: '{{megabytes, number}} MB',
  },
  statuses: {
    published: 'Pubblicato',
    unpublished: 'Non pubblicato',
    onPhone: 'Non caricato',
    unfinished: 'Incompleto',
    failed: 'Non riuscito',
  },
  upload: 'Carica',
  publish: 'Pubblica',
  publishDetail: 'Chiunque potrà ascoltarlo, dal link o nella Community.',
  unpublish: 'Ritira',
  shareLink: 'Condividi il link',
  copyLink: 'Copia link',
  copied: 'Link copiato',
  shareFile: 'Condividi file',
  downloading: 'Download in corso…',
  unpublishing: {
    title: 'Ritirare la pubblicazione?',
    message: 'Il mix sparisce dalla Community e il suo link smette di funzionare per sempre.',
    confirm: 'Ritira la pubblicazione',
  },
  deleting: {
    title: 'Eliminare questo mix?',
    message: 'Il brano resta com’è.',
    published: 'Il suo link smette di funzionare. Il brano resta com’è.',
    confirm: 'Elimina il mix',
  },
};
