import type { editor as en } from '../en/editor.ts';

export const editor: typeof en = {
  opening: 'Apertura del brano…',
  deleted: 'Questo brano è stato eliminato',
  denied: {
    title: 'Accesso negato',
    message: 'Questo brano è privato. Chiedi un invito a chi l’ha creato.',
    back: 'Torna ai miei brani',
  },
  unreachable: {
    title: 'Server non raggiungibile',
    message: 'Il brano non è ancora su questo telefono. Una volta aperto, funziona anche offline.',
  },
  offline: 'Sei offline. Sincronizziamo più tardi.',
  readOnly: 'Non partecipi più: puoi solo ascoltare.',
  sinceLeft: { message: 'Novità in tua assenza', review: 'Vedi', dismiss: 'Segna come viste' },
  sync: { saved: 'Salvato', saving: 'Salvataggio…', pending: 'Da sincronizzare · {{count}}' },
  remixed: 'Ecco il tuo remix privato',
  invite: 'Invita',
  people: { title: 'Online adesso', goTo: 'Vai da {{name}}' },
  marks: { empty: 'vuoto', changed: 'novità in tua assenza', isHere: '{{name}} è qui' },
  menu: {
    open: 'Menu del brano',
    share: 'Condividi il link',
    shareDetail: {
      public: 'Chiunque può aprirlo e partecipare',
      private: 'Si apre solo per chi partecipa già al brano',
    },
    activity: 'Attività',
    versions: 'Versioni',
    export: 'Esporta',
    remix: 'Remix',
    remixDetail: 'Continua su una copia privata',
    settings: 'Impostazioni del brano',
  },
  tabs: { patterns: 'Pattern', arranger: 'Arranger', mixer: 'Mixer' },
  transport: {
    undo: 'Annulla',
    redo: 'Ripeti',
    mode: 'Modalità di riproduzione',
    modes: { pattern: 'Pattern', song: 'Brano' },
    button: { stopped: 'Play', loading: 'Caricamento dei suoni', playing: 'Stop' },
    nothingArranged: 'Prima aggiungi un pattern all’arranger',
  },
  groove: {
    title: 'Tempo e swing',
    bpm: { name: 'BPM', value: '{{value}}' },
    swing: { name: 'Swing', value: '{{value}}%' },
  },
};
