import type { Language } from '@stepjam/core/api/auth';

const en = {
  emailLabel: 'E-mail address',
  send: 'Send me the link',
  confirm: 'Delete my account',
  steps: {
    ask: {
      title: 'Delete your account',
      body: 'We will mail you a link, to be sure that the account is yours. You can also do this in the app, under Account.',
    },
    invalid: { title: 'Check the address', body: 'That does not look like an e-mail address.' },
    limited: { title: 'Too many tries', body: 'Wait a quarter of an hour, then ask again.' },
    sent: {
      title: 'Check your mail',
      body: 'If that address has an account, a link is on its way. It works for 15 minutes.',
    },
    confirm: {
      title: 'Delete your account for good?',
      body: 'Your sign-ins, renders, uploads and the songs that you made alone will go. A song that you made with others passes to whoever joined it first. Shared samples that songs use stay, without your name.',
    },
    expired: {
      title: 'This link no longer works',
      body: 'It was used, or left too long. Ask for a new one.',
    },
    deleted: { title: 'Your account is deleted', body: 'Thank you for making music with Stepjam.' },
  },
  mail: {
    subject: 'Delete your Stepjam account',
    body: 'Someone asked to delete the Stepjam account of this address. Nothing is deleted until you confirm it on the next page.',
    action: 'Continue',
    footnote: 'It works once, for 15 minutes. If you did not ask for it, ignore this mail.',
  },
};

const it: typeof en = {
  emailLabel: 'Indirizzo e-mail',
  send: 'Inviami il link',
  confirm: 'Elimina il mio account',
  steps: {
    ask: {
      title: 'Elimina il tuo account',
      body: 'Ti inviamo un link per verificare che l’account sia tuo. Puoi eliminarlo anche dall’app, nella sezione Account.',
    },
    invalid: { title: 'Controlla l’indirizzo', body: 'Non sembra un indirizzo e-mail.' },
    limited: { title: 'Troppi tentativi', body: 'Aspetta un quarto d’ora, poi riprova.' },
    sent: {
      title: 'Controlla la posta',
      body: 'Se a quell’indirizzo corrisponde un account, il link è in arrivo. Vale per 15 minuti.',
    },
    confirm: {
      title: 'Eliminare l’account per sempre?',
      body: 'Spariranno gli accessi, i mix, i campioni caricati e i brani solo tuoi. Un brano fatto con altri passa a chi vi partecipa da più tempo. I campioni condivisi usati in un brano restano, senza il tuo nome.',
    },
    expired: {
      title: 'Questo link non è più valido',
      body: 'È già stato usato o è scaduto. Chiedine uno nuovo.',
    },
    deleted: { title: 'Account eliminato', body: 'Grazie per aver fatto musica con Stepjam.' },
  },
  mail: {
    subject: 'Elimina il tuo account Stepjam',
    body: 'Qualcuno ha chiesto di eliminare l’account Stepjam di questo indirizzo. Non eliminiamo nulla finché non lo confermi nella pagina successiva.',
    action: 'Continua',
    footnote: 'Vale una sola volta, per 15 minuti. Se non l’hai chiesto tu, ignora questa e-mail.',
  },
};

export type DeletionStep = keyof typeof en.steps;

export const DELETION_WORDING: Record<Language, typeof en> = { en, it };
