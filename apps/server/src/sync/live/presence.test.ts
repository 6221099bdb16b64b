import { KICK } from '@stepjam/core/test/songs';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { openSocket } from '../../../test/socket.ts';
import { inviteFriend, startSong } from '../../../test/songs.ts';
import { useTestServer, type TestServer } from '../../../test/testServer.ts';

const server = useTestServer();
let peer: TestServer;

beforeAll(async () => {
  peer = await server.startPeer();
});

/** The creator on one server and a friend on the other. */
async function meet() {
  const song = await startSong(server);
  const creator = await openSocket(server, song.creator, song);
  const friend = await openSocket(peer, await inviteFriend(server, song), song);
  await expect.poll(creator.online).toHaveLength(2);
  return { song, creator, friend };
}

test('a newcomer sees who was already there', async () => {
  const { friend } = await meet();

  await expect
    .poll(friend.online)
    .toContainEqual(expect.objectContaining({ displayName: 'creator' }));
});

test('the others see which pattern and track someone has moved to', async () => {
  const { creator, friend } = await meet();

  friend.socket.send(JSON.stringify({ type: 'presence', pattern: 3, samplerId: KICK }));

  await expect
    .poll(() => creator.online()?.[1])
    .toMatchObject({ displayName: 'friend', pattern: 3, samplerId: KICK });
});

test('someone who closes the song is no longer online', async () => {
  const { creator, friend } = await meet();

  friend.socket.close();

  await expect.poll(creator.online).toMatchObject([{ displayName: 'creator' }]);
});

test('someone with two sockets is shown once', async () => {
  const { song } = await meet();

  const second = await openSocket(server, song.creator, song);

  await expect.poll(second.online).toHaveLength(2);
});

test('the people of a server that has gone silent lapse', async () => {
  const { creator } = await meet();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 120_000 });
  onTestFinished(() => void vi.useRealTimers());

  server.dependencies.live.presence.refresh();

  await expect.poll(creator.online).toMatchObject([{ displayName: 'creator' }]);
});
