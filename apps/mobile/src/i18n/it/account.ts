import type { account as en } from '../en/account.ts';

export const account: typeof en = {
  title: 'Account',
  name: {
    change: 'Cambia nome',
    label: 'Nome visualizzato',
    hint: 'Gli altri vedono questo nome, mai il tuo indirizzo.',
    invalid: 'Scrivi un nome da 1 a {{max}} caratteri.',
  },
  unconfirmed: {
    message: 'Il tuo indirizzo non è ancora confermato.',
    action: 'Conferma',
  },
  language: 'Lingua',
  password: {
    set: 'Imposta una password',
    change: 'Cambia password',
    label: 'Nuova password',
    hint: 'Almeno {{min}} caratteri.',
    saved: 'Password salvata.',
  },
  blocked: 'Persone bloccate',
  credits: 'Autori dei suoni',
  signOut: {
    label: 'Esci',
    unsentTitle: 'Uscire con modifiche da sincronizzare?',
    unsent_one: '{{count}} modifica non è ancora arrivata al server. Se esci, va persa.',
    unsent_other: '{{count}} modifiche non sono ancora arrivate al server. Se esci, vanno perse.',
    anyway: 'Esci comunque',
    stay: 'Non uscire',
  },
  signOutEverywhere: {
    label: 'Esci da tutti i dispositivi',
    title: 'Uscire da tutti i dispositivi?',
    message: 'Dovrai accedere di nuovo su ognuno, compreso questo telefono.',
    confirm: 'Esci da tutti',
  },
  delete: {
    label: 'Elimina l’account',
    title: 'Eliminare il tuo account?',
    message:
      'I tuoi campioni, i tuoi mix e i brani senza altri partecipanti vengono eliminati. Un brano fatto con altri passa a chi è entrato per primo, e i campioni condivisi usati nei brani restano, senza il tuo nome. Non si può annullare.',
    confirm: 'Elimina l’account per sempre',
    done: 'Il tuo account è stato eliminato.',
  },
};
