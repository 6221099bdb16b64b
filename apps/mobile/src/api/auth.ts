import {
  type LoginRequest,
  type MagicLinkRequest,
  type RedeemRequest,
  type SignInReply,
  signInReplySchema,
  type UpdateAccountRequest,
  type User,
  userSchema,
} from '@stepjam/core/api/auth';
import type { ResultAsync } from 'neverthrow';
import { z } from 'zod';

import type { ApiFailure } from './failure.ts';
import type { Http } from './http.ts';

export function logIn(http: Http, json: LoginRequest): ResultAsync<SignInReply, ApiFailure> {
  return http.call({ method: 'POST', path: '/auth/login', json }, signInReplySchema);
}

export function sendMagicLink(http: Http, json: MagicLinkRequest): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'POST', path: '/auth/magic', json }, z.void());
}

export function redeemMagicLink(
  http: Http,
  json: RedeemRequest,
): ResultAsync<SignInReply, ApiFailure> {
  return http.call({ method: 'POST', path: '/auth/magic/redeem', json }, signInReplySchema);
}

export function logOut(http: Http): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'POST', path: '/auth/logout' }, z.void());
}

export function logOutEverywhere(http: Http): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'POST', path: '/auth/logout-everywhere' }, z.void());
}

export function getAccount(http: Http): ResultAsync<User, ApiFailure> {
  return http.call({ method: 'GET', path: '/me' }, userSchema);
}

export function updateAccount(
  http: Http,
  json: UpdateAccountRequest,
): ResultAsync<User, ApiFailure> {
  return http.call({ method: 'PATCH', path: '/me', json }, userSchema);
}

export function setPassword(http: Http, password: string): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'PUT', path: '/me/password', json: { password } }, z.void());
}

export function deleteAccount(http: Http): ResultAsync<void, ApiFailure> {
  return http.call({ method: 'DELETE', path: '/me' }, z.void());
}
