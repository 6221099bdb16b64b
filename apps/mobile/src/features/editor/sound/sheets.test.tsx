import { createNote, deleteNote, updateSampler } from '@stepjam/core/song';
import { screen, waitFor } from '@testing-library/react-native';

import { perform, tap } from '../../../../test/actions.ts';
import { openBeat } from '../../../../test/editor.ts';
import { slide } from '../../../../test/slider.ts';

async function openBassSound(fields = {}) {
  const beat = await openBeat(({ bassId }) => [updateSampler(bassId, fields)]);
  await tap('Upright Bass');
  await tap('Edit sound');

  return async () => (await beat.savedSong()).samplers.find(({ id }) => id === beat.bassId);
}

test('an instrument can be put in another scale', async () => {
  const savedBass = await openBassSound();

  await tap('D');
  await tap('Mode');
  await tap('Lydian');

  await waitFor(async () =>
    expect(await savedBass()).toMatchObject({ rootNote: 62, mode: 'lydian' }),
  );
});

test('a mono instrument can be given a glide', async () => {
  const savedBass = await openBassSound({ mono: false });

  await tap('Mono');
  await slide('glide', 120);

  await waitFor(async () => expect(await savedBass()).toMatchObject({ mono: true, glide: 120 }));
});

test('tuning by semitones keeps the fine tuning', async () => {
  const savedBass = await openBassSound({ tune: 0.25 });

  await slide('tune', -12);

  await waitFor(async () => expect(await savedBass()).toMatchObject({ tune: -11.75 }));
});

test('a sampler is deleted after a prompt', async () => {
  const savedBass = await openBassSound();

  await tap('Delete sampler');
  await tap('Delete');

  await waitFor(async () => expect(await savedBass()).toBeUndefined());
});

test('a drum has no scale', async () => {
  await openBeat();

  await tap('Edit sound');

  await screen.findByTestId('sampler-detail');
  expect(screen.queryByLabelText('Mode')).toBeNull();
});

test('Note Detail closes when its note is deleted on another phone', async () => {
  const { creator, songId, kickAt } = await openBeat((kit) => [createNote(kit.kickAt(0))]);
  await perform('Step 1', 'longpress');
  await screen.findByTestId('note-detail');

  await creator.edit(songId, [deleteNote(kickAt(0))]);

  await waitFor(() => expect(screen.queryAllByTestId('note-detail').length).toBe(0));
});
