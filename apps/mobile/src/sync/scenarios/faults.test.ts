import { setTimeout as sleep } from 'node:timers/promises';

import { createNote, deleteNote, MAX_STEPS, updateSong } from '@stepjam/core/song';
import { kickAt } from '@stepjam/core/test/songs';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startJam } from '../../../test/sync/jam.ts';
import { startProxy } from '../../../test/sync/proxy.ts';
import { loggedTitles, stackForFile, type Account } from '../../../test/sync/server.ts';
import { eventually, until } from '../../../test/sync/waiting.ts';
import type { OpenSong } from '../types.ts';

// The servers would log every connection that these tests cut.
const stack = stackForFile({ LOG_LEVEL: 'silent' });

type Jam = Awaited<ReturnType<typeof startJam>>;

function titlesOf(player: string, count: number) {
  return Array.from({ length: count }, (_, take) => `${player} ${take}`);
}

async function retitle(song: OpenSong, titles: string[]) {
  for (const title of titles) {
    song.edit([updateSong(song.id, { title })]);
    await sleep(5);
  }
}

/** Both people edit before, during and after the fault. Every edit must land once, in order. */
async function expectToSurvive(jam: Jam, fault: () => unknown) {
  const [titlesA, titlesB] = [titlesOf('A', 60), titlesOf('B', 60)];
  const play = (from: number, to: number) =>
    Promise.all([retitle(jam.a, titlesA.slice(from, to)), retitle(jam.b, titlesB.slice(from, to))]);

  await play(0, 20);
  await Promise.all([play(20, 40), fault()]);
  await play(40, 60);
  await jam.settled();

  expect(await loggedTitles(jam.accountA, jam.songId)).toEqual(titlesA);
  expect(await loggedTitles(jam.accountB, jam.songId)).toEqual(titlesB);
}

/** Holds one write inside its transaction, with its edit logged but not committed. */
async function stallWrite({ userId }: Account, seq: number) {
  const database = new pg.Client(stack().databaseUrl);
  await database.connect();
  onTestFinished(async () => {
    await database.query('drop function stall cascade');
    await database.end();
  });

  await database.query(`
    select pg_advisory_lock(1, 1);
    create function stall() returns trigger language plpgsql as
      'begin perform pg_advisory_xact_lock_shared(1, 1); return null; end';
    create trigger stall after insert on edits for each row
      when (new.user_id = '${userId}' and new.seq = ${seq}) execute function stall()`);

  return {
    database,
    release: () => database.query('select pg_advisory_unlock(1, 1)'),
    reached: () =>
      eventually(async () => {
        const { rowCount } = await database.query(
          `select from pg_stat_activity where pg_backend_pid() = any(pg_blocking_pids(pid))`,
        );
        expect(rowCount).toBeGreaterThan(0);
      }),
  };
}

describe('no edit is lost or doubled, and every phone converges', () => {
  it('when one of two servers is killed in mid-write', async () => {
    const doomed = await stack().startServer();
    const proxy = await startProxy(doomed.url);
    const jam = await startJam(stack().url, { serverUrl: proxy.url });
    const write = await stallWrite(jam.accountB, 25);

    await expectToSurvive(jam, async () => {
      await write.reached();
      await doomed.stop('SIGKILL');
      await write.release();
      proxy.switchTo(stack().url);
    });
  });

  it('when all of the database’s connections are terminated in mid-write', async () => {
    const second = await stack().startServer();
    const jam = await startJam(stack().url, { serverUrl: second.url });
    const write = await stallWrite(jam.accountB, 25);

    await expectToSurvive(jam, async () => {
      await write.reached();
      await write.database.query(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid() and usename = current_user`);
      await write.release();
    });
  });

  it('when a link goes silent without closing', async () => {
    const proxy = await startProxy(stack().url);
    const jam = await startJam(stack().url, { serverUrl: proxy.url });

    await expectToSurvive(jam, async () => {
      proxy.goSilent();
      await until(jam.b, ({ isOffline }) => isOffline);
    });
  });

  it('when a phone stops reading while megabytes are broadcast', async () => {
    const proxy = await startProxy(stack().url);
    const { a, b, settled } = await startJam(stack().url, { serverUrl: proxy.url });
    const everyStep = Array.from({ length: MAX_STEPS }, (_, step) => kickAt(step));

    const readAgain = proxy.stopReading();
    await retitle(b, titlesOf('B', 5));
    for (let stroke = 0; stroke < 200; stroke++) {
      a.edit(everyStep.map((place) => (stroke % 2 === 0 ? createNote(place) : deleteNote(place))));
      await until(a, ({ pendingCount }) => pendingCount === 0);
    }
    readAgain();
    await settled();

    expect(b.store.getState().version).toBe(1 + 5 + 200);
  });
});
