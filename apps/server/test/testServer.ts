import type { DestinationStream } from 'pino';

import type { Database } from '../src/db/database.ts';
import type { Dependencies } from '../src/dependencies.ts';
import type { App } from '../src/http/createHttpApp.ts';
import { createLogger } from '../src/monitoring/logger.ts';
import { createServer, type Server } from '../src/server.ts';
import { readSettings, type Settings } from '../src/settings.ts';
import { useFileResource } from './fileResource.ts';
import { createSurroundings, type Variables } from './surroundings.ts';
import {
  createTestClient,
  signIn,
  uniqueEmail,
  type TestClient,
  type TestUser,
} from './testClient.ts';

export interface TestServer {
  readonly url: string;
  readonly inboxUrl: string;
  readonly databaseUrl: string;
  readonly app: App;
  readonly dependencies: Dependencies;
  readonly database: Database;
  readonly settings: Settings;
  readonly anonymous: TestClient;
  /** A new, signed-in account whose display name is the role. */
  signUp(role: string): Promise<TestUser>;
  /** One more server on the same database and media, which is closed with this one. */
  startPeer(overrides?: Variables): Promise<TestServer>;
}

interface Running {
  server: Server;
  inboxUrl: string;
  start(overrides?: Variables): Promise<Server>;
}

/** The whole server, in this process, on a database and an inbox of this test file's own. */
export function useTestServer(variables: Variables = {}, log?: DestinationStream): TestServer {
  const current = useFileResource(async () => {
    const surroundings = await createSurroundings();
    const servers: Server[] = [];

    async function start(overrides?: Variables): Promise<Server> {
      // Test files run side by side, and PostgreSQL allows 100 connections by default.
      const environment = await surroundings.environment({
        DATABASE_POOL_SIZE: '5',
        ...variables,
        ...overrides,
      });
      const settings = readSettings(environment);

      const server = await createServer(settings, createLogger(settings.logLevel, log));
      servers.push(server);
      await server.listen();
      return server;
    }

    async function close(): Promise<void> {
      await Promise.all(servers.map((server) => server.close()));
      await surroundings.remove();
    }

    try {
      return { server: await start(), inboxUrl: surroundings.inboxUrl, start, close };
    } catch (error) {
      await close();
      throw error;
    }
  });

  return describeServer(current);
}

function describeServer(current: () => Running): TestServer {
  return {
    get url() {
      return this.app.listeningOrigin;
    },
    get inboxUrl() {
      return current().inboxUrl;
    },
    get databaseUrl() {
      return this.settings.databaseUrl;
    },
    get app() {
      return current().server.app;
    },
    get dependencies() {
      return current().server.dependencies;
    },
    get database() {
      return this.dependencies.database;
    },
    get settings() {
      return this.dependencies.settings;
    },
    get anonymous() {
      return createTestClient(this.app);
    },

    async signUp(role) {
      const user = await signIn(this.app, uniqueEmail(role));
      await user.patch('/me', { displayName: role });
      return user;
    },

    async startPeer(overrides) {
      const server = await current().start(overrides);
      return describeServer(() => ({ ...current(), server }));
    },
  };
}
