import { randomUUID } from 'node:crypto';
import type { CreateSongRequest } from '@stepjam/core/api/songs';
import type { Change } from '@stepjam/core/song';

import { logIn, updateAccount } from '../src/api/auth.ts';
import { createHttp, type Http } from '../src/api/http.ts';
import { acceptInvitation, createInvitationLink } from '../src/api/invitations.ts';
import { orThrow } from '../src/api/orThrow.ts';
import { createSong, getSong, postEdits } from '../src/api/songs.ts';
import { serverUrl } from './server.ts';

export const PASSWORD = 'four on the floor';

export type Person = Awaited<ReturnType<typeof createPerson>>;

/** Tests share a server, so each needs addresses of its own. */
export function uniqueEmail(role: string): string {
  return `${role.toLowerCase()}-${randomUUID().slice(0, 8)}@example.com`;
}

/** A new account, named after its role, that acts by script. It can also sign in on a phone. */
export async function createPerson(role: string) {
  const email = uniqueEmail(role);
  const { token } = await orThrow(
    logIn(createHttp({ fetch, serverUrl }), { email, password: PASSWORD }),
  );
  const http = createHttp({ fetch, serverUrl, token });
  const user = await orThrow(updateAccount(http, { displayName: role }));

  return {
    email,
    token,
    user,
    http,

    createSong: (song: Partial<CreateSongRequest> = {}) =>
      orThrow(createSong(http, { title: 'Test', ...song })),

    /** The song as the server has it. */
    readSong: (songId: string) => orThrow(getSong(http, songId)),

    async edit(songId: string, changes: Change[]) {
      const request = { clientId: randomUUID(), edits: [{ seq: 1, changes }] };
      const { refused } = await orThrow(postEdits(http, songId, request));
      if (refused.length > 0) throw new Error(`The edit was refused: ${JSON.stringify(refused)}`);
    },

    createInvitation: (songId: string) => orThrow(createInvitationLink(http, songId)),

    /** Invites someone, who accepts at once. */
    async bringIn(songId: string, guest: { http: Http }) {
      const { url } = await orThrow(createInvitationLink(http, songId));
      await orThrow(acceptInvitation(guest.http, url.slice(url.lastIndexOf('/') + 1)));
    },
  };
}
