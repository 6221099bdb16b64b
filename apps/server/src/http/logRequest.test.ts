import { expect, test } from 'vitest';

import { codeIn, linkIn, tokenIn, waitForMail } from '../../test/readMail.ts';
import { TEST_PASSWORD } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';

const lines: string[] = [];
const server = useTestServer({ LOG_LEVEL: 'debug' }, { write: (line) => lines.push(line) });

test('a refusal is logged as JSON, with its route and status', async () => {
  await server.anonymous.get('/me');

  await expect
    .poll(() => lines.map((line): unknown => JSON.parse(line)))
    .toContainEqual(expect.objectContaining({ method: 'GET', route: '/me', status: 401 }));
});

test('no token, code, password or address reaches the log', async () => {
  const friend = await server.signUp('friend');
  const mail = await waitForMail(server.inboxUrl, friend.email, /Confirm/);

  for (const mangling of ['', '/more', '%zz']) await fetch(linkIn(mail) + mangling);
  await friend.post('/auth/magic/redeem', { email: friend.email, code: codeIn(mail) });

  const log = lines.join('');
  const secrets = [tokenIn(mail), codeIn(mail), friend.token, friend.email, TEST_PASSWORD];
  expect(log).toContain('/sign-in/:token');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
