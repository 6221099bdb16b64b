import { randomUUID } from 'node:crypto';

import { signInReplySchema } from '@stepjam/core/api/auth';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';

import type { App } from '../src/http/createHttpApp.ts';

export const TEST_PASSWORD = 'four on the floor';

type Reply = Promise<LightMyRequestResponse>;

export interface TestClient {
  request(options: InjectOptions): Reply;
  get(url: string): Reply;
  post(url: string, body?: object): Reply;
  put(url: string, body?: object): Reply;
  patch(url: string, body?: object): Reply;
  delete(url: string, body?: object): Reply;
}

export interface TestUser extends TestClient {
  id: string;
  email: string;
  token: string;
}

export function createTestClient(app: App, token?: string): TestClient {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};

  function request(options: InjectOptions): Reply {
    return app.inject({ ...options, headers: { ...authorization, ...options.headers } });
  }

  return {
    request,
    get: (url) => request({ method: 'GET', url }),
    post: (url, body) => request({ method: 'POST', url, body }),
    put: (url, body) => request({ method: 'PUT', url, body }),
    patch: (url, body) => request({ method: 'PATCH', url, body }),
    delete: (url, body) => request({ method: 'DELETE', url, body }),
  };
}

export function uniqueEmail(role: string): string {
  return `${role.toLowerCase().replace(/[^a-z0-9]/g, '')}-${randomUUID().slice(0, 8)}@example.com`;
}

/** The device that a successful sign-in reply belongs to. */
export function signedInBy(app: App, reply: LightMyRequestResponse): TestUser {
  const { token, user } = signInReplySchema.parse(reply.json());
  return { ...createTestClient(app, token), id: user.id, email: user.email, token };
}

/** Signs in with the test password: a new account, or one more device of an existing one. */
export async function signIn(app: App, email: string): Promise<TestUser> {
  const reply = await createTestClient(app).post('/auth/login', { email, password: TEST_PASSWORD });
  return signedInBy(app, reply);
}
