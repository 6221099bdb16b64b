import { MAX_CHANGES_PER_EDIT, createNote, deleteSampler } from '@stepjam/core/song';
import { KICK, kickAt, numberedId, songWith } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { planWrite, type Sender } from './planWrite.ts';

const song = songWith(Array.from({ length: 128 }, (_, step) => createNote(kickAt(step))));
const state = { song, version: 1, revision: numberedId(1) };
const sender: Sender = {
  userId: numberedId(2),
  clientId: 'phone',
  standing: 'creator',
  lastSeq: 0,
  refused: [],
};

test('a small request that would delete and bring back a track endlessly is refused', () => {
  const undos = Array.from({ length: 1000 }, (_, index) => ({
    seq: index + 2,
    changes: [],
    undoes: index + 1,
  }));
  const edits = [{ seq: 1, changes: [deleteSampler(KICK)] }, ...undos];

  expect(() => planWrite(state, sender, { kind: 'edit', edits })).toThrow(/too much at once/);
});

test('a small request that would try one large undo endlessly is refused', () => {
  const undos = Array.from({ length: 1000 }, (_, index) => ({
    seq: index + 2,
    changes: [],
    undoes: 1,
  }));
  const edits = [{ seq: 1, changes: [deleteSampler(KICK)] }, ...undos];

  expect(() => planWrite(state, sender, { kind: 'edit', edits })).toThrow(/too much at once/);
});

test('the work of edits that are refused counts towards the limit too', () => {
  const changes = [deleteSampler(KICK), deleteSampler('not an id')];
  const edits = Array.from({ length: 1000 }, (_, index) => ({ seq: index + 1, changes }));

  expect(() => planWrite(state, sender, { kind: 'edit', edits })).toThrow(/too much at once/);
});

test('an edit with more changes than any gesture is refused', () => {
  const changes = Array.from({ length: MAX_CHANGES_PER_EDIT + 1 }, () => createNote(kickAt(0)));

  const { refused } = planWrite(state, sender, { kind: 'edit', edits: [{ seq: 1, changes }] });

  expect(refused).toEqual([{ seq: 1, code: 'too_many_changes' }]);
});

test('the refusals stored for a client do not pile up', () => {
  const refused = Array.from({ length: 500 }, (_, index) => ({
    seq: index + 1,
    code: 'target_deleted' as const,
  }));
  const edits = [{ seq: 501, changes: [] }];

  const plan = planWrite(state, { ...sender, lastSeq: 500, refused }, { kind: 'edit', edits });

  expect(plan.senderAfter.refused).toEqual(refused.slice(-20));
});
