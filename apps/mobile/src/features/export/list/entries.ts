import type { Export } from '@stepjam/core/api/exports';

import type { LocalExport } from '../../../account/localExports.ts';
import type { PlayableRender } from '../../../audio/types.ts';
import type { ExportFiles } from '../../../services/exportFiles.ts';

/** One export, which is on this phone, on the server, or both. */
export interface Entry {
  /** The name of its file if it is on this phone, or else the server's id. */
  key: string;
  status: 'published' | 'unpublished' | 'onPhone' | 'unfinished' | 'failed';
  createdAt: string;
  durationMs: number;
  sizeBytes: number;
  local?: LocalExport;
  remote?: Export;
}

/** Newest first. Other people's exports appear only once they are done. */
export function toEntries(
  locals: readonly LocalExport[],
  remotes: readonly Export[],
  userId: string,
): Entry[] {
  const onPhone = locals.map((local): Entry => {
    const remote = remotes.find(({ id }) => id === local.exportId);
    const status = remote?.status === 'done' ? statusOf(remote) : 'onPhone';
    return { ...local, key: local.fileName, status, local, remote };
  });

  const elsewhere = remotes
    .filter((remote) => remote.status === 'done' || remote.userId === userId)
    .filter(({ id }) => !locals.some(({ exportId }) => exportId === id))
    .map((remote): Entry => ({ ...remote, key: remote.id, status: statusOf(remote), remote }));

  return [...onPhone, ...elsewhere].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}

function statusOf({ status, published }: Export): Entry['status'] {
  if (status === 'done') return published ? 'published' : 'unpublished';
  return status === 'failed' ? 'failed' : 'unfinished';
}

/** Where its audio is, if it has any. */
export function audioOf(
  { local, remote }: Entry,
  files: ExportFiles,
): PlayableRender['file'] | null {
  if (local) return { uri: files.uriOf(local.fileName) };
  return remote?.audioPath ? { storagePath: remote.audioPath } : null;
}
