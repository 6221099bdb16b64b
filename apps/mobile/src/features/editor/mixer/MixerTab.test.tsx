import { screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { perform, tap } from '../../../../test/actions.ts';
import { openBeat } from '../../../../test/editor.ts';
import { findSlider, holdSlider, slide } from '../../../../test/slider.ts';

async function openMixer() {
  const beat = await openBeat();
  await tap('Mixer');
  return beat;
}

test('a whole drag of a slider is one edit', async () => {
  const { savedSong } = await openMixer();
  const { version } = await savedSong();

  await slide('pan', 0.24);

  await waitFor(async () => expect((await savedSong()).samplers[0]?.pan).toBe(0.24));
  expect((await savedSong()).version).toBe(version + 1);
});

test('a drag that the system cancels leaves the value as it was', async () => {
  await openMixer();

  await slide('pan', 0.24, State.CANCELLED);

  expect(await findSlider('Pan of Dusty Kick', 'Centre')).toBeOnTheScreen();
});

test('a slider that goes away under a finger leaves the value as it was', async () => {
  await openMixer();
  await holdSlider('pan', 0.24);
  await findSlider('Pan of Dusty Kick', 'R 24');

  await tap('Dusty Snare');
  await tap('Dusty Kick');

  expect(screen.getByLabelText('Pan of Dusty Kick')).toHaveAccessibilityValue({ text: 'Centre' });
});

test('a screen reader can adjust a send', async () => {
  await openMixer();

  await perform('Delay of Dusty Kick', 'increment');

  expect(await findSlider('Delay of Dusty Kick', '5%')).toBeOnTheScreen();
});

test('a mute is saved with the song', async () => {
  const { savedSong } = await openMixer();

  await tap('Mute Dusty Kick');

  await waitFor(async () => expect((await savedSong()).samplers[0]?.muted).toBe(true));
});

test('soloing one track marks the others as not heard', async () => {
  await openMixer();

  await tap('Solo Upright Bass');

  expect(screen.getByRole('button', { name: 'Dusty Kick' })).toHaveAccessibilityValue({
    text: 'Not heard',
  });
});

test("the master strip sets the song's delay", async () => {
  const { savedSong } = await openMixer();

  await tap('Effects');
  await slide('delaySteps', 6);

  await waitFor(async () => expect((await savedSong()).delaySteps).toBe(6));
});
