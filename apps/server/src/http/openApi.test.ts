import { expect, test } from 'vitest';

import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function readDocument(): Promise<unknown> {
  return (await server.anonymous.get('/openapi.json')).json();
}

test('a request is described by the schema that validates it', async () => {
  const body = ['paths', '/auth/login', 'post', 'requestBody', 'content', 'application/json'];

  expect(await readDocument()).toHaveProperty(
    [...body, 'schema', 'required'],
    ['email', 'password'],
  );
});

test('only the routes that are not public ask for a bearer token', async () => {
  expect(await readDocument()).toMatchObject({
    paths: { '/me': { get: { security: [{ bearer: [] }] } }, '/health': { get: { security: [] } } },
  });
});
