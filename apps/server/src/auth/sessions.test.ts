import { expect, test, vi } from 'vitest';

import { createTestClient, signIn } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';
import { hashToken } from './tokens.ts';

const server = useTestServer();

test('signing out ends that device’s session at once, and no other', async () => {
  const phone = await server.signUp('creator');
  const tablet = await signIn(server.app, phone.email);

  await phone.post('/auth/logout');

  expect((await phone.get('/me')).statusCode).toBe(401);
  expect((await tablet.get('/me')).statusCode).toBe(200);
});

test('signing out everywhere ends the other devices’ sessions', async () => {
  const phone = await server.signUp('creator');
  const tablet = await signIn(server.app, phone.email);

  await tablet.post('/auth/logout-everywhere');

  expect((await phone.get('/me')).statusCode).toBe(401);
});

test('another server process stops trusting a session as soon as it hears of its end', async () => {
  const peer = await server.startPeer();
  const onEnded = vi.fn();
  peer.dependencies.sessions.onEnded(onEnded);
  const creator = await server.signUp('creator');
  const creatorOnPeer = createTestClient(peer.app, creator.token);
  await creatorOnPeer.get('/me');

  await creator.post('/auth/logout');

  await expect.poll(() => onEnded).toHaveBeenCalledWith(hashToken(creator.token));
  expect((await creatorOnPeer.get('/me')).statusCode).toBe(401);
});
