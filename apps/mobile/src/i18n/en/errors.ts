import type { ApiFailure } from '../../api/failure.ts';

export const errors = {
  unreachable: "Can't reach server",
  timeout: "Can't reach server",

  invalid_request: 'The server didn’t accept that. Check it and try again.',
  unauthenticated: 'You were signed out. Sign in again to carry on.',
  forbidden: 'You don’t have access to this.',
  not_found: 'This no longer exists.',
  too_large: 'That is too large to send.',
  rate_limited: 'Too many tries. Wait a little, then try again.',
  unavailable: 'The server is busy. Try again in a moment.',
  internal_error: 'Something went wrong on our side. Try again.',

  wrong_password: 'Wrong password. If you forgot it, sign in with an e-mail link.',
  link_expired: 'This link has expired or was already used. Ask for a new one.',
  wrong_code: 'That code is wrong or has expired. Check the latest e-mail.',
} satisfies Record<ApiFailure['code'], string>;
