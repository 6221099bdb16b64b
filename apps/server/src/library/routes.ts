import { creditListSchema, kitListSchema } from '@stepjam/core/api/library';

import type { App } from '../http/createHttpApp.ts';
import { CREDITS } from './credits.ts';
import { KITS } from './kits.ts';

export function registerLibraryRoutes(app: App): void {
  app.get(
    '/kits',
    { schema: { summary: 'List the kits', response: { 200: kitListSchema } } },
    () => ({ kits: KITS }),
  );

  app.get(
    '/credits',
    {
      schema: {
        summary: 'List the sources and licences of the built-in sounds',
        response: { 200: creditListSchema },
      },
    },
    () => ({ credits: CREDITS }),
  );
}
