import { execFile } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll } from 'vitest';

const APP_FOLDER = join(import.meta.dirname, '../..');
export const MODULES_FOLDER = join(APP_FOLDER, '../../node_modules');

export const RELEASE = {
  APP_VARIANT: 'release',
  APP_IDENTIFIER: 'org.example.beats',
  EXPO_PUBLIC_SERVER_URL: 'https://beats.example.org',
};

type Settings = Record<string, string | undefined>;

/** Expo's commands, which write only to a scratch folder that goes when the file's tests end. */
export function createExpo() {
  const scratch = mkdtempSync(join(tmpdir(), 'stepjam-native-'));
  afterAll(() => rm(scratch, { recursive: true }));

  async function run(command: string[], cwd: string, settings: Settings) {
    const offline = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
    // Metro's cache is in TMPDIR and holds the settings, which must not reach a real build.
    const env = { ...process.env, ...offline, TMPDIR: scratch, ...settings };

    const cli = join(MODULES_FOLDER, 'expo/bin/cli');
    await promisify(execFile)(process.execPath, [cli, ...command], { cwd, env });
  }

  return {
    /** Resolves with the folder of the native project. */
    async prebuild(platform: 'ios' | 'android', settings: Settings) {
      const copy = await mkdtemp(join(scratch, 'app-'));
      for (const name of ['app.config.ts', 'assets', 'package.json']) {
        await cp(join(APP_FOLDER, name), join(copy, name), { recursive: true });
      }
      await symlink(MODULES_FOLDER, join(copy, 'node_modules'));

      await run(['prebuild', '--no-install', '--platform', platform], copy, settings);
      return join(copy, platform);
    },

    /** Resolves with the folder that holds a folder for each platform's bundle. */
    async exportBundles(options: string[], settings: Settings) {
      const output = join(scratch, 'export');

      await run(['export', '--output-dir', output, ...options], APP_FOLDER, settings);
      return join(output, '_expo/static/js');
    },
  };
}
