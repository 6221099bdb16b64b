import { close, flush } from '@sentry/node';
import { fastify } from 'fastify';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { freePort } from '../../test/freePort.ts';
import { createToken } from '../auth/tokens.ts';
import { createInvitationToken } from '../invitations/invitations.ts';
import { createLogger } from './logger.ts';
import { startSentry } from './sentry.ts';

const envelopes: unknown[] = [];
const logger = createLogger('info', { write: () => undefined });

beforeAll(async () => {
  const sentry = fastify();
  sentry.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );
  sentry.post('/api/1/envelope/', (request) => ({ received: envelopes.push(request.body) }));

  const { host } = new URL(await sentry.listen({ host: '127.0.0.1', port: 0 }));
  startSentry(`http://key@${host}/1`);
  return () => Promise.all([close(), sentry.close()]);
});

async function takeReports() {
  await flush();
  return envelopes.splice(0).join('\n');
}

test('a logged error is reported with its cause', async () => {
  logger.error({ err: new Error('Media storage failed', { cause: new Error('Disk full') }) });

  expect(await takeReports()).toMatch(/Disk full.*Media storage failed/);
});

test('a warning is not reported', async () => {
  logger.warn({ err: new Error('Lost a connection') });

  expect(await takeReports()).toBe('');
});

test('a report holds no address or token', async () => {
  const secrets = ['friend@example.com', createToken(), createInvitationToken()];
  const message = `Refused ${secrets.join(' ')}`;

  logger.error({ err: new Error(message, { cause: new Error(message) }), message }, message);
  logger.error(message);

  const reports = await takeReports();
  expect(reports).toContain('Refused [address] [token] [token]');
  expect(secrets.filter((secret) => reports.includes(secret))).toEqual([]);
});

test('a report is dropped in silence when Sentry cannot be reached', async () => {
  const complain = vi.spyOn(console, 'error');
  onTestFinished(() => complain.mockRestore());
  startSentry(`http://key@127.0.0.1:${await freePort()}/1`);

  logger.error({ err: new Error('Disk full') });
  await flush();

  expect(complain).not.toHaveBeenCalled();
});
