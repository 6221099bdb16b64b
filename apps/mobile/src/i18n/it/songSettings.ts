import type { songSettings as en } from '../en/songSettings.ts';

export const songSettings: typeof en = {
  title: 'Impostazioni del brano',
  remix: { of: 'Remix di «{{title}}»', by: 'di {{name}}' },
  goPublic: {
    title: 'Rendere pubblico il brano?',
    message:
      'Chiunque potrà trovarlo, ascoltarlo e modificarlo. La cronologia fino a ora resta privata.',
    confirm: 'Rendi pubblico',
  },
  goPrivate: {
    title: 'Rendere privato il brano?',
    message: 'Potrete aprirlo solo tu e le persone che inviti.',
    losingAccess_one: '{{names}} partecipa senza invito e perderà l’accesso.',
    losingAccess_other:
      'Queste {{count}} persone partecipano senza invito e perderanno l’accesso: {{names}}.',
    confirm: 'Rendi privato',
  },
  participants: 'Partecipanti',
  roles: { creator: 'Autore', editor: 'Collaboratore' },
  you: '{{role}} · tu',
  invite: 'Invita qualcuno',
  remove: {
    label: 'Rimuovi {{name}}',
    title: 'Rimuovere {{name}}?',
    message: 'Non potrà più modificare il brano senza un tuo invito.',
    keepEdits: 'Rimuovi e tieni le sue modifiche',
    revertEdits: 'Rimuovi e annulla le sue modifiche',
    revertDetail: 'Il lavoro degli altri resta.',
    done: 'Hai rimosso {{name}}.',
    reverted: 'Hai rimosso {{name}} e annullato le sue modifiche.',
    notReverted: 'Hai rimosso {{name}}, ma non è stato possibile annullare le sue modifiche.',
  },
  delete: {
    label: 'Elimina il brano',
    title: 'Eliminare il brano?',
    message: 'Viene eliminato per tutti, con le sue versioni e i suoi mix. Non si può annullare.',
    confirm: 'Elimina per tutti',
  },
  leave: {
    label: 'Abbandona il brano',
    title: 'Abbandonare il brano?',
    message: 'Le tue modifiche restano. Se è privato, per tornare ti servirà un nuovo invito.',
    confirm: 'Abbandona',
  },
};
