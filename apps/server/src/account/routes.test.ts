import { expect, test } from 'vitest';

import { openSocket } from '../../test/socket.ts';
import { startSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

test('changing the language leaves the name as it is', async () => {
  const creator = await server.signUp('creator');

  await creator.patch('/me', { language: 'it' });

  expect((await creator.get('/me')).json()).toMatchObject({
    displayName: 'creator',
    language: 'it',
  });
});

test('the address cannot be changed along with the name', async () => {
  const creator = await server.signUp('creator');

  const reply = await creator.patch('/me', { displayName: 'A', email: 'friend@example.com' });

  expect(reply.json()).toMatchObject({ displayName: 'A', email: creator.email });
});

test.each([{}, { displayName: 'a\0b' }, { language: 'de' }])('%j is refused', async (fields) => {
  const creator = await server.signUp('creator');

  expect((await creator.patch('/me', fields)).json()).toMatchObject({ code: 'invalid_request' });
});

test("a new name shows in an open song's presence", async () => {
  const song = await startSong(server);
  const socket = await openSocket(server, song.creator, song);

  await song.creator.patch('/me', { displayName: 'A' });

  await expect.poll(socket.online).toMatchObject([{ displayName: 'A' }]);
});

test('no cache may keep a reply', async () => {
  const creator = await server.signUp('creator');

  expect((await creator.get('/me')).headers['cache-control']).toBe('no-store');
});
