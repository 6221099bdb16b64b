import type { Visibility } from '@stepjam/core/api/songs';

import type { TestUser } from '../testClient.ts';
import type { TestServer } from '../testServer.ts';

export const PEOPLE = ['signed out', 'stranger', 'removed', 'editor', 'creator'] as const;
export type Person = (typeof PEOPLE)[number];

/** Who is let in, on a private song and on a public one. */
type Audience = Record<Visibility, readonly Person[]>;

function always(...people: Person[]): Audience {
  return { private: people, public: people };
}

export const ANYONE = always(...PEOPLE);
export const SIGNED_IN = always('stranger', 'removed', 'editor', 'creator');
export const PARTICIPANTS = always('editor', 'creator');
export const READERS: Audience = { ...PARTICIPANTS, public: SIGNED_IN.public };
export const WRITERS: Audience = { ...PARTICIPANTS, public: ['stranger', 'editor', 'creator'] };
export const EDITOR = always('editor');
export const CREATOR = always('creator');

/** A new song with one track, and the people around it. */
export interface Scene {
  server: TestServer;
  /** The person who is trying. One who is signed out has an account, but sends no token. */
  caller: TestUser;
  creator: TestUser;
  editor: TestUser;
  /** Someone who is never the caller. */
  bystander: TestUser;
  songId: string;
  samplerId: string;
}

/** A route, with an optional remark in brackets; who may use it; and a valid request to it. */
export type Rule = [
  route: string,
  audience: Audience,
  attempt: (scene: Scene) => Promise<{ statusCode: number }>,
];
