import type { invite as en } from '../en/invite.ts';

export const invite: typeof en = {
  title: 'Invita',
  hint: 'Un invito vale per una persona, entro {{days}} giorni.',
  send: 'Invia l’invito',
  sent: 'Invito inviato.',
  shareLink: 'Oppure condividi un link',
  shareTitle: 'Partecipa a «{{title}}» su Stepjam',
  pending: 'In attesa',
  pendingOf: 'In attesa · {{used}} su {{max}}',
  nonePending: 'Gli inviti restano qui finché non vengono accettati.',
  sharedLink: 'Link condiviso',
  expires: 'Scadenza: {{date}}',
  revoke: 'Revoca',
  revokeNamed: 'Revoca: {{name}}',
  accept: {
    title: 'Invito',
    joining: 'Stai entrando nel brano…',
    refused: 'Non puoi entrare nel brano',
    toSongs: 'Vai ai miei brani',
  },
  code: {
    title: 'Entra con un codice',
    label: 'Codice d’invito',
    hint: 'Lo trovi nell’e-mail d’invito, sotto il pulsante.',
    invalid: 'Il codice ha {{length}} caratteri, tra lettere e cifre.',
    submit: 'Entra nel brano',
  },
};
