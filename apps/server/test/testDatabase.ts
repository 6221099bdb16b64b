import { createThrowawayDatabase } from '../dev/throwawayDatabase.ts';
import { createDatabase, type Database } from '../src/db/database.ts';
import { createLogger } from '../src/monitoring/logger.ts';
import { useFileResource } from './fileResource.ts';
import { uniqueEmail } from './testClient.ts';

const POOL_SIZE = 5;

interface TestDatabase {
  readonly url: string;
  readonly database: Database;
  /** Returns the new user's id. */
  createUser(role?: string): Promise<string>;
}

/** A migrated database of this test file's own, with no server. */
export function useTestDatabase(): TestDatabase {
  const current = useFileResource(async () => {
    const throwaway = await createThrowawayDatabase();
    const database = createDatabase(throwaway.url, POOL_SIZE, createLogger('error'));

    return {
      url: throwaway.url,
      database,
      close: () => database.close().then(() => throwaway.drop()),
    };
  });

  return {
    get url() {
      return current().url;
    },
    get database() {
      return current().database;
    },

    async createUser(role = 'user') {
      const { id } = await current()
        .database.asOwner.insertInto('users')
        .values({ email: uniqueEmail(role), displayName: role })
        .returning('id')
        .executeTakeFirstOrThrow();

      return id;
    },
  };
}
