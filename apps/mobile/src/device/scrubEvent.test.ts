import { expect, test } from 'vitest';

import { scrubEvent } from './scrubEvent.ts';

const EMAIL = 'creator@example.com';
const TOKEN = 'k'.repeat(43);
const STACK = { frames: [{ function: 'sendEdits', lineno: 12 }] };

const scrubbed = scrubEvent({
  type: undefined,
  message: `Could not open /sign-in/${TOKEN}`,
  exception: { values: [{ type: 'Error', value: `No song for ${EMAIL}`, stacktrace: STACK }] },
  breadcrumbs: [{ message: EMAIL }],
  extra: { signIn: { token: TOKEN } },
  request: { headers: { Authorization: `Bearer ${TOKEN}` } },
  user: { email: EMAIL },
});

test.each([EMAIL, TOKEN])('an event does not hold %s', (secret) => {
  expect(JSON.stringify(scrubbed)).not.toContain(secret);
});

test('an event still says what went wrong, and where', () => {
  expect(scrubbed.exception?.values).toEqual([
    { type: 'Error', value: 'No song for [address]', stacktrace: STACK },
  ]);
});
