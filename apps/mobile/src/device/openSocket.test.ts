import { afterEach, expect, test, vi } from 'vitest';

import { openSocket } from './openSocket.ts';

/** Like React Native's socket on Android, this one can be closed only once it is open. */
function openAndroidSocket() {
  const native = {
    isOpen: false,
    onopen() {},
    close() {
      native.isOpen = false;
    },
    finishConnecting() {
      native.isOpen = true;
      native.onopen();
    },
  };
  vi.stubGlobal('WebSocket', function WebSocket() {
    return native;
  });

  const listeners = { onOpen: vi.fn(), onMessage: vi.fn(), onClose: vi.fn() };
  const socket = openSocket({ url: 'wss://example.com', token: 'token', ...listeners });

  return { native, socket, ...listeners };
}

afterEach(() => {
  vi.unstubAllGlobals();
});

test('a socket says when it is open', () => {
  const { native, onOpen } = openAndroidSocket();

  native.finishConnecting();

  expect(onOpen).toHaveBeenCalled();
});

test('a socket that was closed while it connected does not stay open', () => {
  const { native, socket } = openAndroidSocket();

  socket.close();
  native.finishConnecting();

  expect(native.isOpen).toBe(false);
});
