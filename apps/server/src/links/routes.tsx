import { invitationLinkPath, signInLinkPath, songLinkPath } from '@stepjam/core/api/links';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { Database } from '../db/database.ts';
import type { App } from '../http/createHttpApp.ts';
import { languageOf, sendPage } from '../pages/sendPage.ts';
import type { Settings } from '../settings.ts';
import { androidAssociation, appleAssociation } from './associations.ts';
import { LandingPage, type Landing } from './LandingPage.tsx';
import { invitationLanding, signInLanding, songLanding } from './landings.ts';

const config = { isPublic: true };

// Any text will do: a link that a chat app cut short still deserves a page.
const tokenParamsSchema = z.object({ token: z.string() });
const idParamsSchema = z.object({ id: z.string() });

interface LinkDependencies {
  settings: Settings;
  database: Database;
}

/** Mail scanners follow links, so none of these pages uses anything up. */
export function registerLinkRoutes(app: App, { settings, database }: LinkDependencies): void {
  const { phoneApp } = settings;

  function land(reply: FastifyReply, landing: Landing): FastifyReply {
    const language = languageOf(reply.request);
    return sendPage(
      reply,
      <LandingPage language={language} landing={landing} phoneApp={phoneApp} />,
    );
  }

  app.get(
    signInLinkPath(':token'),
    { config, schema: { summary: 'The page of a sign-in link', params: tokenParamsSchema } },
    (request, reply) => land(reply, signInLanding(request.params.token, languageOf(request))),
  );

  app.get(
    invitationLinkPath(':token'),
    { config, schema: { summary: 'The page of an invitation', params: tokenParamsSchema } },
    async (request, reply) =>
      land(reply, await invitationLanding(database, request.params.token, languageOf(request))),
  );

  app.get(
    songLinkPath(':id'),
    { config, schema: { summary: "The page of a song's link", params: idParamsSchema } },
    async (request, reply) =>
      land(reply, await songLanding(database, request.params.id, languageOf(request))),
  );

  app.get(
    '/.well-known/apple-app-site-association',
    { config, schema: { summary: 'Lets iOS open links in the app' } },
    () => appleAssociation(phoneApp),
  );

  app.get(
    '/.well-known/assetlinks.json',
    { config, schema: { summary: 'Lets Android open links in the app' } },
    () => androidAssociation(phoneApp),
  );
}
