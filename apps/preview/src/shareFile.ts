import type { SharedFile } from '@stepjam/mobile/src/services/shareFile.ts';

/** A download stands in for the share sheet. */
export function shareFile({ uri, name }: SharedFile): Promise<void> {
  const link = Object.assign(document.createElement('a'), { href: uri, download: name });
  return Promise.resolve(link.click());
}
