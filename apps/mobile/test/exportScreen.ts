import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createNote } from '@stepjam/core/song';
import { arrange } from '@stepjam/core/test/arrange';
import { screen, waitFor } from '@testing-library/react-native';

import { listExports } from '../src/api/exports.ts';
import { orThrow } from '../src/api/orThrow.ts';
import { tap } from './actions.ts';
import { openBeat } from './editor.ts';
import type { launchApp } from './phone.tsx';

/** Opens Export, as the creator, on one measure of kicks and these changes. */
export async function openArrangedBeat(prepare: Parameters<typeof openBeat>[0] = () => []) {
  const beat = await openBeat((kit) => [
    ...[0, 4, 8].map((step) => createNote(kit.kickAt(step))),
    ...arrange(1),
    ...prepare(kit),
  ]);
  await openExport();

  const savedExports = () => orThrow(listExports(beat.creator.http, beat.songId));

  function expectStatuses(...expected: string[]) {
    return waitFor(async () =>
      expect((await savedExports()).map(({ status }) => status)).toEqual(expected),
    );
  }

  return { ...beat, savedExports, expectStatuses };
}

export async function openExport() {
  await tap('Song menu');
  await tap('Export');
}

export async function exportSong() {
  await tap('Export song');
  await screen.findByText(/^Ready\./);
}

/** Taps "Share file", and gives what the share sheet received. */
export async function shareFile({ sharing }: ReturnType<typeof launchApp>) {
  await tap('Share file');
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());

  const [{ name, uri }] = sharing.shareFile.mock.lastCall;
  return { name, uri, read: () => readFile(fileURLToPath(uri)) };
}
