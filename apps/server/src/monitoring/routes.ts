import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../db/database.ts';
import type { App } from '../http/createHttpApp.ts';

const config = { isPublic: true };
const response = { 200: z.object({ status: z.literal('ok') }) };
const OK = { status: 'ok' } as const;

export function registerHealthRoutes(app: App, { database }: { database: Database }): void {
  // The port opens only after migrating and seeding, so any answer means that both are done.
  app.get(
    '/health',
    { config, schema: { summary: 'Whether the process serves', response } },
    () => OK,
  );

  app.get(
    '/ready',
    { config, schema: { summary: 'Whether the process can reach its database', response } },
    async () => {
      await sql`select 1`.execute(database.asOwner);
      return OK;
    },
  );
}
