import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';
import { z } from 'zod';

import { useTestServer } from './testServer.ts';

const ROUTES_THAT_SIGN_OUT = /^(post \/auth\/logout|delete \/me)/;

const methodSchema = z.enum(['get', 'head', 'post', 'put', 'patch', 'delete']);

const server = useTestServer();

function everyRoute() {
  return Object.entries<object | undefined>(server.app.swagger().paths ?? {})
    .flatMap(([path, operations = {}]) =>
      Object.keys(operations).map((method) => ({ method: methodSchema.parse(method), path })),
    )
    .filter(({ method, path }) => !ROUTES_THAT_SIGN_OUT.test(`${method} ${path}`));
}

test.each([
  ['a malformed id', 'not-an-id', '{}'],
  ['a NUL in the path', 'a%00b', '{}'],
  ['an unknown id and an empty body', randomUUID(), '{}'],
  ['a body that is null', randomUUID(), 'null'],
  [
    'a NUL in text',
    randomUUID(),
    JSON.stringify({ title: '\0', name: '\0', email: '\0', token: '\0' }),
  ],
])('no route fails on %s', async (_, parameter, body) => {
  const caller = await server.signUp('stranger');
  const headers = { 'content-type': 'application/json' };

  const replies = await Promise.all(
    everyRoute().map(async ({ method, path }) => {
      const url = path.replace(/{.*?}/g, parameter);
      const { statusCode } = await caller.request({ method, url, headers, body });
      return { method, path, statusCode };
    }),
  );

  expect(replies).not.toEqual([]);
  expect(replies.filter(({ statusCode }) => statusCode >= 500)).toEqual([]);
});

test('a cursor whose time has hundreds of digits is refused', async () => {
  const caller = await server.signUp('stranger');
  const cursor = `2026-01-01T00:00:00.${'1'.repeat(300)}Z_${randomUUID()}`;

  expect((await caller.get(`/community?cursor=${cursor}`)).statusCode).toBe(400);
});
