import { afterEach, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { createHttp, type Fetch } from './http.ts';

afterEach(() => void vi.useRealTimers());

async function failureWith(fetch: Fetch, onSignedOut?: () => void) {
  const http = createHttp({ fetch, serverUrl: 'https://example.com', token: 'token', onSignedOut });
  const result = await http.call({ method: 'GET', path: '/songs' }, z.object({}));
  return result._unsafeUnwrapErr();
}

function answering(status: number, body: object | string, headers?: Record<string, string>): Fetch {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return () => Promise.resolve(new Response(text, { status, headers }));
}

it('gives up after eight seconds', async () => {
  vi.useFakeTimers();
  const failure = failureWith(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  vi.advanceTimersByTime(8000);

  expect(await failure).toMatchObject({ code: 'timeout', isTemporary: true });
});

it('marks a refusal as lasting', async () => {
  const failure = await failureWith(answering(403, { code: 'forbidden', message: 'No.' }));

  expect(failure).toMatchObject({ code: 'forbidden', isTemporary: false });
});

it('marks a rate limit as temporary, with the time to wait', async () => {
  const failure = await failureWith(
    answering(429, { code: 'rate_limited', message: 'Wait.' }, { 'Retry-After': '3' }),
  );

  expect(failure).toMatchObject({ isTemporary: true, retryAfterMs: 3000 });
});

it('reads a refusal with a code that it does not know', async () => {
  const failure = await failureWith(answering(409, { code: 'from_the_future', message: 'No.' }));

  expect(failure).toMatchObject({ kind: 'refused', status: 409 });
});

it.each([200, 401, 403])('takes a Wi-Fi portal’s %i page for no answer at all', async (status) => {
  const failure = await failureWith(answering(status, '<h1>Welcome, guest</h1>'));

  expect(failure).toMatchObject({ code: 'unreachable', isTemporary: true });
});

it('reports a token that is no longer accepted', async () => {
  const onSignedOut = vi.fn();

  await failureWith(answering(401, { code: 'unauthenticated', message: 'Sign in.' }), onSignedOut);

  expect(onSignedOut).toHaveBeenCalledTimes(1);
});
