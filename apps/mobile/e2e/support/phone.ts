import { APP_LINK_PREFIX } from '@stepjam/core/api/links';
import { by, device } from 'detox';

import { tokenIn } from '../../../server/test/readMail.ts';
import { redeemMagicLink, sendMagicLink } from '../../src/api/auth.ts';
import { orThrow } from '../../src/api/orThrow.ts';
import type { Person } from '../../test/person.ts';
import { linkIn, mailTo, songLink } from '../../test/server.ts';
import { see } from './actions.ts';
import { layWire } from './wire.ts';

/** The simulator or emulator. Call this once, at the top of a file. */
export function connectPhone() {
  return { ...layWire(), installAfresh, openLink, startAs, openSongAs };
}

async function installAfresh() {
  // On iOS the token outlives the app.
  await device.clearKeychain();
  await device.launchApp({ delete: true, languageAndLocale: { language: 'en', locale: 'en_GB' } });
  await see(by.id('sign-in-email'));
}

/** Opens it as its page's button does, since a phone hands only https links straight to an app. */
async function openLink(link: string) {
  await device.openURL({ url: APP_LINK_PREFIX + new URL(link).pathname.slice(1) });
}

/** Signs in by link: after a password, iOS covers the app with an offer to save it. */
async function startAs({ http, email }: Person) {
  // Until the address is confirmed, a sign-in by link would end the script's own sign-in.
  const confirmation = await mailTo(email, /^Confirm/);
  await orThrow(redeemMagicLink(http, { token: tokenIn(confirmation) }));
  await orThrow(sendMagicLink(http, { email }));

  await installAfresh();
  await openLink(linkIn(await mailTo(email, /^Sign in/)));
  await see(by.id('open-account'));
}

async function openSongAs(person: Person, songId: string) {
  await startAs(person);
  await openLink(songLink(songId));
  await see(by.id('song-menu'));
}
