import { createNote, trackKey } from '@stepjam/core/song';
import { KICK, kickAt, numberedId } from '@stepjam/core/test/songs';
import { describe, expect, it, vi } from 'vitest';

import { startJam } from '../../../test/sync/jam.ts';
import { startPhone } from '../../../test/sync/phone.ts';
import {
  converged,
  createBeat,
  kickSteps,
  signUp,
  stackForFile,
} from '../../../test/sync/server.ts';
import { eventually, until } from '../../../test/sync/waiting.ts';
import { orThrow } from '../../api/orThrow.ts';
import { deleteSong } from '../../api/songAccess.ts';
import { listSongs } from '../../api/songs.ts';

const stack = stackForFile();

describe('an open song', () => {
  it('learns at once that it was deleted, and leaves the cache', async () => {
    const { b, phoneB, accountA, songId } = await startJam(stack().url);

    await deleteSong(accountA.http, songId);
    await until(b, ({ status }) => status === 'deleted');

    expect(phoneB.storage.getAllKeysSync().filter((key) => key.includes(songId))).toEqual([]);
  });

  it('catches up when the app returns to the foreground', async () => {
    const { a, b, phoneB, settled } = await startJam(stack().url);

    phoneB.appSignals.emit('background');
    a.edit([createNote(kickAt(0))]);
    await until(a, ({ pendingCount, others }) => pendingCount === 0 && others.length === 0);
    phoneB.appSignals.emit('foreground');
    await settled();

    expect(kickSteps(b)).toEqual([0]);
  });

  it('leaves nothing on the phone once the account is erased', async () => {
    const { a, b, phoneB } = await startJam(stack().url);
    b.edit([createNote(kickAt(0))]);

    phoneB.sync.erase();
    b.close();
    await until(a, ({ version, others }) => version === 2 && others.length === 0);

    expect(phoneB.storage.getAllKeysSync()).toEqual([]);
  });

  it('is not stored after the account is erased, however long ago it was asked for', async () => {
    const account = await signUp(stack().url, 'creator');
    const songId = await createBeat(account);
    const phone = startPhone(account);
    const song = phone.sync.song(songId);
    const close = song.hold();

    close();
    for (let number = 1; number <= 10; number++) phone.sync.song(numberedId(number));
    phone.sync.erase();

    await until(song, ({ status }) => status !== 'loading');
    expect(phone.storage.getAllKeysSync()).toEqual([]);
  });

  it('stores all that it has missed in one write to the disk', async () => {
    const { a, phoneB, settled } = await startJam(stack().url);
    phoneB.goOffline();
    for (let step = 0; step < 100; step++) a.edit([createNote(kickAt(step))]);
    await until(a, ({ pendingCount }) => pendingCount === 0);
    const write = vi.spyOn(phoneB.storage, 'setItemSync');

    phoneB.goOnline();
    await settled();

    expect(write).toHaveBeenCalledTimes(1);
  });

  it('is not stored again if it is closed unchanged', async () => {
    const { b, phoneB, songId } = await startJam(stack().url);
    const write = vi.spyOn(phoneB.storage, 'setItemSync');

    b.close();

    expect(write.mock.calls.filter(([key]) => key.includes(songId))).toEqual([]);
  });

  it('learns that a first edit has made its visitor an editor', async () => {
    const { b } = await startJam(stack().url);
    expect(b.store.getState().details?.role).toBe('visitor');

    b.edit([createNote(kickAt(0))]);

    await eventually(() => expect(b.store.getState().details?.role).toBe('editor'));
  });

  it('counts as seen once it is closed', async () => {
    const { a, b, accountA, settled } = await startJam(stack().url);
    b.edit([createNote(kickAt(0))]);
    await settled();

    a.close();

    await eventually(async () => {
      expect(await orThrow(listSongs(accountA.http))).toMatchObject([{ hasUnseenEdits: false }]);
    });
  });
});

describe('returning to a song', () => {
  it('tells what others changed, and keeps the song as it was left', async () => {
    const { a, b, phoneB, accountA, accountB, songId } = await startJam(stack().url);
    b.close();
    a.edit([createNote({ ...kickAt(0), pattern: 2 })]);
    await converged(accountA, a);

    const returned = await startPhone(accountB, { storage: phoneB.kill() }).open(songId);
    await converged(accountA, returned);

    const { absence } = returned.store.getState();
    expect(absence?.before.tracks.size).toBe(0);
    expect(absence?.changed).toEqual({
      patterns: new Set([2]),
      samplerIds: new Set(),
      tracks: new Set([trackKey({ pattern: 2, samplerId: KICK })]),
    });
  });

  it('tells nothing of edits that were seen live', async () => {
    const { a, b, phoneB, songId, settled } = await startJam(stack().url);
    a.edit([createNote(kickAt(0))]);
    await settled();

    b.close();
    await until(a, ({ others }) => others.length === 0);
    await phoneB.open(songId);
    await until(b, ({ others }) => others.length === 1);

    expect(b.store.getState().absence).toBeNull();
  });

  it('tells nothing of my own edits that landed after I left', async () => {
    const account = await signUp(stack().url, 'creator');
    const phone = startPhone(account);
    const song = await phone.open(await createBeat(account));

    song.edit([createNote(kickAt(0))]);
    song.close();
    await converged(account, song);

    expect(song.store.getState().absence).toBeNull();
  });
});
