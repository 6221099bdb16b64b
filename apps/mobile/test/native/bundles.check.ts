import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';

import rootManifest from '../../../../package.json';
import previewManifest from '../../../preview/package.json';
import serverManifest from '../../../server/package.json';
import appManifest from '../../package.json';
import { createExpo, RELEASE } from './expo.ts';

/** Hermes ships its compiler for Linux only on x64. */
const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const BYTECODE_SIGNATURE = 'c61fbc03c103191f';

const APP_CODE = /^\/(apps\/mobile\/(index\.ts$|src\/|generated\/)|packages\/core\/src\/)/;
const WORKSPACE_CODE = /^\/(apps|packages|bench|tools)\/(?!.*node_modules)/;

const FOREIGN_PACKAGES = Object.keys({
  ...rootManifest.devDependencies,
  ...appManifest.devDependencies,
  ...previewManifest.dependencies,
  ...serverManifest.dependencies,
}).filter((name) => !(name in appManifest.dependencies));

const sourceMapSchema = z.object({ sources: z.array(z.string()), debugId: z.string() });

const expo = createExpo();
let exportFolder: string;

beforeAll(async () => {
  const options = HAS_COMPILER ? ['--source-maps'] : ['--source-maps', '--no-bytecode'];
  exportFolder = await expo.exportBundles(options, RELEASE);
});

async function readBundle(platform: string) {
  const folder = join(exportFolder, platform);
  const [name] = (await readdir(folder)).filter((file) => !file.endsWith('.map'));
  const sourceMap = await readFile(`${folder}/${name}.map`, 'utf8');

  return {
    bytes: await readFile(`${folder}/${name}`),
    ...sourceMapSchema.parse(JSON.parse(sourceMap)),
  };
}

describe.each(['ios', 'android'])('the bundle for %s', (platform) => {
  let bundle: Awaited<ReturnType<typeof readBundle>>;

  beforeAll(async () => {
    bundle = await readBundle(platform);
  });

  test.runIf(HAS_COMPILER)('is Hermes bytecode', () => {
    expect(bundle.bytes.toString('hex', 0, 8)).toBe(BYTECODE_SIGNATURE);
  });

  test("holds the phone's own services", () => {
    expect(bundle.sources).toContain('/apps/mobile/src/device/services.ts');
  });

  test('holds no preview, test or server code', () => {
    const ours = bundle.sources.filter((path) => WORKSPACE_CODE.test(path));

    expect(ours.filter((path) => !APP_CODE.test(path) || path.includes('.test.'))).toEqual([]);
  });

  test('holds no package of the preview, the tests or the server', () => {
    const isBundled = (name: string) =>
      bundle.sources.some((path) => path.includes(`/node_modules/${name}/`));

    expect(isBundled('react-native')).toBe(true);
    expect(FOREIGN_PACKAGES.filter(isBundled)).toEqual([]);
  });

  test("holds the server's address", () => {
    expect(bundle.bytes.includes(RELEASE.EXPO_PUBLIC_SERVER_URL)).toBe(true);
  });

  test('holds the id by which Sentry finds its source map', () => {
    expect(bundle.bytes.includes(`sentry-dbid-${bundle.debugId}`)).toBe(true);
  });
});
