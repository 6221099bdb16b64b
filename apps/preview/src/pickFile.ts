import type { PickedFile } from '@stepjam/mobile/src/services/pickFile.ts';

export async function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });

  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.[0];
  if (!file) return null;

  return {
    name: file.name,
    sizeBytes: file.size,
    modifiedAtMs: file.lastModified,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
