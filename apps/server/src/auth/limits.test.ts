import { expect, test } from 'vitest';

import { codeIn, waitForMail } from '../../test/readMail.ts';
import { TEST_PASSWORD, uniqueEmail } from '../../test/testClient.ts';
import { useTestServer, type TestServer } from '../../test/testServer.ts';

const PROXY = '192.0.2.1';

const server = useTestServer({ RATE_LIMIT_MULTIPLIER: '1', TRUSTED_PROXIES: PROXY });

async function repeat(times: number, attempt: (index: number) => Promise<{ statusCode: number }>) {
  const statuses = [];
  for (let index = 0; index < times; index++) statuses.push((await attempt(index)).statusCode);
  return statuses;
}

/** These requests are injected, so no packet goes to or comes from any of these addresses. */
function guessLink(remoteAddress: string, forwardedFor = '') {
  return server.anonymous.request({
    method: 'POST',
    url: '/auth/magic/redeem',
    body: { token: 'a guess' },
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  });
}

function askForLink(email: string, through: TestServer = server) {
  return through.anonymous.post('/auth/magic', { email });
}

test('the eleventh password for one address is refused', async () => {
  const email = uniqueEmail('creator');

  const statuses = await repeat(11, (index) =>
    server.anonymous.post('/auth/login', { email, password: `password ${index}` }),
  );

  expect(statuses.indexOf(429)).toBe(10);
});

test('after five wrong codes even the right one is refused', async () => {
  const email = uniqueEmail('friend');
  await askForLink(email);
  const code = codeIn(await waitForMail(server.inboxUrl, email, /Sign in/));
  await repeat(5, () => server.anonymous.post('/auth/magic/redeem', { email, code: '0000 0000' }));

  const reply = await server.anonymous.post('/auth/magic/redeem', { email, code });

  expect(reply.json()).toMatchObject({ code: 'rate_limited' });
});

test('mail to one address is counted across server processes', async () => {
  const peer = await server.startPeer();
  const email = uniqueEmail('friend');

  const statuses = await repeat(6, (index) => askForLink(email, index % 2 ? peer : server));

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

test('a refusal says how long to wait', async () => {
  const email = uniqueEmail('friend');
  await repeat(5, () => askForLink(email));

  const reply = await askForLink(email);

  expect(Number(reply.headers['retry-after'])).toBeGreaterThan(0);
});

test('callers behind the proxy are counted apart', async () => {
  await repeat(100, () => guessLink(PROXY, '198.51.100.1'));

  expect((await guessLink(PROXY, '198.51.100.1')).statusCode).toBe(429);
  expect((await guessLink(PROXY, '198.51.100.2')).statusCode).toBe(410);
});

test('a forwarding header counts only when it comes from the proxy', async () => {
  const statuses = await repeat(101, (index) => guessLink('198.51.100.3', `203.0.113.${index}`));

  expect(statuses.indexOf(429)).toBe(100);
});

test('the eleventh change of a password in a quarter of an hour is refused', async () => {
  const creator = await server.signUp('creator');

  const statuses = await repeat(11, () => creator.put('/me/password', { password: TEST_PASSWORD }));

  expect(statuses.slice(-2)).toEqual([204, 429]);
});
