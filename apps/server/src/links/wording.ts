import type { Language } from '@stepjam/core/api/auth';

const en = {
  open: 'Open in Stepjam',
  noApp: 'No Stepjam on this phone yet? Install it, then open this link again.',
  signIn: {
    title: 'Sign in',
    body: 'The link works on a phone that has Stepjam. On a computer? Type the code from the mail in the app.',
  },
  staleInvitation: {
    title: 'This invitation no longer works',
    body: 'It was used, withdrawn or left too long. If it was you who used it, the song is in the app. If not, ask for a new one.',
  },
  publicSongBody: 'A public song on Stepjam. Open it to listen, and add a part of your own.',
  otherSong: {
    title: 'A song on Stepjam',
    body: 'If you take part in it, it opens in the app.',
  },
};

const it: typeof en = {
  open: 'Apri in Stepjam',
  noApp: 'Non hai ancora Stepjam su questo telefono? Installa l’app, poi riapri questo link.',
  signIn: {
    title: 'Accedi',
    body: 'Il link funziona su un telefono con Stepjam. Sei al computer? Scrivi nell’app il codice che trovi nell’e-mail.',
  },
  staleInvitation: {
    title: 'Questo invito non è più valido',
    body: 'È già stato usato, è stato revocato o è scaduto. Se l’hai usato tu, trovi il brano nell’app. Altrimenti chiedine uno nuovo.',
  },
  publicSongBody: 'Un brano pubblico su Stepjam. Aprilo per ascoltarlo e aggiungere la tua parte.',
  otherSong: {
    title: 'Un brano su Stepjam',
    body: 'Se partecipi al brano, si apre nell’app.',
  },
};

export const LINK_WORDING: Record<Language, typeof en> = { en, it };
