import { afterEach, beforeEach, expect, it, vi, type Mock } from 'vitest';
import { createActor } from 'xstate';

import type { SocketRequest } from '../ports.ts';
import { connectionMachine } from './connectionMachine.ts';

const HEARTBEAT = JSON.stringify({ type: 'heartbeat', version: 1 });

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function connect() {
  const sockets: (SocketRequest & { send: Mock; close: Mock })[] = [];
  const listeners = { onMessage: vi.fn(), catchUp: vi.fn(), onOnline: vi.fn(), onOffline: vi.fn() };

  function openSocket(request: SocketRequest) {
    const socket = { ...request, send: vi.fn(), close: vi.fn() };
    sockets.push(socket);
    return socket;
  }

  const input = { ...listeners, openSocket, url: 'ws://example.com', token: 'token' };
  const actor = createActor(connectionMachine, { input }).start();
  actor.send({ type: 'CONNECT' });
  listeners.catchUp.mockClear();
  return { ...listeners, actor, sockets };
}

it('catches up once it is subscribed', () => {
  const { sockets, catchUp } = connect();

  sockets[0]?.onOpen();

  expect(catchUp).toHaveBeenCalledTimes(1);
});

it('neither polls nor reconnects while heartbeats come', () => {
  const { sockets, catchUp } = connect();
  sockets[0]?.onOpen();
  catchUp.mockClear();

  for (let beat = 0; beat < 12; beat++) {
    vi.advanceTimersByTime(5000);
    sockets[0]?.onMessage(HEARTBEAT);
  }

  expect(catchUp).not.toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

it('replaces a socket after ten seconds of silence', () => {
  const { sockets } = connect();
  sockets[0]?.onOpen();

  vi.advanceTimersByTime(10_500);

  expect(sockets[0]?.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('polls every ten seconds while no socket opens', () => {
  const { catchUp } = connect();

  vi.advanceTimersByTime(60_000);

  expect(catchUp).toHaveBeenCalledTimes(6);
});

it('tells a new socket where I am working', () => {
  const { actor, sockets } = connect();
  actor.send({ type: 'MOVED', place: { pattern: 3, samplerId: null } });

  sockets[0]?.onOpen();

  expect(sockets[0]?.send.mock.calls).toEqual([
    ['{"type":"presence","pattern":3,"samplerId":null}'],
  ]);
});

it('is not upset by the late close of a socket that it has replaced', () => {
  const { actor, sockets, onOffline } = connect();
  actor.send({ type: 'CONNECT' });
  sockets[1]?.onOpen();

  sockets[0]?.onClose();

  expect(onOffline).not.toHaveBeenCalled();
});

it('ignores a message that it does not know', () => {
  const { sockets, onMessage } = connect();
  sockets[0]?.onOpen();

  sockets[0]?.onMessage('{"type":"chat"}');
  sockets[0]?.onMessage(HEARTBEAT);

  expect(onMessage.mock.calls).toEqual([[{ type: 'heartbeat', version: 1 }]]);
});
