import { subscribe } from 'node:diagnostics_channel';

import { VISIBILITIES } from '@stepjam/core/api/songs';
import type { FastifyInstance } from 'fastify';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { useTestServer } from '../testServer.ts';
import { ACCOUNT_RULES } from './accountRules.ts';
import { COMMUNITY_RULES } from './communityRules.ts';
import { EXPORT_RULES } from './exportRules.ts';
import { HISTORY_RULES } from './historyRules.ts';
import { INVITATION_RULES } from './invitationRules.ts';
import { PAGE_RULES } from './pageRules.ts';
import { PEOPLE, type Person } from './rule.ts';
import { SAMPLE_RULES } from './sampleRules.ts';
import { setScene } from './scene.ts';
import { SONG_RULES } from './songRules.ts';

const RULES = [
  ...ACCOUNT_RULES,
  ...PAGE_RULES,
  ...SONG_RULES,
  ...INVITATION_RULES,
  ...HISTORY_RULES,
  ...SAMPLE_RULES,
  ...EXPORT_RULES,
  ...COMMUNITY_RULES,
];

// Fastify announces each new instance here, the inbox's too, before it has any route.
const declared: { httpServer: unknown; route: string }[] = [];
subscribe('fastify.initialization', (message) => {
  const { fastify } = z.object({ fastify: z.custom<FastifyInstance>() }).parse(message);
  fastify.addHook('onRoute', ({ method, url }) => {
    for (const name of [method].flat()) {
      declared.push({ httpServer: fastify.server, route: `${name} ${url}` });
    }
  });
});

const server = useTestServer();

function outcomeOf(statusCode: number) {
  if (statusCode < 300) return 'let in';
  if (statusCode === 401) return 'asked to sign in';
  return statusCode === 403 || statusCode === 404 ? 'refused' : statusCode;
}

function dueTo(person: Person, audience: readonly Person[]) {
  if (audience.includes(person)) return 'let in';
  return person === 'signed out' ? 'asked to sign in' : 'refused';
}

test('every route has a rule', () => {
  const ours = declared
    .filter(({ httpServer }) => httpServer === server.app.server)
    .map(({ route }) => route);

  // A HEAD route needs a rule of its own only where it does not share the handler of a GET.
  const routes = ours.filter(
    (route) => !route.startsWith('HEAD') || !ours.includes(route.replace('HEAD', 'GET')),
  );

  expect(new Set(RULES.map(([route]) => route.replace(/ \(.*/, '')))).toEqual(new Set(routes));
});

describe.each(VISIBILITIES)('around a %s song', (visibility) => {
  test.each(RULES)('%s lets in exactly the right people', async (_route, audience, attempt) => {
    const outcomes = await Promise.all(
      PEOPLE.map(async (person) => {
        const { statusCode } = await attempt(await setScene(server, visibility, person));
        return `${person}: ${outcomeOf(statusCode)}`;
      }),
    );

    expect(outcomes).toEqual(
      PEOPLE.map((person) => `${person}: ${dueTo(person, audience[visibility])}`),
    );
  });
});
