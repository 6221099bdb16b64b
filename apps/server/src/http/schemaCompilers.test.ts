import { expect, test } from 'vitest';
import { z } from 'zod';

import { createLogger } from '../monitoring/logger.ts';
import { createHttpApp } from './createHttpApp.ts';

async function replyTo(returned) {
  const app = await createHttpApp(createLogger('silent'), []);
  app.get('/', { schema: { response: { 200: z.object({ name: z.string() }) } } }, () => returned);
  return (await app.inject('/')).json();
}

test('a reply loses the fields that its schema does not name', async () => {
  expect(await replyTo({ name: 'friend', email: 'friend@example.com' })).toEqual({
    name: 'friend',
  });
});

test("a reply that breaks its schema is the server's fault, and is not sent", async () => {
  expect(await replyTo({ name: 1 })).toMatchObject({ code: 'internal_error' });
});
