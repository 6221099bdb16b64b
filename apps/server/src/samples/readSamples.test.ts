import { PAGE_SIZE } from '@stepjam/core/api/paging';
import { beforeAll, describe, expect, it } from 'vitest';

import { uploadSample } from '../../test/media.ts';
import type { TestUser } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();
let browser: TestUser;

beforeAll(async () => {
  browser = await server.signUp('browser');
  const uploader = await server.signUp('uploader');

  for (const name of ['Caffè Tin', 'L’estate', '100% Wood', 'big_rim', 'ТАРЕЛКА', 'I ❤ 808']) {
    await uploadSample(uploader, { name, shared: true });
  }
  await uploadSample(uploader, { name: 'Tin Kick', category: 'kicks', shared: true });
  await uploadSample(uploader, { name: 'Secret Tin' });
});

function listCommunity(query) {
  return browser.request({ url: '/samples', query: { source: 'community', ...query } });
}

async function namesFound(query) {
  return (await listCommunity(query)).json().samples.map(({ name }) => name);
}

it('keeps uploads out of the built-in list', async () => {
  const { samples } = (await browser.get('/samples?source=builtin')).json();

  expect(new Set(samples.map(({ source }) => source))).toEqual(new Set(['builtin']));
});

describe("the community's samples", () => {
  it('are the shared ones, newest first', async () => {
    expect(await namesFound({ search: 'tin' })).toEqual(['Tin Kick', 'Caffè Tin']);
  });

  it('can be narrowed to a category', async () => {
    expect(await namesFound({ category: 'kicks', search: ' ' })).toEqual(['Tin Kick']);
  });

  it.each([
    { search: 'CAFFE', name: 'Caffè Tin' },
    { search: 'caffe\u0301', name: 'Caffè Tin' },
    { search: ' tin   caf ', name: 'Caffè Tin' },
    { search: "l'estate", name: 'L’estate' },
    { search: 'тарелка', name: 'ТАРЕЛКА' },
    { search: '%', name: '100% Wood' },
    { search: '_', name: 'big_rim' },
    { search: '100%', name: '100% Wood' },
    { search: 'w', name: '100% Wood' },
    { search: 'ff', name: 'Caffè Tin' },
    { search: 'g_r', name: 'big_rim' },
    { search: '❤', name: 'I ❤ 808' },
    { search: '❤\uFE0F', name: 'I ❤ 808' },
  ])('give only $name for the search $search', async ({ search, name }) => {
    expect(await namesFound({ search })).toEqual([name]);
  });

  it('come in pages that neither skip nor repeat, even if all share one moment', async () => {
    for (const role of ['a', 'b']) {
      const uploader = await server.signUp(role);
      const details = { category: 'pads', shared: true } as const;
      await Promise.all(Array.from({ length: 20 }, () => uploadSample(uploader, details)));
    }
    await server.database.asOwner
      .updateTable('samples')
      .set({ createdAt: new Date() })
      .where('category', '=', 'pads')
      .execute();

    const first = (await listCommunity({ category: 'pads' })).json();
    const second = (await listCommunity({ category: 'pads', cursor: first.nextCursor })).json();

    expect([first.samples.length, second.samples.length, second.nextCursor]).toEqual([
      PAGE_SIZE,
      40 - PAGE_SIZE,
      null,
    ]);
    expect(new Set([...first.samples, ...second.samples].map(({ id }) => id)).size).toBe(40);
  });

  it.each([
    { search: 'tin\0' },
    { category: 'kazoos' },
    { cursor: 'page-2' },
    { cursor: '0000-01-01T00:00:00.000Z_00000000-0000-0000-0000-000000000000' },
  ])('refuse the query %j', async (query) => {
    expect((await listCommunity(query)).json().code).toBe('invalid_request');
  });
});
