import {
  createNote,
  createSampler,
  deleteNote,
  noteAt,
  updateNote,
  updateSampler,
} from '@stepjam/core/song';
import { KICK, kickAt, numberedId } from '@stepjam/core/test/songs';
import { describe, expect, it } from 'vitest';

import { startJam } from '../../../test/sync/jam.ts';
import { kickSteps, stackForFile } from '../../../test/sync/server.ts';
import { until } from '../../../test/sync/waiting.ts';

const stack = stackForFile();

describe('undo', () => {
  async function undoSecondGesture() {
    const jam = await startJam(stack().url);
    jam.a.edit([createNote(kickAt(0))]);
    jam.a.edit([createNote(kickAt(4)), createNote(kickAt(8))]);

    jam.a.undo();
    await jam.settled();
    return jam;
  }

  it('takes back one gesture', async () => {
    const { b } = await undoSecondGesture();

    expect(kickSteps(b)).toEqual([0]);
  });

  it('is itself taken back by a redo', async () => {
    const { a, b, settled } = await undoSecondGesture();

    a.redo();

    await settled();
    expect(kickSteps(b)).toEqual([0, 4, 8]);
  });

  it('of everything that A did leaves all that B did', async () => {
    const { a, b, settled } = await startJam(stack().url);
    const onSnare = { ...kickAt(4), samplerId: numberedId(2) };
    a.edit([createSampler(onSnare.samplerId, { kind: 'drum', sampleId: null })]);
    a.edit([createNote(kickAt(0)), createNote(kickAt(8))]);
    a.edit([updateSampler(KICK, { volume: 0.5, pan: 0.5 })]);
    await settled();
    b.edit([
      createNote(onSnare),
      updateNote(kickAt(8), { velocity: 40 }),
      updateSampler(KICK, { pan: -1 }),
    ]);
    await settled();

    while (a.store.getState().canUndo) a.undo();
    await settled();

    const { song } = b.store.getState();
    expect(kickSteps(b)).toEqual([8]);
    expect(noteAt(song, onSnare)).toBeDefined();
    expect(song.samplers.get(KICK)).toMatchObject({ volume: 0.8, pan: -1 });
  });

  it('leaves a note that someone has erased and drawn again', async () => {
    const { a, b, settled } = await startJam(stack().url);
    a.edit([createNote(kickAt(0))]);
    await settled();
    b.edit([deleteNote(kickAt(0))]);
    b.edit([createNote(kickAt(0)), createNote(kickAt(8))]);
    await settled();

    a.undo();
    await settled();

    expect(kickSteps(b)).toEqual([0, 8]);
  });

  it('made offline spares what someone has changed meanwhile', async () => {
    const { a, b, phoneB, settled } = await startJam(stack().url);
    b.edit([createNote(kickAt(0))]);
    await settled();

    phoneB.goOffline();
    b.undo();
    a.edit([updateNote(kickAt(0), { velocity: 40 })]);
    await until(a, ({ pendingCount }) => pendingCount === 0);
    phoneB.goOnline();
    await settled();

    expect(kickSteps(b)).toEqual([0]);
  });

  it('of a pending duplicate of someone’s note leaves their note', async () => {
    const { a, b, phoneB, settled } = await startJam(stack().url);

    phoneB.goOffline();
    a.edit([createNote(kickAt(0))]);
    b.edit([createNote(kickAt(0))]);
    b.undo();
    await until(a, ({ pendingCount }) => pendingCount === 0);
    phoneB.goOnline();
    await settled();

    expect(kickSteps(b)).toEqual([0]);
  });

  it('of a pending delete does not bring back what someone else deleted first', async () => {
    const { a, b, phoneB, settled } = await startJam(stack().url);
    a.edit([createNote(kickAt(0))]);
    await settled();

    phoneB.goOffline();
    a.edit([deleteNote(kickAt(0))]);
    b.edit([deleteNote(kickAt(0))]);
    b.undo();
    await until(a, ({ pendingCount }) => pendingCount === 0);
    phoneB.goOnline();
    await settled();

    expect(kickSteps(b)).toEqual([]);
  });

  it('of an edit that overwrote a newer value gives that value back', async () => {
    const { a, b, phoneB, settled } = await startJam(stack().url);

    phoneB.goOffline();
    a.edit([updateSampler(KICK, { volume: 0.3 })]);
    b.edit([updateSampler(KICK, { volume: 1 })]);
    b.undo();
    await until(a, ({ pendingCount }) => pendingCount === 0);
    phoneB.goOnline();
    await settled();

    expect(b.store.getState().song.samplers.get(KICK)?.volume).toBe(0.3);
  });
});
