import { CLOSE_CODES } from '@stepjam/core/api/socket';
import { expect, onTestFinished, test, vi } from 'vitest';

import { openSocket } from '../../../test/socket.ts';
import { startSong } from '../../../test/songs.ts';
import { useTestServer } from '../../../test/testServer.ts';

const server = useTestServer({ RATE_LIMIT_MULTIPLIER: '1' });

const MESSAGE_TOO_BIG = 1009;

async function openOwnSong() {
  const song = await startSong(server);
  const findRoom = () => server.dependencies.live.rooms.find(song.id);
  return { song, findRoom, ...(await openSocket(server, song.creator, song)) };
}

function fakeIntervals() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
}

test("a stranger's socket on a private song is refused before the upgrade", async () => {
  const song = await startSong(server);

  await expect(openSocket(server, await server.signUp('stranger'), song)).rejects.toThrow('403');
});

test('a socket without a valid token is refused before the upgrade', async () => {
  const song = await startSong(server, 'public');

  await expect(openSocket(server, { token: 'nonsense' }, song)).rejects.toThrow('401');
});

test("a heartbeat carries the song's version on opening and every five seconds", async () => {
  fakeIntervals();
  const { received } = await openOwnSong();

  vi.advanceTimersByTime(10_000);

  await expect.poll(() => received('heartbeat').map(({ version }) => version)).toEqual([1, 1, 1]);
});

test.for(['{', '{"type":"presence","pattern":99,"samplerId":null}'])(
  'the message %s closes the socket',
  async (message) => {
    const { socket, closeCode } = await openOwnSong();

    socket.send(message);

    expect(await closeCode).toBe(CLOSE_CODES.badMessage);
  },
);

test('a message past the size limit closes the socket', async () => {
  const { socket, closeCode } = await openOwnSong();

  socket.send('x'.repeat(2000));

  expect(await closeCode).toBe(MESSAGE_TOO_BIG);
});

test('a flood of messages closes the socket', async () => {
  const { socket, closeCode } = await openOwnSong();

  for (let count = 0; count < 500; count++) {
    socket.send(JSON.stringify({ type: 'presence', pattern: 1, samplerId: null }));
  }

  expect(await closeCode).toBe(CLOSE_CODES.overLimit);
});

test("a person's 51st socket is refused", async () => {
  const song = await startSong(server);

  await Promise.all(Array.from({ length: 50 }, () => openSocket(server, song.creator, song)));

  await expect(openSocket(server, song.creator, song)).rejects.toThrow('429');
});

test('a socket that stops reading is dropped once too much waits for it', async () => {
  fakeIntervals();
  const { socket, findRoom } = await openOwnSong();
  const megabyte = JSON.stringify({ type: 'details', padding: 'x'.repeat(1024 * 1024) });

  socket.pause();
  for (let count = 0; count < 64; count++) {
    findRoom()?.members.forEach(({ connection }) => connection.send(megabyte));
  }

  await expect.poll(findRoom).toBeUndefined();
});

test('a socket whose link has gone silent is dropped', async () => {
  fakeIntervals();
  const { socket, findRoom } = await openOwnSong();

  socket.pause();
  vi.advanceTimersByTime(30_000);

  await expect.poll(findRoom).toBeUndefined();
});

test("a plain request to the socket's address is told to upgrade", async () => {
  const song = await startSong(server);

  const reply = await song.creator.get(`/ws${song.path}`);

  expect(reply.json().message).toContain('WebSocket');
});
