import { afterEach, expect, test, vi } from 'vitest';

import { createAppSignals } from '../../test/appSignals.ts';
import { createKeyValueStore } from '../../test/keyValueStore.ts';
import { createFolder } from '../sync/folder.ts';
import { createStoredQueries } from './storedQueries.ts';

const LIST = { queryKey: ['list', 'with/slash'], queryFn: () => ['kick'] };

function start() {
  const folder = createFolder(createKeyValueStore(), 'queries');
  const queries = createStoredQueries(folder, createAppSignals());
  queries.start();

  return {
    ...queries,
    listAfterRestart: () =>
      createStoredQueries(folder, createAppSignals()).client.getQueryData(LIST.queryKey),
  };
}

afterEach(() => vi.useRealTimers());

test('a list is there as soon as the app restarts', async () => {
  const { client, listAfterRestart } = start();

  await client.fetchQuery(LIST);

  expect(listAfterRestart()).toEqual(['kick']);
});

test('a list not refreshed for 90 days is dropped', async () => {
  const { client, listAfterRestart } = start();
  vi.setSystemTime('2030-01-01');
  await client.fetchQuery(LIST);

  vi.setSystemTime('2030-04-02');

  expect(listAfterRestart()).toBeUndefined();
});

test('a paged list is not stored', async () => {
  const { client, listAfterRestart } = start();

  await client.fetchInfiniteQuery({
    ...LIST,
    pages: 1,
    initialPageParam: 0,
    getNextPageParam: () => null,
  });

  expect(listAfterRestart()).toBeUndefined();
});

test('a query with a lifetime of its own is not stored', async () => {
  const { client, listAfterRestart } = start();

  await client.fetchQuery({ ...LIST, gcTime: 0 });

  expect(listAfterRestart()).toBeUndefined();
});

test('a reply that arrives after signing out is not stored', async () => {
  const { client, erase, listAfterRestart } = start();
  const reply = client.fetchQuery(LIST);

  erase();
  await reply;

  expect(listAfterRestart()).toBeUndefined();
});
