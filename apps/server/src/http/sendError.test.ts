import { errorReplySchema } from '@stepjam/core/api/errors';
import type { InjectOptions } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';

import { createLogger } from '../monitoring/logger.ts';
import { StorageError } from '../storage/storage.ts';
import { createHttpApp } from './createHttpApp.ts';

const json = { 'content-type': 'application/json' };

async function createApp(failure = new Error('a secret of the server')) {
  const app = await createHttpApp(createLogger('silent'), []);
  app.post('/things/:id', { schema: { body: z.object({ name: z.string() }) } }, () => {
    throw failure;
  });

  onTestFinished(() => {
    app.server.closeAllConnections();
    return app.close();
  });
  return app;
}

async function listen() {
  return (await createApp()).listen({ host: '127.0.0.1', port: 0 });
}

async function send(request: InjectOptions, failure?: Error) {
  const app = await createApp(failure);
  const reply = await app.inject({
    method: 'POST',
    url: '/things/1',
    body: { name: 'kick' },
    ...request,
  });
  return { status: reply.statusCode, ...errorReplySchema.parse(reply.json()) };
}

test.each([
  ['broken JSON', { headers: json, body: '{' }, 400, 'invalid_request'],
  ['no body', { body: undefined }, 400, 'invalid_request'],
  [
    'an unknown content type',
    { headers: { 'content-type': 'text/xml' }, body: '<a/>' },
    415,
    'invalid_request',
  ],
  ['a huge body', { body: { name: 'x'.repeat(2 ** 21) } }, 413, 'too_large'],
  ['a badly escaped URL', { url: '/things/%zz' }, 400, 'invalid_request'],
  ['an unknown route', { url: '/nothing' }, 404, 'not_found'],
])('%s gets a code and a message', async (_, request, status, code) => {
  expect(await send(request)).toMatchObject({ status, code });
});

test('a field of the wrong type is named', async () => {
  const { message } = await send({ body: { name: 1 } });

  expect(message).toContain('body/name');
});

test('a body that is too large is told the limit', async () => {
  const { message } = await send({ body: { name: 'x'.repeat(2 ** 21) } });

  expect(message).toContain(`${2 ** 20} bytes`);
});

test('a sender is not cut off before it can read that its body is too large', async () => {
  const url = await listen();

  const reply = await fetch(`${url}/things/1`, {
    method: 'POST',
    headers: json,
    body: 'x'.repeat(2 ** 24),
  });

  expect([reply.status, reply.headers.get('connection')]).toEqual([413, null]);
});

test('JSON sent as plain text is told which type to use', async () => {
  const { message } = await send({ headers: { 'content-type': 'text/plain' }, body: '{}' });

  expect(message).toContain('application/json');
});

test('a URL too long to reach any route gets a code and a message', async () => {
  const url = await listen();

  const reply = await fetch(`${url}/?${'x'.repeat(20_000)}`);

  expect(errorReplySchema.parse(await reply.json()).code).toBe('too_large');
});

test('a fault of the server reveals nothing', async () => {
  expect(await send({})).toEqual({
    status: 500,
    code: 'internal_error',
    message: 'Something went wrong on the server.',
  });
});

test.each([
  ['media storage', new StorageError(new Error('disk full'))],
  ['the database', new Error('Connection terminated unexpectedly')],
  ['each address of a host', new AggregateError([new Error('connect ECONNREFUSED ::1:5432')])],
])('a failure of %s is marked as temporary', async (_, failure) => {
  expect(await send({}, failure)).toMatchObject({ status: 503, code: 'unavailable' });
});
