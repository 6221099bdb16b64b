import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { z } from 'zod';

import type { Logger } from '../monitoring/logger.ts';
import { openNotifications } from './notifications.ts';

const envelopeSchema = z.object({ sender: z.string(), channel: z.string(), message: z.unknown() });

interface Channel<Message> {
  /**
   * Tells the other server processes, in under 8,000 bytes. Call it after the commit. It never
   * rejects: what cannot be sent now is sent once the database is back.
   */
  publish(message: Message): Promise<void>;
  /** Hears the other processes, never this one. */
  subscribe(listener: (message: Message) => void): void;
}

/** Messages between the server processes that share a database. */
export interface Bus {
  channel<Message>(name: string, schema: z.ZodType<Message>): Channel<Message>;
  /** The connection dropped and is back, so messages may have been missed. */
  onReconnect(listener: () => void): void;
  close(): Promise<void>;
}

export async function connectBus(databaseUrl: string, logger: Logger): Promise<Bus> {
  const self = randomUUID();
  const channels = new EventEmitter<Record<string, [message: unknown]>>();
  const reconnectListeners: (() => void)[] = [];
  let sentCount = 0;

  function send(channel: string, message: unknown): Promise<void> {
    // PostgreSQL drops a payload that repeats another of the same batch, so each has a number.
    return notifications.send(
      JSON.stringify({ sender: self, number: sentCount++, channel, message }),
    );
  }

  function deliver(payload: string): void {
    try {
      const { sender, channel, message } = envelopeSchema.parse(JSON.parse(payload));
      if (sender !== self) channels.emit(channel, message);
    } catch (error) {
      // During a rolling upgrade, a newer process may say what this one cannot read.
      logger.error({ err: error }, 'Could not handle a message from another process');
    }
  }

  const notifications = await openNotifications(databaseUrl, logger, {
    onPayload: deliver,
    onReconnect: () => reconnectListeners.forEach((listener) => listener()),
  });

  return {
    channel: (channel, schema) => ({
      publish: (message) => send(channel, message),
      subscribe(listener) {
        channels.on(channel, (message) => listener(schema.parse(message)));
      },
    }),

    onReconnect(listener) {
      reconnectListeners.push(listener);
    },

    close: () => notifications.close(),
  };
}
