import { expect, test } from 'vitest';

import { createExportFiles } from '../../test/exportFiles.ts';
import { createKeyValueStore } from '../../test/keyValueStore.ts';
import { createFolder } from '../sync/folder.ts';
import { createLocalExports } from './localExports.ts';

/** A phone on which account A has exported `1.ogg`, then `2.ogg`, and so on. */
function phoneWithExports(count: number) {
  const storage = createKeyValueStore();
  const files = createExportFiles();
  const exportsOf = (account: string) => createLocalExports(createFolder(storage, account), files);

  for (let number = 1; number <= count; number++) {
    const fileName = `${number}.ogg`;
    const createdAt = new Date(number).toISOString();

    files.append(fileName, new Uint8Array(1));
    exportsOf('A').save({
      fileName,
      createdAt,
      songId: 'song',
      exportId: null,
      sizeBytes: 1,
      durationMs: 1,
    });
  }

  function offeredTo(account: string) {
    const { refresh, store } = exportsOf(account);
    refresh();
    return store.getState().map(({ fileName }) => fileName);
  }

  return { files, exportsOf, offeredTo };
}

test('only the five newest exports are kept', () => {
  const { files, exportsOf } = phoneWithExports(7);

  exportsOf('A').prune();

  expect(files.names()).toEqual(['3.ogg', '4.ogg', '5.ogg', '6.ogg', '7.ogg']);
});

test('a file that a crash left unfinished is not offered', () => {
  const { files, offeredTo } = phoneWithExports(1);

  files.append('half.ogg', new Uint8Array(1));

  expect(offeredTo('A')).toEqual(['1.ogg']);
});

test('a file that a crash left unfinished is cleared away', () => {
  const { files, exportsOf } = phoneWithExports(1);
  files.append('half.ogg', new Uint8Array(1));

  exportsOf('A').prune();

  expect(files.names()).toEqual(['1.ogg']);
});

test('a file that the system took away is not offered', () => {
  const { files, offeredTo } = phoneWithExports(2);

  files.remove('2.ogg');

  expect(offeredTo('A')).toEqual(['1.ogg']);
});

test('the next account on the phone is offered nothing', () => {
  expect(phoneWithExports(1).offeredTo('B')).toEqual([]);
});
