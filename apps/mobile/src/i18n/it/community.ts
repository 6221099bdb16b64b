import type { community as en } from '../en/community.ts';

export const community: typeof en = {
  search: 'Cerca per titolo',
  filters: { label: 'Mostra', all: 'Tutto', song: 'Brani', render: 'Mix' },
  kinds: { song: 'Brano', render: 'Mix' },
  play: 'Ascolta',
  stop: 'Ferma',
  open: 'Apri il brano',
  options: 'Opzioni per {{name}}',
  remix: 'Remix',
  remixDetail: 'Fallo tuo, in una copia privata',
  shareLink: 'Condividi il link',
  silent: '{{title}} non ha ancora note',
  empty: {
    title: 'Qui non c’è ancora niente',
    message: 'Rendi pubblico un brano o pubblica un mix, e tutti lo troveranno qui.',
  },
  noMatch: { title: 'Nessun titolo trovato', message: 'Prova con meno parole.' },
  report: {
    actions: {
      song: 'Segnala questo brano',
      render: 'Segnala questo mix',
      sample: 'Segnala questo campione',
      person: 'Segnala questa persona',
    },
    question: 'Che cosa non va in «{{name}}»?',
    reasons: {
      offensive: 'Offese o incitamento all’odio',
      harassment: 'Molestie',
      copyright: 'Usa il lavoro di altri',
      spam: 'Spam',
      other: 'Altro',
    },
    reasonMissing: 'Scegli un motivo.',
    comment: 'Dettagli (facoltativi)',
    commentInvalid: 'Usa al massimo {{max}} caratteri.',
    privacy: 'La segnalazione arriva solo a chi gestisce Stepjam.',
    submit: 'Invia la segnalazione',
    sent: 'Segnalazione inviata. Grazie.',
  },
  block: {
    action: 'Blocca {{name}}',
    title: 'Bloccare {{name}}?',
    message:
      'Non vedrai più i suoi brani, mix e campioni nella Community. Uscirà dai brani che hai creato e non potrà modificare quelli pubblici. Puoi annullare il blocco da Account.',
    confirm: 'Blocca',
    done: 'Hai bloccato {{name}}',
  },
  blocked: {
    unblock: 'Sblocca',
    emptyTitle: 'Nessuna persona bloccata',
    emptyMessage: 'Puoi bloccare qualcuno dalla Community o dai partecipanti di un brano.',
  },
};
