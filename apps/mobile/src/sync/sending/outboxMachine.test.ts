import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createActor } from 'xstate';

import { outboxMachine } from './outboxMachine.ts';
import type { Sender, SendOutcome } from './sender.ts';

const ANSWERED: SendOutcome = { next: 'confirm', answer: { version: 1, lastSeq: 1, refused: [] } };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startWithOneEdit(overrides: Partial<Sender>) {
  const settle = vi.fn();
  const sender: Sender = {
    hasEdits: () => settle.mock.calls.length === 0,
    catchUp: () => Promise.resolve(),
    sendBatch: vi.fn().mockResolvedValue(ANSWERED),
    isConfirmed: () => true,
    settle,
    ...overrides,
  };
  const actor = createActor(outboxMachine, { input: sender }).start();

  actor.send({ type: 'START' });
  await vi.advanceTimersByTimeAsync(0);
  return { actor, sender };
}

it('sends an edit once when it is answered and confirmed', async () => {
  const { sender } = await startWithOneEdit({});

  await vi.advanceTimersByTimeAsync(60_000);

  expect(sender.sendBatch).toHaveBeenCalledTimes(1);
});

it('sends nothing more while a request is in flight', async () => {
  const { actor, sender } = await startWithOneEdit({
    sendBatch: vi.fn(() => new Promise<never>(() => {})),
  });

  actor.send({ type: 'CHANGED' });
  actor.send({ type: 'RETRY' });
  await vi.advanceTimersByTimeAsync(60_000);

  expect(sender.sendBatch).toHaveBeenCalledTimes(1);
});

it('keeps an answered edit until the confirmed song holds it', async () => {
  const { sender } = await startWithOneEdit({ isConfirmed: () => false });

  await vi.advanceTimersByTimeAsync(60_000);

  expect(sender.settle).not.toHaveBeenCalled();
});

it('backs off, but never gives up', async () => {
  const sendBatch = vi.fn().mockResolvedValue({ next: 'wait', atLeastMs: 0 });
  await startWithOneEdit({ sendBatch });
  await vi.advanceTimersByTimeAsync(3_600_000);
  sendBatch.mockClear();

  await vi.advanceTimersByTimeAsync(60_000);

  expect(sendBatch.mock.calls.length).toBeGreaterThanOrEqual(4);
  expect(sendBatch.mock.calls.length).toBeLessThanOrEqual(8);
});

it('waits for as long as a busy server asks', async () => {
  const sendBatch = vi.fn().mockResolvedValue({ next: 'wait', atLeastMs: 30_000 });
  await startWithOneEdit({ sendBatch });

  await vi.advanceTimersByTimeAsync(59_000);

  expect(sendBatch).toHaveBeenCalledTimes(2);
});

it('stays paused once the session has ended', async () => {
  const sendBatch = vi.fn().mockResolvedValue({ next: 'pause' });
  const { actor } = await startWithOneEdit({ sendBatch });

  actor.send({ type: 'CHANGED' });
  await vi.advanceTimersByTimeAsync(60_000);

  expect(sendBatch).toHaveBeenCalledTimes(1);
});
