import { createNote, updateSong } from '@stepjam/core/song';
import { kickAt } from '@stepjam/core/test/songs';
import { describe, expect, it } from 'vitest';

import { startJam } from '../../../test/sync/jam.ts';
import { startPhone, type Phone, type Ports } from '../../../test/sync/phone.ts';
import {
  converged,
  createBeat,
  kickSteps,
  loggedTitles,
  signUp,
  stackForFile,
  type Account,
} from '../../../test/sync/server.ts';
import { until } from '../../../test/sync/waiting.ts';
import type { KeyValueStore } from '../ports.ts';

const stack = stackForFile();

/** Calls `onStep` just before each thing that the app does to, or hears from, the outside. */
function stepByStep({ fetch, openSocket, keyValueStore }: Ports, onStep: () => void): Ports {
  function stepThen<Input extends unknown[], Output>(act: (...input: Input) => Output) {
    return (...input: Input) => {
      onStep();
      return act(...input);
    };
  }

  return {
    fetch: stepThen((url, options) => fetch(url, options).finally(onStep)),
    openSocket: (request) => openSocket({ ...request, onMessage: stepThen(request.onMessage) }),
    keyValueStore: {
      ...keyValueStore,
      setItemSync: stepThen((key, value) => keyValueStore.setItemSync(key, value)),
      removeItemsSync: stepThen((keys) => keyValueStore.removeItemsSync(keys)),
    },
  };
}

function holds(storage: KeyValueStore, text: string) {
  return storage.getAllKeysSync().some((key) => storage.getItemSync(key)?.includes(text));
}

/** Answers false if sending took fewer steps than that. */
async function survivesKillAt(account: Account, fatalStep: number) {
  const songId = await createBeat(account);
  let stepsLeft = Infinity;
  let remains: KeyValueStore | undefined;
  const phone: Phone = startPhone(account, {
    tamper: (ports) =>
      stepByStep(ports, () => {
        if (stepsLeft-- === 0) remains = phone.kill();
      }),
  });
  const song = await phone.open(songId);

  stepsLeft = fatalStep;
  const made: string[] = [];
  for (const title of ['First', 'Second']) {
    song.edit([updateSong(songId, { title })]);
    if (!remains || holds(remains, title)) made.push(title);
  }
  await until(song, ({ pendingCount }) => remains !== undefined || pendingCount === 0);
  const wasKilled = remains !== undefined;

  const restarted = await startPhone(account, { storage: remains ?? phone.kill() }).open(songId);
  restarted.edit([updateSong(songId, { title: 'Restarted' })]);
  await converged(account, restarted);

  expect(await loggedTitles(account, songId)).toEqual([...made, 'Restarted']);
  return wasKilled;
}

it('loses and doubles no edit when the app is killed between any two steps of sending', async () => {
  const account = await signUp(stack().url, 'creator');
  let fatalStep = 0;

  while (await survivesKillAt(account, fatalStep)) fatalStep += 1;

  // Each of two edits is stored, posted, answered, cached and removed.
  expect(fatalStep).toBeGreaterThanOrEqual(10);
});

describe('a phone whose storage is full', () => {
  async function startJamOnFullPhone() {
    const disk = { isFull: false };
    const jam = await startJam(stack().url, {
      tamper: ({ keyValueStore }) => ({
        keyValueStore: {
          ...keyValueStore,
          setItemSync(key, value) {
            if (disk.isFull) throw new Error('database or disk is full');
            keyValueStore.setItemSync(key, value);
          },
        },
      }),
    });

    disk.isFull = true;
    return { ...jam, disk };
  }

  it('refuses an edit, and says why', async () => {
    const { b, phoneB } = await startJamOnFullPhone();

    b.edit([createNote(kickAt(0))]);

    expect(kickSteps(b)).toEqual([]);
    expect(phoneB.notices).toEqual([{ kind: 'refused', reason: 'storage_full' }]);
  });

  it('follows the song meanwhile, and is whole after a restart with room', async () => {
    const { a, b, phoneB, accountB, songId, disk, settled } = await startJamOnFullPhone();
    a.edit([createNote(kickAt(0))]);
    await settled();
    disk.isFull = false;
    b.edit([createNote(kickAt(4))]);
    await settled();

    const restarted = await startPhone(accountB, { storage: phoneB.kill() }).open(songId);
    await converged(accountB, restarted);

    expect(kickSteps(restarted)).toEqual([0, 4]);
  });
});
