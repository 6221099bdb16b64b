import type { Language } from '@stepjam/core/api/auth';

import type { Wording } from '../mail/letter.ts';

export const SIGN_IN_WORDING: Record<Language, Wording> = {
  en: {
    subject: 'Sign in to Stepjam',
    body: 'Open this on your phone, and you are in.',
    action: 'Sign in',
    codeHint: 'Or type this code in the app:',
    footnote: 'It works once, for 15 minutes. If you did not ask for it, ignore this mail.',
  },
  it: {
    subject: 'Accedi a Stepjam',
    body: 'Apri il link dal telefono e ci sei.',
    action: 'Accedi',
    codeHint: 'Oppure scrivi questo codice nell’app:',
    footnote: 'Vale una sola volta, per 15 minuti. Se non l’hai chiesto tu, ignora questa e-mail.',
  },
};

export const CONFIRMATION_WORDING: Record<Language, Wording> = {
  en: {
    subject: 'Confirm your address for Stepjam',
    body: 'Welcome! Open this on the phone where you signed up. Anywhere else, it removes the account’s password and signs out its other devices.',
    action: 'Confirm my address',
    codeHint: 'Or type this code in the app:',
    footnote:
      'It works once, for 15 minutes. If it was not you who signed up, signing in with an e-mail link at any time makes the account yours alone.',
  },
  it: {
    subject: 'Conferma il tuo indirizzo per Stepjam',
    body: 'Ti diamo il benvenuto! Apri il link dal telefono con cui hai creato l’account. Se lo apri altrove, la password viene rimossa e gli altri dispositivi vengono disconnessi.',
    action: 'Conferma l’indirizzo',
    codeHint: 'Oppure scrivi questo codice nell’app:',
    footnote:
      'Vale una sola volta, per 15 minuti. Se non hai creato tu l’account, accedi quando vuoi con un link via e-mail e sarà solo tuo.',
  },
};
