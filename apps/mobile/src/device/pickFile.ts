import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '../services/pickFile.ts';

/** Offers files of every type, since a cloud drive may not label a WAV as audio. */
export async function pickFile(): Promise<PickedFile | null> {
  // The copy is a plain file of a known size, whatever `content://` or iCloud address it came from.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;

  const copy = new File(asset.uri);

  return {
    name: asset.name,
    sizeBytes: copy.size,
    modifiedAtMs: asset.lastModified,
    read: () => copy.bytes().finally(() => copy.delete()),
  };
}
