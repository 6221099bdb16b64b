import { Client } from 'pg';

import type { Logger } from '../monitoring/logger.ts';

const CHECK_EVERY_MS = 1_000;
const TIMEOUT_MS = 10_000;
const MAX_PAYLOAD_BYTES = 7_999;
const MAX_UNSENT = 10_000;

interface Listeners {
  onPayload(payload: string): void;
  onReconnect(): void;
}

interface Notifications {
  send(payload: string): Promise<void>;
  close(): Promise<void>;
}

/**
 * LISTEN and NOTIFY on one connection of their own, which is replaced when it drops. Payloads go
 * out in order, and those that wait together share a round trip.
 */
export async function openNotifications(
  databaseUrl: string,
  logger: Logger,
  listeners: Listeners,
): Promise<Notifications> {
  let client: Client | null = await listen(databaseUrl, listeners);
  let unsent: string[] = [];
  let lastTurn = Promise.resolve();
  let isClosed = false;
  let timer = setTimeout(check, CHECK_EVERY_MS);

  /** Runs one step on the connection at a time. After a failure, the next check replaces it. */
  function takeTurn(step: () => Promise<void>): Promise<void> {
    lastTurn = lastTurn.then(step).catch((error: unknown) => {
      logger.warn({ err: error }, 'Cannot reach the other server processes');
      void client?.end();
      client = null;
      unsent = unsent.slice(-MAX_UNSENT);
    });

    return lastTurn;
  }

  async function flush(): Promise<void> {
    if (!client) return;

    const payloads = [...unsent];
    await client.query(`select pg_notify('stepjam', payload) from unnest($1::text[]) as payload`, [
      payloads,
    ]);
    unsent = unsent.slice(payloads.length);
  }

  /** Flushes even with nothing to send, since only a query shows that a quiet connection is dead. */
  function check(): void {
    void takeTurn(async () => {
      if (!client) {
        client = await listen(databaseUrl, listeners);
        listeners.onReconnect();
      }
      await flush();
    }).then(() => {
      if (!isClosed) timer = setTimeout(check, CHECK_EVERY_MS);
    });
  }

  return {
    async send(payload) {
      // PostgreSQL would refuse it each time, and hold up everything behind it.
      if (Buffer.byteLength(payload) > MAX_PAYLOAD_BYTES) {
        logger.error('Dropped a message that is too large for NOTIFY');
        return;
      }

      unsent.push(payload);
      await takeTurn(async () => {
        if (unsent.length > 0) await flush();
      });
    },

    close() {
      isClosed = true;
      clearTimeout(timer);

      return takeTurn(async () => {
        await client?.end();
        client = null;
      });
    },
  };
}

async function listen(databaseUrl: string, listeners: Listeners): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });

  // The next query fails too, and is where the failure is dealt with.
  client.on('error', () => undefined);
  client.on('notification', ({ payload = '' }) => listeners.onPayload(payload));

  await client.connect();
  await client.query('listen stepjam');
  return client;
}
