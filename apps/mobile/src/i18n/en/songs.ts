export const songs = {
  account: 'Account',
  joinWithCode: 'Join with a code',
  mine: 'My songs',
  shared: 'Shared with me',
  participants_one: '{{count}} participant',
  participants_other: '{{count}} participants',
  unseenEdits: 'new edits',
  pending: 'Pending sync',
  offline: 'Offline. Songs you have opened still work.',
  empty: {
    title: 'No songs yet',
    message: 'Pick a kit, draw a beat, then invite a friend to add the bass.',
    action: 'Create your first song',
  },
  fields: {
    title: 'Title',
    titleInvalid: 'Give it a title of 1 to {{max}} characters.',
    bpm: 'Tempo',
    swing: 'Swing',
  },
  hints: { bpm: 'Hip-hop 90, house 124, trap 140.', swing: 'Plays every second step late.' },
  newSong: { title: 'New song', submit: 'Create song' },
};
