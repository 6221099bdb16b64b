import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import plist from '@expo/plist';
import { LANGUAGES } from '@stepjam/core/api/auth';
import { APP_LINK_PREFIX } from '@stepjam/core/api/links';
import { beforeAll, expect, test } from 'vitest';

import { createExpo, RELEASE } from './expo.ts';

const expo = createExpo();
let release: Awaited<ReturnType<typeof prebuild>>;

beforeAll(async () => {
  release = await prebuild(RELEASE);
});

async function prebuild(settings: Record<string, string>) {
  const folder = await expo.prebuild('ios', settings);
  const read = (path: string) => readFile(join(folder, path), 'utf8');

  return {
    project: await read('Stepjam.xcodeproj/project.pbxproj'),
    info: plist.parse(await read('Stepjam/Info.plist')),
    entitlements: plist.parse(await read('Stepjam/Stepjam.entitlements')),
  };
}

test('the bundle has the identifier that was set', () => {
  expect(release.project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org\.example\.beats"?;/);
});

test("the one permission is the development launcher's, which a release build strips", () => {
  const permissions = Object.keys(release.info).filter((key) => key.endsWith('UsageDescription'));

  expect(permissions).toEqual(['NSLocalNetworkUsageDescription']);
  expect(release.project).toContain('Strip Local Network Keys for Release');
});

test('the app does not ask to run in the background', () => {
  expect(release.info).not.toHaveProperty('UIBackgroundModes');
});

test("the one entitlement is to open the links of the server's domain", () => {
  expect(release.entitlements).toEqual({
    'com.apple.developer.associated-domains': ['applinks:beats.example.org'],
  });
});

test('a build for a local server has no entitlement, so that a free account can sign it', async () => {
  const development = await prebuild({ EXPO_PUBLIC_SERVER_URL: 'http://localhost:3000' });

  expect(development.entitlements).toEqual({});
});

test("a landing page's button opens the app", () => {
  const [{ CFBundleURLSchemes: schemes }] = release.info.CFBundleURLTypes;

  expect(schemes).toContain(APP_LINK_PREFIX.replace('://', ''));
});

test("the system offers each of the app's languages", () => {
  expect(release.info.CFBundleLocalizations).toEqual(LANGUAGES);
});

test('the build uploads its source maps to Sentry', () => {
  expect(release.project).toContain('sentry-xcode.sh');
});
