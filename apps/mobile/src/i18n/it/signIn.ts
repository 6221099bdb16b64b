import type { signIn as en } from '../en/signIn.ts';

export const signIn: typeof en = {
  tagline: 'Fate beat insieme, uno step alla volta.',
  expired: 'La sessione è terminata. Accedi di nuovo e sincronizzeremo le tue ultime modifiche.',
  toOpenSong: 'Accedi per aprire il brano.',
  toJoinSong: 'Hai un invito. Accedi per partecipare.',
  method: { label: 'Come accedere', password: 'Con password', link: 'Con link via e-mail' },
  password: 'Password',
  passwordHint:
    'È la prima volta? Scegline una di almeno {{min}} caratteri e creeremo il tuo account.',
  linkHint: 'Non serve la password, anche se è la prima volta o l’hai dimenticata.',
  submit: { password: 'Continua', link: 'Inviami un link' },
  code: {
    title: 'Controlla la posta',
    sentTo: 'Abbiamo inviato un link e un codice a',
    explanation: 'Apri il link su questo telefono, oppure scrivi qui il codice.',
    label: 'Codice',
    invalid: 'Il codice ha {{length}} cifre.',
    submit: 'Continua',
    sendAgain: 'Invia di nuovo',
    sentAgain: 'Abbiamo inviato una nuova e-mail.',
  },
  link: {
    title: 'Accedi',
    signingIn: 'Accesso in corso…',
    confirmed: 'Il tuo indirizzo è confermato.',
    spent: 'Questo link non è più valido',
    spentMessage: 'È scaduto o è già stato usato. Torna indietro e chiedine uno nuovo.',
    otherAccount: 'Cambiare account?',
    otherAccountMessage: 'Questo link è per {{theirs}}, ma hai effettuato l’accesso come {{mine}}.',
    switch: 'Cambia account',
  },
  welcome: {
    title: 'Eccoti qui',
    newAccount: 'Il tuo nuovo account',
    wrongAddress: 'Indirizzo sbagliato?',
    submit: 'Inizia a fare musica',
  },
};
