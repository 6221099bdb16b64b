import { readFileSync } from 'node:fs';

import { idSchema } from '@stepjam/core/song';
import { z } from 'zod';

import { ApiError } from '../../http/ApiError.ts';
import type { App } from '../../http/createHttpApp.ts';
import { sendAudio } from '../../media/sendAudio.ts';
import { languageOf, sendPage } from '../../pages/sendPage.ts';
import type { ExportDependencies } from '../dependencies.ts';
import { findPublication, type Publication } from './findPublication.ts';
import { GonePage, ListeningPage } from './ListeningPage.tsx';

const ASSET_TYPES = { 'player.js': 'text/javascript', 'preview.png': 'image/png' };

/** Any text passes, so that a link cut short in a chat gets a page rather than JSON. */
const paramsSchema = z.object({ id: z.string() });

export function registerListeningRoutes(
  app: App,
  { database, storage, settings }: ExportDependencies,
): void {
  const config = { isPublic: true };

  async function publicationAt(params: { id: string }): Promise<Publication | null> {
    const id = idSchema.safeParse(params.id);
    return id.success ? findPublication(database.asOwner, id.data) : null;
  }

  app.get(
    '/listen/:id',
    {
      config,
      schema: { summary: 'The listening page of a published export', params: paramsSchema },
    },
    async (request, reply) => {
      const language = languageOf(request);
      const publication = await publicationAt(request.params);
      if (!publication) return sendPage(reply.status(404), <GonePage language={language} />);

      return sendPage(
        reply,
        <ListeningPage
          language={language}
          serverUrl={settings.publicUrl}
          publication={publication}
        />,
      );
    },
  );

  app.route({
    method: ['GET', 'HEAD'],
    url: '/listen/:id/audio.ogg',
    config,
    compress: false,
    schema: { summary: 'The audio of a published export', params: paramsSchema },

    async handler(request, reply) {
      const publication = await publicationAt(request.params);
      if (!publication) throw new ApiError(404, 'not_found', 'This song is not published.');

      return sendAudio(storage, publication, request, reply);
    },
  });

  for (const [name, type] of Object.entries(ASSET_TYPES)) {
    const content = readFileSync(new URL(name, import.meta.url));

    app.get(`/assets/${name}`, { config, schema: { hide: true } }, (_request, reply) =>
      reply.header('cache-control', 'public, max-age=3600').type(type).send(content),
    );
  }
}
