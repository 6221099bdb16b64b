import { setTimeout as sleep } from 'node:timers/promises';

import { updateSong, type Change } from '@stepjam/core/song';
import { arbitraryChange } from '@stepjam/core/test/arbitraryChanges';
import { SONG_ID } from '@stepjam/core/test/songs';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { startPhone, type Ports } from '../../../test/sync/phone.ts';
import {
  converged,
  createBeat,
  loggedTitles,
  signUp,
  stackForFile,
  type Account,
} from '../../../test/sync/server.ts';
import { eventually } from '../../../test/sync/waiting.ts';

const stack = stackForFile();

const FAULTS = [
  'lost request',
  'lost reply',
  'repeat',
  'lost broadcast',
  'late broadcast',
] as const;
type Fault = (typeof FAULTS)[number] | undefined;

const arbitraryStep = fc.record({
  player: fc.constantFrom(0, 1, 2),
  action: fc.oneof(
    { weight: 3, arbitrary: fc.array(arbitraryChange(SONG_ID), { maxLength: 4 }) },
    { weight: 2, arbitrary: fc.constantFrom('undo', 'undo', 'redo', 'reconnect', 'restart') },
  ),
  pauseMs: fc.constantFrom(0, 2, 15),
});
const arbitrarySteps = fc.array(arbitraryStep, { maxLength: 60, size: 'max' });
const arbitraryFaults = fc.array(
  fc.option(fc.constantFrom(...FAULTS), { freq: 2, nil: undefined }),
  { maxLength: 200, size: 'max' },
);

/** Each request and each socket message suffers the next of `faults`, if it is of its kind. */
function withFaults({ fetch, openSocket }: Ports, faults: Fault[]): Partial<Ports> {
  return {
    async fetch(url, options) {
      const fault = faults.shift();
      if (fault === 'lost reply' || fault === 'repeat') await fetch(url, options);
      if (fault === 'lost reply' || fault === 'lost request') throw new TypeError(fault);
      return fetch(url, options);
    },

    openSocket: (request) =>
      openSocket({
        ...request,
        onMessage(text) {
          const fault = faults.shift();
          if (fault === 'late broadcast' || fault === 'repeat')
            setTimeout(request.onMessage, 20, text);
          if (fault !== 'late broadcast' && fault !== 'lost broadcast') request.onMessage(text);
        },
      }),
  };
}

async function startPlayer(account: Account, songId: string, faults: Fault[]) {
  const tamper = (ports: Ports) => withFaults(ports, faults);
  const phone = startPhone(account, { tamper });
  const titles: string[] = [];
  const player = { account, phone, song: await phone.open(songId), titles, act };

  async function act(action: Change[] | 'undo' | 'redo' | 'reconnect' | 'restart') {
    if (action === 'undo' || action === 'redo') {
      player.song[action]();
    } else if (action === 'reconnect') {
      player.song.refresh();
    } else if (action === 'restart') {
      expect(player.phone.errors).toEqual([]);
      player.phone = startPhone(account, { tamper, storage: player.phone.kill() });
      player.song = await player.phone.open(songId);
    } else {
      // A title of its own makes every edit show in the log, and show twice if applied twice.
      const title = `${account.userId} ${titles.length}`;
      const changes = action.map((change) =>
        change.entity === 'song' ? { ...change, entityId: songId } : change,
      );
      player.song.edit([updateSong(songId, { title }), ...changes]);
      titles.push(title);
    }
  }

  return player;
}

it('ends with every phone equal to the database and each edit applied once, whatever is lost', async () => {
  const creator = await signUp(stack().url, 'creator');
  const accounts = [
    creator,
    await signUp(stack().url, 'friend'),
    await signUp(stack().url, 'stranger'),
  ];

  const property = fc.asyncProperty(
    arbitrarySteps,
    arbitraryFaults,
    async (steps, plannedFaults) => {
      const songId = await createBeat(creator);
      const faults: Fault[] = [];
      const players = await Promise.all(
        accounts.map((account) => startPlayer(account, songId, faults)),
      );

      faults.push(...plannedFaults);
      for (const { player, action, pauseMs } of steps) {
        await players[player]?.act(action);
        await sleep(pauseMs);
      }
      faults.length = 0;

      // Each refresh only saves the wait for the next retry or heartbeat.
      players.forEach(({ song }) => song.refresh());
      await eventually(() =>
        expect(players.filter(({ song }) => song.store.getState().pendingCount)).toHaveLength(0),
      );
      players.forEach(({ song }) => song.refresh());

      for (const { account, phone, song, titles } of players) {
        await converged(creator, song);
        phone.kill();

        expect(await loggedTitles(account, songId)).toEqual(titles);
        expect(phone.errors).toEqual([]);
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 25, endOnFailure: true });
}, 300_000);
