// Detox cannot listen. That the override is what plays is shown by the tests in src/audio.
import { expect, test } from '@jest/globals';
import { createNote, type NoteFields, updateSampler } from '@stepjam/core/song';
import { by, element } from 'detox';

import { CONTROLS } from '../src/features/editor/controls/controls.ts';
import { expectSpoken, hold, tap } from './support/actions.ts';
import { createBeat } from './support/beat.ts';
import { eventually } from './support/eventually.ts';
import { connectPhone } from './support/phone.ts';

const phone = connectPhone();

async function openFirstOfTwoNotes(fields: NoteFields) {
  const { creator, songId, kickId, kickAt, savedNotes } = await createBeat();
  await creator.edit(songId, [
    updateSampler(kickId, { attack: 10 }),
    createNote(kickAt(0), fields),
    createNote(kickAt(8)),
  ]);
  await phone.openSongAs(creator, songId);
  await hold(by.id('step-1'));

  return async () => (await savedNotes()).map(({ attack }) => attack);
}

test("setting one note's attack to 200 ms overrides it for that note only", async () => {
  const savedAttacks = await openFirstOfTwoNotes({});
  await expectSpoken(by.id('attack-slider'), ', 10 ms');

  for (const ms of CONTROLS.attack.stops.filter((stop) => stop > 10 && stop <= 200)) {
    await element(by.id('attack-slider')).performAccessibilityAction('increment');
    await expectSpoken(by.id('attack-slider'), `, ${ms} ms`);
  }

  await eventually(async () => expect(await savedAttacks()).toEqual([200, undefined]));
});

test('"Reset to sampler" restores 10 ms', async () => {
  const savedAttacks = await openFirstOfTwoNotes({ attack: 200 });

  await tap(by.id('reset-note'));

  await expectSpoken(by.id('attack-slider'), ', 10 ms');
  await eventually(async () => expect(await savedAttacks()).toEqual([undefined, undefined]));
});
