import {
  APP_LINK_PREFIX,
  invitationLinkPath,
  signInLinkPath,
  songLinkPath,
} from '@stepjam/core/api/links';
import { idSchema } from '@stepjam/core/song';

export type Link =
  | { name: 'RedeemLink'; params: { token: string } }
  | { name: 'AcceptInvitation'; params: { token: string } }
  | { name: 'SongEditor'; params: { songId: string } };

/** The screen that one of our links leads to. Chat apps add queries and slashes, which are ignored. */
export function parseLink(url: string, serverUrl: string): Link | null {
  const prefix = [APP_LINK_PREFIX, `${serverUrl}/`].find((candidate) => url.startsWith(candidate));
  if (prefix === undefined) return null;

  const [, kind, value = ''] = /^\/?([\w-]+)\/([\w-]+)/.exec(url.slice(prefix.length)) ?? [];

  switch (`/${kind}/${value}`) {
    case signInLinkPath(value):
      return { name: 'RedeemLink', params: { token: value } };
    case invitationLinkPath(value):
      return { name: 'AcceptInvitation', params: { token: value } };
    case songLinkPath(value): {
      const songId = idSchema.safeParse(value.toLowerCase()).data;
      return songId === undefined ? null : { name: 'SongEditor', params: { songId } };
    }
    default:
      return null;
  }
}
