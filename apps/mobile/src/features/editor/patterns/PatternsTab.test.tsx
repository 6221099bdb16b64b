import { createNote, deleteSampler, setPatternLength, updateSampler } from '@stepjam/core/song';
import { screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { perform, tap } from '../../../../test/actions.ts';
import { findCell, openBeat, touch } from '../../../../test/editor.ts';
import { createPerson } from '../../../../test/person.ts';
import { launchApp } from '../../../../test/phone.tsx';
import { songLink } from '../../../../test/server.ts';
import { at } from '../../../../test/strokes.ts';

function filledCells() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map(({ props }) => props['aria-label']);
}

test('one tap on a kit adds its samplers and no notes', async () => {
  const creator = await createPerson('Creator');
  const song = await creator.createSong();
  launchApp({ signedInAs: creator, link: songLink(song.id) });

  await tap('Add the Trap kit');

  expect(await screen.findByRole('button', { name: '808 Bass' })).toBeOnTheScreen();
  await waitFor(async () => expect((await creator.readSong(song.id)).samplers).not.toEqual([]));
  expect((await creator.readSong(song.id)).notes).toEqual([]);
});

describe('the drum grid', () => {
  test('a painted stroke is one step to undo', async () => {
    await openBeat();

    await touch('drum-grid', 'tap', [at(7, 1)]);
    await touch('drum-grid', 'drag', [at(0, 0), at(1, 0), at(2, 0)]);
    expect(filledCells()).toEqual(['Step 1', 'Step 2', 'Step 3', 'Step 16']);

    await tap('Undo');
    expect(filledCells()).toEqual(['Step 16']);
  });

  test('each painted cell gives one light haptic', async () => {
    const { phone } = await openBeat();

    await touch('drum-grid', 'drag', [at(0, 0), at(0.3, 0), at(1, 0), at(1.3, 0), at(2, 0)]);

    expect(phone.haptics.light).toHaveBeenCalledTimes(3);
  });

  test('a stroke that the system interrupts leaves nothing', async () => {
    await openBeat();

    await touch('drum-grid', 'drag', [at(0, 0), at(3, 0)], State.CANCELLED);

    expect(filledCells()).toEqual([]);
  });

  test('a long press opens Note Detail, with a firm haptic', async () => {
    const { phone } = await openBeat(({ kickAt }) => [createNote(kickAt(4))]);

    await touch('drum-grid', 'hold', [at(4, 0)]);

    expect(await screen.findByText('Reset to sampler')).toBeOnTheScreen();
    expect(phone.haptics.firm).toHaveBeenCalledTimes(1);
  });

  test('a screen reader uses the chosen tool on a cell, and hears the result', async () => {
    await openBeat();

    await tap('Roll');
    await perform('Step 5', 'activate');

    expect(await findCell('Step 5')).toHaveAccessibilityValue({ text: 'velocity 100, roll of 2' });
  });
});

describe('the piano roll', () => {
  async function openBassWithC2() {
    const beat = await openBeat(({ bassAt }) => [createNote(bassAt(0, 36))]);
    await tap('Upright Bass');
    return beat;
  }

  test('the next note takes the length of the last one stretched', async () => {
    await openBassWithC2();

    await touch('piano-roll', 'drag', [at(0, 7), at(2, 7)]);
    await touch('piano-roll', 'tap', [at(4, 6)]);

    expect(await findCell('D2, step 5')).toHaveAccessibilityValue({ text: /3 steps/ });
  });

  test('the chord tool writes the chosen shape in the scale', async () => {
    await openBeat();

    await tap('Tine Piano');
    await tap('Chord');
    await tap('Triad');
    await tap('Seventh');
    await screen.findByRole('button', { name: 'Seventh' });
    await touch('piano-roll', 'tap', [at(0, 7)]);

    expect(filledCells()).toEqual(['B♭4', 'G4', 'E♭4', 'C4'].map((note) => `${note}, step 1`));
  });

  test('a note left outside the scale keeps its row until it is removed', async () => {
    await openBeat(({ bassAt, bassId }) => [
      createNote(bassAt(0, 39)),
      updateSampler(bassId, { mode: 'ionian' }),
    ]);
    await tap('Upright Bass');
    await findCell('E♭2, step 1', { checked: true });

    await perform('E♭2, step 1', 'activate');

    expect(screen.queryByLabelText('E♭2, step 1')).not.toBeOnTheScreen();
  });

  test('a change of root leaves the notes in view', async () => {
    const { creator, songId, bassId } = await openBassWithC2();

    await creator.edit(songId, [updateSampler(bassId, { rootNote: 65 })]);
    await screen.findByText('F aeolian');

    expect(filledCells()).toEqual(['C2, step 1']);
  });

  test('a screen reader scrolls to higher pitches through the gutter', async () => {
    await openBassWithC2();

    await perform('Pitches in view', 'increment');

    expect(screen.getByLabelText('Pitches in view')).toHaveAccessibilityValue({ text: /^F2 to/ });
  });
});

describe('changing the length', () => {
  async function shortenOverTwoNotes() {
    const beat = await openBeat(({ kickAt }) => [
      setPatternLength(1, 2),
      ...[0, 16, 20].map((step) => createNote(kickAt(step))),
    ]);
    await tap('Pattern length');
    await tap('1 measure');
    await screen.findByText('2 notes are now hidden');
    return beat;
  }

  test('hidden notes that are kept come back with the longer pattern', async () => {
    await shortenOverTwoNotes();

    await tap('Keep');
    await tap('Pattern length');
    await tap('2 measures');
    await tap('Steps 17 to 32');

    expect(filledCells()).toEqual(['Step 17', 'Step 21']);
  });

  test('deleting hidden notes spares one that arrived after they were counted', async () => {
    const { creator, songId, kickAt, savedNotes } = await shortenOverTwoNotes();
    await creator.edit(songId, [createNote(kickAt(1)), createNote(kickAt(30))]);
    await screen.findByRole('checkbox', { name: 'Step 2', checked: true, hidden: true });

    await tap('Delete 2 hidden notes');

    await waitFor(async () =>
      expect((await savedNotes()).map(({ step }) => step)).toEqual([0, 1, 30]),
    );
  });

  test('a longer pattern offers to repeat its notes', async () => {
    await openBeat(({ kickAt }) => [createNote(kickAt(2))]);

    await tap('Pattern length');
    await tap('2 measures');
    await tap('Repeat notes');
    await tap('Steps 17 to 32');

    await waitFor(() => expect(filledCells()).toEqual(['Step 19']));
  });
});

describe('actions', () => {
  test('a fill shifted twice gives the off-beats', async () => {
    await openBeat();

    await tap('Track actions');
    await tap('Fill every: 4 steps');
    await tap('Shift: Later');
    await tap('Shift: Later');
    await tap('Close');

    expect(filledCells()).toEqual(['Step 3', 'Step 7', 'Step 11', 'Step 15']);
  });

  test('a copied measure can be pasted into another track of another pattern', async () => {
    await openBeat(({ kickAt }) => [createNote(kickAt(6))]);

    await tap('Track actions');
    await tap('Copy: Measure 1');
    await tap('Pattern 2');
    await tap('Dusty Snare');
    await tap('Track actions');
    await tap('Paste over: Measure 1');
    await tap('Close');

    expect(filledCells()).toEqual(['Step 7']);
  });

  test('duplicating a pattern opens the copy', async () => {
    await openBeat(({ kickAt }) => [createNote(kickAt(6))]);

    await tap('Pattern actions');
    await tap('Duplicate');

    await screen.findByRole('button', { name: 'Pattern 2', selected: true });
    expect(filledCells()).toEqual(['Step 7']);
  });
});

describe('tracks', () => {
  test('one with no sound says so', async () => {
    await openBeat(({ snareId }) => [updateSampler(snareId, { sampleId: null })]);

    expect(screen.getByRole('button', { name: 'No sound' })).toHaveAccessibilityValue({
      text: 'Sound unavailable',
    });
  });

  test('when the selected one is deleted elsewhere, the first takes over', async () => {
    const { creator, songId, bassId } = await openBeat();
    await tap('Upright Bass');

    await creator.edit(songId, [deleteSampler(bassId)]);

    expect(
      await screen.findByRole('button', { name: 'Dusty Kick', selected: true }),
    ).toBeOnTheScreen();
  });
});
