import { expect, test } from 'vitest';

import { editsRequestSchema } from './sync.ts';

const DELETION = { entity: 'slot', entityId: 'a', op: 'delete' };

function parseEdits(edits: unknown[]) {
  return editsRequestSchema.safeParse({ clientId: 'phone', edits });
}

test('a change may leave out its fields', () => {
  const { data } = parseEdits([{ seq: 1, changes: [DELETION] }]);

  expect(data?.edits).toEqual([{ seq: 1, changes: [{ ...DELETION, fields: {} }] }]);
});

test('of a flood of bad changes, only the first is described', () => {
  const changes = [DELETION, ...Array.from({ length: 1000 }, () => 'bad')];

  const { error } = parseEdits(Array.from({ length: 1000 }, () => ({ seq: 1, changes })));

  expect(error?.issues).toMatchObject([{ path: ['edits', 0, 'changes', 1] }]);
});

test('a flood of bad fields is one fault', () => {
  const fields = Object.fromEntries(Array.from({ length: 1000 }, (_, index) => [index, []]));

  const { error } = parseEdits([{ seq: 1, changes: [{ ...DELETION, fields }] }]);

  expect(error?.issues).toMatchObject([{ message: 'Too many fields' }]);
});
