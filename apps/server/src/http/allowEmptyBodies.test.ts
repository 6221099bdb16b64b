import { expect, test } from 'vitest';

import { startSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

test.for([
  ['POST', '/invitation-links'],
  ['POST', '/remix'],
  ['DELETE', ''],
] as const)('%s /songs/:id%s works with a JSON content type and no body', async ([method, end]) => {
  const { creator, path } = await startSong(server);
  const headers = { authorization: `Bearer ${creator.token}`, 'content-type': 'application/json' };

  const reply = await fetch(server.url + path + end, { method, headers });

  expect(reply.ok).toBe(true);
});

test('a route that needs a body names what is missing', async () => {
  const creator = await server.signUp('creator');

  expect((await creator.post('/songs')).json().message).toContain('title');
});
