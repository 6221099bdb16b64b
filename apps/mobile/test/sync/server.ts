import { signInReplySchema } from '@stepjam/core/api/auth';
import { createSampler, fromContent, orderedNotes, toContent, trackOf } from '@stepjam/core/song';
import { KICK } from '@stepjam/core/test/songs';
import { expect } from 'vitest';

import { useFileResource as resourceForFile } from '../../../server/test/fileResource.ts';
import { startStack } from '../../../server/test/stack.ts';
import { TEST_PASSWORD, uniqueEmail } from '../../../server/test/testClient.ts';
import { createHttp } from '../../src/api/http.ts';
import { orThrow } from '../../src/api/orThrow.ts';
import { createSong, getEditsSince, getSong, postEdits } from '../../src/api/songs.ts';
import type { OpenSong } from '../../src/sync/types.ts';
import { eventually } from './waiting.ts';

export type Account = Awaited<ReturnType<typeof signIn>>;

/** A server process and a database for the tests of one file. */
export function stackForFile(variables?: Record<string, string>) {
  return resourceForFile(async () => {
    const stack = await startStack(variables);
    return { ...stack, close: () => stack.stop() };
  });
}

export function signUp(serverUrl: string, role: string) {
  return signIn(serverUrl, uniqueEmail(role));
}

export async function signIn(serverUrl: string, email: string) {
  const request = {
    method: 'POST',
    path: '/auth/login',
    json: { email, password: TEST_PASSWORD },
    timeoutMs: 60_000,
  } as const;
  const { token, user } = await orThrow(
    createHttp({ fetch, serverUrl }).call(request, signInReplySchema),
  );

  return {
    serverUrl,
    email,
    token,
    userId: user.id,
    http: createHttp({ fetch, serverUrl, token }),
  };
}

/** A public song at version 1, with a kick drum and no notes. */
export async function createBeat({ http }: Account) {
  const { id } = await orThrow(createSong(http, { title: 'Beat', visibility: 'public' }));
  const changes = [createSampler(KICK, { kind: 'drum', sampleId: null })];

  await orThrow(postEdits(http, id, { clientId: 'set-up', edits: [{ seq: 1, changes }] }));
  return id;
}

/** The edits that the server has logged since `createBeat`. */
export async function readLog({ http }: Account, songId: string) {
  const { edits } = await orThrow(getEditsSince(http, songId, { since: 1, clientId: 'reader' }));
  if (!edits) throw new Error('The log is too long to read.');
  return edits;
}

/** The titles that a person's edits gave the song, in the order of the log. */
export async function loggedTitles(account: Account, songId: string) {
  const log = await readLog(account, songId);
  const theirs = log.filter(({ userId, kind }) => userId === account.userId && kind === 'edit');

  return theirs.map(({ changes }) => changes[0]?.fields.title);
}

/** Waits until nothing is pending and each phone shows just what the database holds. */
export function converged({ http }: Account, ...songs: [OpenSong, ...OpenSong[]]) {
  return eventually(async () => {
    const pendingCounts = songs.map(({ store }) => store.getState().pendingCount);
    expect(Math.max(...pendingCounts)).toBe(0);

    const stored = await orThrow(getSong(http, songs[0].id));
    for (const { store } of songs) {
      expect(store.getState().version).toBe(stored.version);
      expect(toContent(store.getState().song)).toEqual(toContent(fromContent(stored.id, stored)));
    }
  });
}

/** The steps on which a phone shows the kick. */
export function kickSteps({ store }: Pick<OpenSong, 'store'>) {
  const track = trackOf(store.getState().song, { pattern: 1, samplerId: KICK });
  return orderedNotes(track).map(({ step }) => step);
}
