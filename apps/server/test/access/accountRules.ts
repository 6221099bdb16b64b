import { tokenIn, waitForMail } from '../readMail.ts';
import { TEST_PASSWORD as password, uniqueEmail } from '../testClient.ts';
import { ANYONE, SIGNED_IN, type Rule } from './rule.ts';

export const ACCOUNT_RULES: Rule[] = [
  [
    'POST /auth/login',
    ANYONE,
    ({ caller }) => caller.post('/auth/login', { email: uniqueEmail('friend'), password }),
  ],
  ['POST /auth/magic', ANYONE, ({ caller }) => caller.post('/auth/magic', { email: caller.email })],
  [
    'POST /auth/magic/redeem',
    ANYONE,
    async ({ caller, server }) => {
      await caller.post('/auth/magic', { email: caller.email });
      const mail = await waitForMail(server.inboxUrl, caller.email, /Sign in/);
      return caller.post('/auth/magic/redeem', { token: tokenIn(mail) });
    },
  ],
  ['POST /auth/logout', SIGNED_IN, ({ caller }) => caller.post('/auth/logout')],
  [
    'POST /auth/logout-everywhere',
    SIGNED_IN,
    ({ caller }) => caller.post('/auth/logout-everywhere'),
  ],
  ['GET /me', SIGNED_IN, ({ caller }) => caller.get('/me')],
  ['PATCH /me', SIGNED_IN, ({ caller }) => caller.patch('/me', { language: 'it' })],
  ['PUT /me/password', SIGNED_IN, ({ caller }) => caller.put('/me/password', { password })],
  ['DELETE /me', SIGNED_IN, ({ caller }) => caller.delete('/me')],
  ['GET /delete-account', ANYONE, ({ caller }) => caller.get('/delete-account')],
  [
    'POST /delete-account',
    ANYONE,
    ({ caller }) => caller.post('/delete-account', { email: caller.email }),
  ],
  ['GET /delete-account/:token', ANYONE, ({ caller }) => caller.get('/delete-account/token')],
  [
    'POST /delete-account/:token',
    ANYONE,
    async ({ caller, server }) => {
      await caller.post('/delete-account', { email: caller.email });
      const mail = await waitForMail(server.inboxUrl, caller.email, /Delete/);
      return caller.post(`/delete-account/${tokenIn(mail)}`);
    },
  ],
];
