import { beforeAll } from 'vitest';

/** Opens something before a file's tests and closes it after them. Returns the way to reach it. */
export function useFileResource<T extends { close(): Promise<void> }>(
  open: () => Promise<T>,
): () => T {
  let resource: T | undefined;

  beforeAll(async () => {
    const opened = await open();
    resource = opened;
    return () => opened.close();
  });

  return () => {
    if (!resource) throw new Error('This is there only inside tests and hooks.');
    return resource;
  };
}
