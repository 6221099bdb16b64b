import type { Database } from '../db/database.ts';
import type { Storage } from '../storage/storage.ts';

/** The two halves of every file: its row and its bytes. */
export interface MediaDependencies {
  database: Database;
  storage: Storage;
}
