import type { StorageSettings } from '../settings.ts';
import { createDiskStorage } from './diskStorage.ts';
import { createS3Storage } from './s3Storage.ts';
import type { Storage } from './storage.ts';

export function createStorage(settings: StorageSettings): Storage {
  return settings.kind === 'disk'
    ? createDiskStorage(settings.directory)
    : createS3Storage(settings);
}
