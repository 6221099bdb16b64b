import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '../services/shareFile.ts';

/** The sheet shows a file's own name, so it is given a copy that has the right one. */
export async function shareFile({ uri, name, mimeType }: SharedFile): Promise<void> {
  // The receiving app may read a copy long after the sheet closed, so each stays until the next.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  const copy = new File(folder, name);
  await new File(uri).copy(copy);
  await shareAsync(copy.uri, { mimeType, dialogTitle: name });
}
