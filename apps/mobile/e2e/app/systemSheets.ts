// The file picker and the share sheet are drawn by other processes, where Detox sees nothing.
// So the app talks to the test instead, which answers from support/systemSheets.ts.
import { fetch } from 'expo/fetch';

import type { PickedFile } from '../../src/services/pickFile.ts';
import type { Sharing } from '../../src/services/services.ts';
import ports from '../ports.json';

const TEST_URL = `http://localhost:${ports.systemSheets}`;

export async function pickOfferedFile(): Promise<PickedFile> {
  const response = await fetch(`${TEST_URL}/offered-file`);
  const bytes = await response.bytes();

  return {
    name: String(response.headers.get('file-name')),
    sizeBytes: bytes.length,
    modifiedAtMs: Date.now(),
    read: () => Promise.resolve(bytes),
  };
}

/** Opens the real share sheet, and tells the test which link it was given. */
export function reportingLinks(sharing: Sharing): Sharing {
  return {
    ...sharing,

    async shareLink(link) {
      await Promise.all([
        sharing.shareLink(link),
        fetch(`${TEST_URL}/shared-link`, { method: 'POST', body: link.url }),
      ]);
    },
  };
}
