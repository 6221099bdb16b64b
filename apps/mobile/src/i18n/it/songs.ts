import type { songs as en } from '../en/songs.ts';

export const songs: typeof en = {
  account: 'Account',
  joinWithCode: 'Entra con un codice',
  mine: 'I miei brani',
  shared: 'Condivisi con me',
  participants_one: '{{count}} partecipante',
  participants_other: '{{count}} partecipanti',
  unseenEdits: 'nuove modifiche',
  pending: 'Da sincronizzare',
  offline: 'Sei offline. Puoi usare i brani già aperti.',
  empty: {
    title: 'Ancora nessun brano',
    message: 'Scegli un kit, disegna un beat, poi invita qualcuno ad aggiungere il basso.',
    action: 'Crea il tuo primo brano',
  },
  fields: {
    title: 'Titolo',
    titleInvalid: 'Scrivi un titolo da 1 a {{max}} caratteri.',
    bpm: 'Tempo',
    swing: 'Swing',
  },
  hints: { bpm: 'Hip-hop 90, house 124, trap 140.', swing: 'Ritarda i sedicesimi in levare.' },
  newSong: { title: 'Nuovo brano', submit: 'Crea il brano' },
};
