import {
  createNote,
  createSampler,
  createSlot,
  noteAt,
  orderedSlots,
  updateNote,
  updateSlot,
} from '@stepjam/core/song';
import { KICK, kickAt, numberedId } from '@stepjam/core/test/songs';
import { describe, expect, it } from 'vitest';

import { startJam } from '../../../test/sync/jam.ts';
import { kickSteps, readLog, stackForFile } from '../../../test/sync/server.ts';
import { until } from '../../../test/sync/waiting.ts';

const stack = stackForFile();

function addDrum(number: number) {
  return createSampler(numberedId(number), { kind: 'drum', sampleId: null });
}

describe('two people in one song', () => {
  it('see each other’s notes', async () => {
    const { a, b, settled } = await startJam(stack().url);

    a.edit([createNote(kickAt(0))]);
    b.edit([createNote(kickAt(4))]);
    await settled();

    expect(kickSteps(a)).toEqual([0, 4]);
  });

  it('are told of the other’s edits, and not of their own', async () => {
    const { a, b, accountB, settled } = await startJam(stack().url);
    const authors: string[] = [];
    a.incomingEdits.subscribe(({ userId }) => authors.push(userId));

    a.edit([createNote(kickAt(0))]);
    b.edit([createNote(kickAt(4))]);
    await settled();

    expect(authors).toEqual([accountB.userId]);
  });

  it('see where the other is working', async () => {
    const { a, b, accountB } = await startJam(stack().url);

    b.setPlace({ pattern: 2, samplerId: KICK });
    await until(a, ({ others }) => others[0]?.pattern === 2);

    expect(a.store.getState().others).toMatchObject([{ userId: accountB.userId, samplerId: KICK }]);
  });

  it('never send a draft', async () => {
    const { a, b, accountA, songId } = await startJam(stack().url);

    b.draft([createNote(kickAt(4))]);
    a.edit([createNote(kickAt(0))]);
    await until(b, ({ version }) => version === 2);

    expect(kickSteps(b)).toEqual([0, 4]);
    expect(await readLog(accountA, songId)).toHaveLength(1);
  });

  it('both keep their edit to different arranger slots', async () => {
    const { a, b, settled } = await startJam(stack().url);
    const [first, second] = [numberedId(1), numberedId(2)];
    a.edit([
      createSlot(first, { pattern: 1, position: 'a0' }),
      createSlot(second, { pattern: 1, position: 'a1' }),
    ]);
    await settled();

    a.edit([updateSlot(first, { pattern: 2 })]);
    b.edit([updateSlot(second, { pattern: 3 })]);
    await settled();

    expect(orderedSlots(a.store.getState().song).map(({ pattern }) => pattern)).toEqual([2, 3]);
  });

  it('both keep their different overrides of one note', async () => {
    const { a, b, settled } = await startJam(stack().url);
    a.edit([createNote(kickAt(0))]);
    await settled();

    a.edit([updateNote(kickAt(0), { attack: 200 })]);
    b.edit([updateNote(kickAt(0), { lpCutoff: 900 })]);
    await settled();

    expect(noteAt(a.store.getState().song, kickAt(0))).toMatchObject({
      attack: 200,
      lpCutoff: 900,
    });
  });

  it('cannot both add the eighth sampler', async () => {
    const { a, b, phoneB, settled } = await startJam(stack().url);
    a.edit([2, 3, 4, 5, 6, 7].map(addDrum));
    await settled();

    phoneB.goOffline();
    b.edit([addDrum(9)]);
    a.edit([addDrum(8)]);
    await until(a, ({ pendingCount }) => pendingCount === 0);
    phoneB.goOnline();
    await settled();

    expect(b.store.getState().song.samplers.has(numberedId(9))).toBe(false);
    expect(phoneB.notices).toMatchObject([{ conflicts: [{ reason: 'sampler_limit' }] }]);
  });
});
