// That the override is also what plays is shown in rendered samples, by the tests in src/audio.
import { createNote, updateSampler, type NoteFields } from '@stepjam/core/song';
import { waitFor } from '@testing-library/react-native';

import { perform, tap } from '../actions.ts';
import { openBeat } from '../editor.ts';
import { findSlider, slide } from '../slider.ts';

async function openFirstOfTwoNotes(fields: NoteFields) {
  const beat = await openBeat(({ kickId, kickAt }) => [
    updateSampler(kickId, { attack: 10 }),
    createNote(kickAt(0), fields),
    createNote(kickAt(8)),
  ]);
  await perform('Step 1', 'longpress');

  return async () => (await beat.savedNotes()).map(({ attack }) => attack);
}

test("setting one note's attack to 200 ms overrides it for that note only", async () => {
  const savedAttacks = await openFirstOfTwoNotes({});
  await findSlider('Attack', '10 ms');

  await slide('attack', 200);

  await findSlider('Attack', '200 ms');
  await waitFor(async () => expect(await savedAttacks()).toEqual([200, undefined]));
});

test('"Reset to sampler" restores 10 ms', async () => {
  const savedAttacks = await openFirstOfTwoNotes({ attack: 200 });

  await tap('Reset to sampler');

  await findSlider('Attack', '10 ms');
  await waitFor(async () => expect(await savedAttacks()).toEqual([undefined, undefined]));
});
