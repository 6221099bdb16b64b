import { createNote } from '@stepjam/core/song';
import { kickAt } from '@stepjam/core/test/songs';
import { expect, it, vi } from 'vitest';

import { createKeyValueStore } from '../../../test/keyValueStore.ts';
import { createFolder } from '../folder.ts';
import { nextBatch } from '../sending/batch.ts';
import { openOutbox } from './outbox.ts';

const TAP = { changes: [createNote(kickAt(0))], predicted: [] };

function launch(clientId: string, storage = createKeyValueStore()) {
  return openOutbox(createFolder(storage, 'outbox'), () => clientId);
}

it('holds its edits in order after a restart', () => {
  const storage = createKeyValueStore();
  const outbox = launch('first', storage);
  for (let count = 0; count < 12; count++) outbox.add(TAP);
  outbox.removeThrough(8);

  expect([...launch('second', storage).edits.keys()]).toEqual([9, 10, 11, 12]);
});

it('writes one value for a tap, however long the queue', () => {
  const storage = createKeyValueStore();
  const outbox = launch('first', storage);
  for (let count = 0; count < 100; count++) outbox.add(TAP);
  const write = vi.spyOn(storage, 'setItemSync');

  const added = outbox.add(TAP)._unsafeUnwrap();

  expect(write.mock.calls).toEqual([['outbox/101', JSON.stringify(added)]]);
});

it('sends each edit as the client that made it', () => {
  const storage = createKeyValueStore();
  launch('first', storage).add(TAP);
  const outbox = launch('second', storage);
  outbox.add(TAP);

  expect(nextBatch(outbox, 10)).toMatchObject({ clientId: 'first', edits: [{ seq: 1 }] });
  outbox.removeThrough(1);
  expect(nextBatch(outbox, 10)).toMatchObject({ clientId: 'second', edits: [{ seq: 2 }] });
});

it('counts no new edit as handled when it comes back from an old backup', () => {
  const backup = createKeyValueStore();
  launch('first', backup).add(TAP);
  const outbox = launch('second', backup);
  outbox.add(TAP);

  expect(outbox.lastSeqAmong({ clientId: 'first', lastSeq: 50 })).toBe(1);
});

it('sends a huge edit in a request of its own', () => {
  const outbox = launch('first');
  outbox.add({
    changes: Array.from({ length: 20_000 }, () => createNote(kickAt(0))),
    predicted: [],
  });
  outbox.add(TAP);

  expect(nextBatch(outbox, 10).edits).toHaveLength(1);
});
