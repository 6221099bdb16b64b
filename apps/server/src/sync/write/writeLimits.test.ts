import { updateSong } from '@stepjam/core/song';
import { expect, test } from 'vitest';

import { postEdits, sendEdits, startSong } from '../../../test/songs.ts';
import { useTestServer } from '../../../test/testServer.ts';

const server = useTestServer({ RATE_LIMIT_MULTIPLIER: '1' });

test("a day's offline queue gets through in one request", async () => {
  const song = await startSong(server);
  const edits = Array.from({ length: 5000 }, (_, index) =>
    updateSong(song.id, { swing: 1 + (index % 2) }),
  );

  expect((await sendEdits(song.creator, song, edits)).version).toBe(5001);
});

test('a flood of edits is told when to try again', async () => {
  const song = await startSong(server);
  const edits = Array.from({ length: 500 }, () => []);

  const replies = await Promise.all(
    Array.from({ length: 10 }, () => postEdits(song.creator, song, edits)),
  );

  const refusal = replies.find(({ statusCode }) => statusCode === 429);
  expect(Number(refusal?.headers['retry-after'])).toBeGreaterThan(0);
});
