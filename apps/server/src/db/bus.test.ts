import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { useTestDatabase } from '../../test/testDatabase.ts';
import { createLogger } from '../monitoring/logger.ts';
import { connectBus } from './bus.ts';

const db = useTestDatabase();

async function startProcess(name: string) {
  const url = new URL(db.url);
  url.searchParams.set('application_name', name);
  const bus = await connectBus(url.href, createLogger('silent'));
  onTestFinished(() => bus.close());

  const heard: string[] = [];
  const channel = bus.channel('words', z.string());
  channel.subscribe((word) => heard.push(word));

  const cutOff = sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and application_name = ${name}`;
  return { bus, channel, heard, cutOff: () => cutOff.execute(db.database.asOwner) };
}

test('messages reach another process in order', async () => {
  const [a, b] = [await startProcess('a'), await startProcess('b')];

  await Promise.all(['kick', 'snare', 'hat'].map((word) => a.channel.publish(word)));

  await expect.poll(() => b.heard).toEqual(['kick', 'snare', 'hat']);
});

test('a message that repeats an earlier one is not dropped', async () => {
  const [a, b] = [await startProcess('a'), await startProcess('b')];

  await Promise.all(['here', 'gone', 'here'].map((word) => a.channel.publish(word)));

  await expect.poll(() => b.heard).toEqual(['here', 'gone', 'here']);
});

test('a process does not hear itself', async () => {
  const [a, b] = [await startProcess('a'), await startProcess('b')];

  await a.channel.publish('kick');
  await b.channel.publish('snare');

  await expect.poll(() => a.heard).toEqual(['snare']);
});

test('a process that was cut off is told when it is back', async () => {
  const a = await startProcess('a');
  const onReconnect = vi.fn();
  a.bus.onReconnect(onReconnect);

  await a.cutOff();

  await expect.poll(() => onReconnect).toHaveBeenCalledOnce();
});

test('what a process says while cut off arrives once it is back', async () => {
  const [a, b] = [await startProcess('a'), await startProcess('b')];
  await a.cutOff();

  await a.channel.publish('kick');

  await expect.poll(() => b.heard).toEqual(['kick']);
});

test('a message that is too large holds up no other', async () => {
  const [a, b] = [await startProcess('a'), await startProcess('b')];

  await Promise.all([a.channel.publish('x'.repeat(8_000)), a.channel.publish('kick')]);

  await expect.poll(() => b.heard).toEqual(['kick']);
});
