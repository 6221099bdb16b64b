import { createNote, deleteNote, deleteSampler, updateSong } from '@stepjam/core/song';
import { KICK, kickAt } from '@stepjam/core/test/songs';
import { describe, expect, it, vi } from 'vitest';

import { startJam } from '../../../test/sync/jam.ts';
import { startPhone } from '../../../test/sync/phone.ts';
import {
  kickSteps,
  loggedTitles,
  signIn,
  signUp,
  stackForFile,
} from '../../../test/sync/server.ts';
import { until } from '../../../test/sync/waiting.ts';
import { logOut } from '../../api/auth.ts';
import { setVisibility } from '../../api/songAccess.ts';

const stack = stackForFile();

describe('edits made offline', () => {
  it('are replayed in order after a restart, without the song being opened', async () => {
    const { a, b, phoneB, accountB } = await startJam(stack().url);
    phoneB.goOffline();
    b.edit([createNote(kickAt(0))]);
    b.edit([createNote(kickAt(4))]);
    b.edit([deleteNote(kickAt(0))]);

    startPhone(accountB, { storage: phoneB.kill() });
    await until(a, ({ version }) => version === 4);

    expect(kickSteps(a)).toEqual([4]);
  });

  it('are shown on the cached song after a restart', async () => {
    const { a, b, phoneB, accountB, songId, settled } = await startJam(stack().url);
    a.edit([createNote(kickAt(0))]);
    await settled();
    phoneB.goOffline();
    b.edit([createNote(kickAt(4))]);

    const restarted = startPhone(accountB, { storage: phoneB.kill() });
    restarted.goOffline();

    expect(kickSteps(await restarted.open(songId))).toEqual([0, 4]);
  });

  it('all land, a thousand of them', async () => {
    const { a, b, phoneB, songId, settled } = await startJam(stack().url);

    phoneB.goOffline();
    for (let take = 1; take <= 1000; take++)
      b.edit([updateSong(songId, { title: `Take ${take}` })]);
    phoneB.goOnline();
    await settled();

    expect(a.store.getState()).toMatchObject({
      version: 1001,
      song: { settings: { title: 'Take 1000' } },
    });
    expect(phoneB.notices).toEqual([]);
  });

  it('leave the outbox in one write to the disk', async () => {
    const { b, phoneB, settled } = await startJam(stack().url);
    phoneB.goOffline();
    for (let step = 0; step < 100; step++) b.edit([createNote(kickAt(step))]);
    const remove = vi.spyOn(phoneB.storage, 'removeItemsSync');

    phoneB.goOnline();
    await settled();

    expect(remove).toHaveBeenCalledTimes(1);
  });

  it('are dropped with a notice when their track was deleted', async () => {
    const { a, b, phoneB, settled } = await startJam(stack().url);

    phoneB.goOffline();
    b.edit([createNote(kickAt(0))]);
    a.edit([deleteSampler(KICK)]);
    await until(a, ({ pendingCount }) => pendingCount === 0);
    phoneB.goOnline();
    await settled();

    expect(phoneB.notices).toMatchObject([
      {
        title: 'Beat',
        conflicts: [{ kind: 'dropped', reason: 'target_deleted', changes: [{ entity: 'note' }] }],
      },
    ]);
  });

  it('say which newer value they overwrote, however far behind the phone was', async () => {
    const { a, b, phoneB, songId, settled } = await startJam(stack().url);

    phoneB.goOffline();
    b.edit([updateSong(songId, { bpm: 90 })]);
    a.edit([updateSong(songId, { bpm: 140 })]);
    for (let take = 1; take <= 600; take++) a.edit([updateSong(songId, { title: `Take ${take}` })]);
    await until(a, ({ pendingCount }) => pendingCount === 0);
    phoneB.goOnline();
    await settled();

    expect(b.store.getState().conflicts).toMatchObject([
      { kind: 'overwrote', changes: [{ fields: { bpm: 90 }, previous: { bpm: 140 } }] },
    ]);
  });

  it('are rolled back when the song has turned private', async () => {
    const { b, phoneB, accountA, songId } = await startJam(stack().url);

    phoneB.goOffline();
    b.edit([createNote(kickAt(0))]);
    await setVisibility(accountA.http, songId, 'private');
    phoneB.goOnline();
    await until(b, ({ status, pendingCount }) => status === 'denied' && pendingCount === 0);

    expect(kickSteps(b)).toEqual([]);
    expect(phoneB.notices).toMatchObject([{ conflicts: [{ reason: 'denied' }] }]);
  });

  it('wait out a lost session, until the same account signs in again', async () => {
    const { a, b, phoneB, accountB } = await startJam(stack().url);
    await logOut(accountB.http);
    await until(b, ({ isOffline }) => isOffline);
    b.edit([createNote(kickAt(0))]);

    startPhone(await signIn(stack().url, accountB.email), { storage: phoneB.kill() });
    await until(a, ({ version }) => version === 2);

    expect(kickSteps(a)).toEqual([0]);
  });

  it('are hidden from the next account on the phone', async () => {
    const { b, phoneB, songId } = await startJam(stack().url);
    phoneB.goOffline();
    b.edit([createNote(kickAt(0))]);

    const next = startPhone(await signUp(stack().url, 'stranger'), { storage: phoneB.kill() });
    next.goOffline();

    const { store } = await next.open(songId);
    expect(store.getState()).toMatchObject({ status: 'unreachable', pendingCount: 0 });
  });

  it('lose only the one that is refused alone, when their request is refused whole', async () => {
    const { b, phoneB, accountB, songId, settled } = await startJam(stack().url, {
      tamper: ({ fetch }) => ({
        fetch: async (url, options) =>
          String(options.body).includes('Too large')
            ? new Response('', { status: 413 })
            : fetch(url, options),
      }),
    });

    phoneB.goOffline();
    for (const title of ['First', 'Too large', 'Last']) b.edit([updateSong(songId, { title })]);
    phoneB.goOnline();
    await settled();

    expect(await loggedTitles(accountB, songId)).toEqual(['First', 'Last']);
    expect(b.store.getState().conflicts).toMatchObject([{ reason: 'too_many_changes' }]);
  });
});
