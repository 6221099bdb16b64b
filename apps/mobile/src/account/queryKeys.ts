/** Invalidate it after making, joining or leaving a song, so that the offline copy knows too. */
export const SONG_LIST_KEY = ['song-list'];
