import { expect, test } from 'vitest';

import { SONG_ID, bassAt, kickAt, numberedId, songWith } from '../../test/songs.ts';
import { createNote, toContent, type Change } from '../song/index.ts';
import { packSong, packedSongSchema, unpackSong } from './packedSong.ts';
import type { SongReply } from './sync.ts';

function replyWith(...changes: Change[]): SongReply {
  return {
    ...toContent(songWith(changes)),
    id: SONG_ID,
    ownerId: numberedId(1),
    visibility: 'private',
    role: 'creator',
    version: 1,
    updatedAt: new Date(0).toISOString(),
    lastSeq: 0,
    refused: [],
    remixOf: null,
  };
}

test('every kind of note survives being packed, sent and unpacked', () => {
  const reply = replyWith(
    createNote(kickAt(0)),
    createNote(kickAt(1), { roll: 3 }),
    createNote(kickAt(0, 2), { pitchOffset: -0.5 }),
    createNote(bassAt(0, 40), { velocity: 1, lengthSteps: 8 }),
    createNote(bassAt(0, 43), { attack: 0, hpRes: 1 }),
  );

  const sent = packedSongSchema.parse(JSON.parse(JSON.stringify(packSong(reply))));

  expect(unpackSong(sent)).toEqual(reply);
});

test('a plain note is four numbers', () => {
  const { tracks } = packSong(replyWith(createNote(kickAt(4))));

  expect(tracks[0]?.notes).toEqual([[4, 60, 100, 1]]);
});
