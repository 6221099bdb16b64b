import { createSlot, MAX_SLOTS } from '@stepjam/core/song';
import { numberedId } from '@stepjam/core/test/songs';
import { screen, waitFor } from '@testing-library/react-native';

import { perform, tap } from '../../../../test/actions.ts';
import { openBeat } from '../../../../test/editor.ts';

async function openArranger(patterns: number[]) {
  const beat = await openBeat(() =>
    patterns.map((pattern, index) =>
      createSlot(numberedId(index), { pattern, position: `a${index}` }),
    ),
  );
  await tap('Arranger');

  const savedSlots = async () => (await beat.savedSong()).arrangement;
  const savedPatterns = async () => (await savedSlots()).map(({ pattern }) => pattern);
  return { ...beat, savedSlots, savedPatterns };
}

test('tapping patterns adds them in that order', async () => {
  const { savedPatterns } = await openArranger([]);

  await tap('Pattern 2');
  await tap('Pattern 1');
  await tap('Pattern 2');

  await waitFor(async () => expect(await savedPatterns()).toEqual([2, 1, 2]));
});

test('a screen reader can move a slot', async () => {
  const { savedPatterns } = await openArranger([1, 2, 3]);

  await perform('Slot 1', 'moveLater');

  await waitFor(async () => expect(await savedPatterns()).toEqual([2, 1, 3]));
});

test('a slot can leave out a track', async () => {
  const { savedSlots, kickId } = await openArranger([1, 1]);

  await tap('Slot 2');
  await tap('Edit slot 2');
  await tap('Dusty Kick');

  await waitFor(async () =>
    expect(await savedSlots()).toMatchObject([
      { mutedSamplerIds: [] },
      { mutedSamplerIds: [kickId] },
    ]),
  );
});

test('selecting a slot shows the time from which Play would start', async () => {
  await openArranger([1, 0, 1]);

  await tap('Slot 3');

  expect(screen.getByText('0:04 / 0:06')).toBeOnTheScreen();
});

test('a 65th slot is refused with the limit', async () => {
  await openArranger(Array.from({ length: MAX_SLOTS }, () => 1));

  await tap('Pattern 1');

  expect(await screen.findByText(/at most 64/)).toBeOnTheScreen();
});
