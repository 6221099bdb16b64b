import { invitationLinkPath, signInLinkPath, songLinkPath } from '@stepjam/core/api/links';

import type { PhoneAppSettings } from '../settings.ts';

/** The listening page and the page that deletes an account stay in the browser. */
const APP_PATHS = [signInLinkPath('*'), invitationLinkPath('*'), songLinkPath('*')];

export function appleAssociation({ iosAppId }: PhoneAppSettings): object {
  const components = APP_PATHS.map((path) => ({ '/': path }));
  return { applinks: { details: iosAppId ? [{ appIDs: [iosAppId], components }] : [] } };
}

/** On Android it is the app's own manifest that lists the paths. */
export function androidAssociation({
  androidPackage,
  androidCertFingerprints,
}: PhoneAppSettings): object[] {
  if (!androidPackage) return [];

  const target = {
    namespace: 'android_app',
    package_name: androidPackage,
    sha256_cert_fingerprints: androidCertFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
