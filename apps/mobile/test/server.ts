import { songLinkPath } from '@stepjam/core/api/links';

import { type ReceivedMail, waitForMail } from '../../server/test/readMail.ts';

export { codeIn, linkIn } from '../../server/test/readMail.ts';

/** The runner starts a server before any test, and leaves its addresses in the environment. */
export const serverUrl = String(process.env.SERVER_URL);
const inboxUrl = String(process.env.INBOX_URL);

export function songLink(songId: string): string {
  return serverUrl + songLinkPath(songId);
}

/** Waits for the first mail to an address with such a subject, or for a later one by its index. */
export function mailTo(address: string, subject: RegExp, index = 0): Promise<ReceivedMail> {
  return waitForMail(inboxUrl, address, subject, index);
}
