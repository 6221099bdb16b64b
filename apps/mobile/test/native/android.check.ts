import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import * as links from '@stepjam/core/api/links';
import { AndroidConfig } from 'expo/config-plugins.js';
import { beforeAll, expect, test } from 'vitest';

import { dependencies } from '../../package.json';
import { colors } from '../../src/ui/theme.ts';
import { createExpo, MODULES_FOLDER, RELEASE } from './expo.ts';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;
const { APP_LINK_PREFIX, ...linkPaths } = links;

const expo = createExpo();
let release: Awaited<ReturnType<typeof prebuild>>;

beforeAll(async () => {
  release = await prebuild(RELEASE);
});

async function prebuild(settings: Record<string, string>) {
  const app = join(await expo.prebuild('android', settings), 'app');
  const manifest = await readAndroidManifestAsync(join(app, 'src/main/AndroidManifest.xml'));

  return {
    manifest,
    application: getMainApplicationOrThrow(manifest).$,
    filters: getMainActivityOrThrow(manifest)['intent-filter'] ?? [],
    read: (path: string) => readFile(join(app, path), 'utf8'),
  };
}

/** Gradle merges these into the app's own manifest. */
function readLibraryManifests() {
  const paths = Object.keys(dependencies).map((name) =>
    join(MODULES_FOLDER, name, 'android/src/main/AndroidManifest.xml'),
  );
  return Promise.all(paths.filter(existsSync).map(readAndroidManifestAsync));
}

test('the package is the identifier that was set', async () => {
  expect(await release.read('build.gradle')).toContain("applicationId 'org.example.beats'");
});

test('the app and its libraries ask only for the network and for haptics', async () => {
  const manifests = [release.manifest, ...(await readLibraryManifests())];
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test("each of the app's links opens it from the server's domain, and no other page does", () => {
  const verified = release.filters.filter(({ $ }) => $?.['android:autoVerify'] === 'true');
  const claimed = verified
    .flatMap(({ data = [] }) => data)
    .map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`);

  const handled = Object.values(linkPaths).map(
    (pathOf) => RELEASE.EXPO_PUBLIC_SERVER_URL + pathOf(''),
  );
  expect(claimed.sort()).toEqual(handled.sort());
});

test("a landing page's button opens the app", () => {
  const entries = release.filters.flatMap(({ data = [] }) => data);

  expect(entries.map(({ $ }) => `${$['android:scheme']}://`)).toContain(APP_LINK_PREFIX);
});

test.each(['android:fullBackupContent', 'android:dataExtractionRules'])(
  '%s copies neither the token nor any file or database',
  async (attribute) => {
    const resource = release.application[attribute]?.replace('@', '');
    const resources = join(MODULES_FOLDER, 'expo-secure-store/android/src/main/res');
    const rules = await readFile(`${resources}/${resource}.xml`, 'utf8');

    expect([...new Set(rules.match(/<(include|exclude) .*>/g))]).toEqual([
      '<include domain="sharedpref" path="."/>',
      '<exclude domain="sharedpref" path="SecureStore"/>',
    ]);
  },
);

test('the icon has a layer for the launcher to tint', async () => {
  expect(await release.read('src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
    '<monochrome',
  );
});

test('the splash has the colour of the first screen', async () => {
  expect(await release.read('src/main/res/values/colors.xml')).toContain(
    `"splashscreen_background">${colors.ground}<`,
  );
});

test('the build uploads its source maps to Sentry', async () => {
  expect(await release.read('build.gradle')).toContain('sentry.gradle');
});

test('a release allows no plain http', () => {
  expect(release.application).not.toHaveProperty('android:usesCleartextTraffic');
  expect(release.application).not.toHaveProperty('android:networkSecurityConfig');
});

test('only an end-to-end build has Detox in it', async () => {
  const endToEnd = await prebuild({ APP_VARIANT: 'e2e' });

  expect(await endToEnd.read('build.gradle')).toContain('com.wix:detox');
  expect(await release.read('build.gradle')).not.toContain('detox');
});
