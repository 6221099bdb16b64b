import type { common as en } from '../en/common.ts';

export const common: typeof en = {
  back: 'Indietro',
  close: 'Chiudi',
  cancel: 'Annulla',
  save: 'Salva',
  done: 'Fatto',
  delete: 'Elimina',
  retry: 'Riprova',
  more: 'Altro',
  loading: 'Caricamento…',
  clearSearch: 'Cancella la ricerca',
  public: 'Pubblico',
  private: 'Privato',
  you: 'Tu',
  unnamedUser: 'Qualcuno',
  deletedUser: 'Utente eliminato',
  tabs: { songs: 'Brani', community: 'Community', samples: 'Campioni' },
  failure: {
    title: 'Caricamento non riuscito',
    checkConnection: 'Controlla la connessione, poi riprova.',
  },
  discard: {
    title: 'Scartare quello che hai scritto?',
    confirm: 'Scarta',
    cancel: 'Continua a scrivere',
  },
  crash: {
    title: 'Stepjam ha perso un colpo',
    message:
      'Qualcosa è andato storto. Le tue modifiche sono al sicuro su questo telefono e si sincronizzeranno come sempre.',
    restart: 'Torna ai miei brani',
  },
  ago: {
    now: 'adesso',
    minutes: '{{count}} min fa',
    hours: '{{count}} h fa',
    days_one: 'ieri',
    days_other: '{{count}} giorni fa',
    weeks_one: 'una settimana fa',
    weeks_other: '{{count}} settimane fa',
    months_one: 'un mese fa',
    months_other: '{{count}} mesi fa',
    years_one: 'un anno fa',
    years_other: '{{count}} anni fa',
  },
};
