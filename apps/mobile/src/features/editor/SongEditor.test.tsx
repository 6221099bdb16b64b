import { createNote } from '@stepjam/core/song';
import { screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { tap } from '../../../test/actions.ts';
import { openBeat, touch } from '../../../test/editor.ts';
import { createPerson } from '../../../test/person.ts';
import { songLink } from '../../../test/server.ts';
import { at } from '../../../test/strokes.ts';
import { watchSong } from '../../../test/watchSong.ts';

const DRAWING = { includeHiddenElements: true };

async function openBeatWithFriend() {
  const beat = await openBeat(({ kickAt }) => [createNote(kickAt(0))]);
  const friend = await watchSong(await createPerson('Friend'), beat.songId);
  await screen.findByRole('button', { name: 'Go to Friend' });

  return { ...beat, friend };
}

/** Returns a function that names the tracks and grids that React has rendered since. */
function watchRenders() {
  // A render gives its elements new props, even where they hold the same values.
  const parts = () => screen.getAllByTestId(/^(track-\w+-\d|drum-grid)$/);
  const before = new Set(
    parts().flatMap((part) => part.findAll(() => true).map(({ props }) => props)),
  );

  return () =>
    parts()
      .filter((part) => part.findAll(({ props }) => !before.has(props)).length > 0)
      .map(({ props }) => props.testID);
}

describe('drawing again', () => {
  test('a tap redraws only its own track', async () => {
    await openBeat();
    const rendered = watchRenders();

    await touch('drum-grid', 'tap', [at(0, 0)]);
    await screen.findByText('Saved');

    expect(rendered()).toEqual(['track-drum-1', 'drum-grid']);
  });

  test('an incoming note redraws only its own track', async () => {
    const { friend, snareAt } = await openBeatWithFriend();
    const rendered = watchRenders();

    friend.edit([createNote(snareAt(4))]);

    await waitFor(() => expect(rendered()).not.toEqual([]));
    expect(rendered()).toEqual(['track-drum-2']);
  });

  test('the playhead moves without a render', async () => {
    await openBeat();
    const rendered = watchRenders();

    await tap('Play');

    const playhead = screen.getByTestId('playhead', DRAWING);
    await waitFor(() =>
      expect(getAnimatedStyle(playhead).transform[0].translateX).toBeGreaterThan(0),
    );
    expect(rendered()).toEqual([]);
  });
});

describe('other people', () => {
  test('their pattern and their track say that they are there', async () => {
    const { friend, snareId } = await openBeatWithFriend();

    friend.setPlace({ pattern: 1, samplerId: snareId });

    const value = { text: 'Friend is here' };
    expect(await screen.findByRole('button', { name: 'Dusty Snare', value })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pattern 1', value })).toBeOnTheScreen();
  });

  test('a tap on an avatar goes to that pattern and track', async () => {
    const { friend, bassId } = await openBeatWithFriend();
    friend.setPlace({ pattern: 3, samplerId: bassId });
    await screen.findByRole('button', { name: 'Go to Friend', value: { text: 'Pattern 3' } });

    await tap('Go to Friend');

    expect(screen.getByLabelText('Pattern 3')).toBeSelected();
    expect(screen.getByRole('button', { name: 'Upright Bass' })).toBeSelected();
  });

  test('what they changed while I was away is marked on its pattern and its track', async () => {
    const { phone, songId, snareAt } = await openBeat();
    await tap('Back');
    await screen.findByRole('button', { name: /^Test, Public/ });
    await (await createPerson('Friend')).edit(songId, [createNote(snareAt(4))]);

    phone.openLink(songLink(songId));

    const value = { text: 'changed since you left' };
    const marked = await screen.findAllByRole('button', { value });
    expect(marked.map(({ props }) => props.testID)).toEqual(['pattern-1', 'track-drum-2']);
  });

  test('their new note flashes with their initial, and gives no haptic', async () => {
    const { friend, kickAt, phone } = await openBeatWithFriend();

    friend.edit([createNote(kickAt(8))]);

    await waitFor(() => expect(screen.getByTestId('note-flash', DRAWING)).toHaveTextContent('F'));
    expect(phone.haptics.light).not.toHaveBeenCalled();
  });
});

describe('the transport', () => {
  test('tempo and swing are saved', async () => {
    const { savedSong } = await openBeat();

    await tap('BPM');
    await tap('Decrease Tempo');
    await tap('Increase Swing');

    await waitFor(async () => expect(await savedSong()).toMatchObject({ bpm: 119, swing: 1 }));
  });

  test('the loop plays on in another tab', async () => {
    await openBeat();
    await tap('Play');
    await screen.findByRole('button', { name: 'Stop' });

    await tap('Arranger');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  test('the loop follows the selected pattern', async () => {
    await openBeat();
    await tap('Play');
    await screen.findByRole('button', { name: 'Stop' });

    await tap('Pattern 2');
    await tap('Upright Bass');

    const playhead = screen.getByTestId('playhead', DRAWING);
    await waitFor(() => expect(getAnimatedStyle(playhead).opacity).toBe(1));
  });

  test('while stopped, opening the arranger readies Play for the song', async () => {
    await openBeat();

    await tap('Arranger');

    expect(screen.getByLabelText('Play mode')).toHaveAccessibilityValue({ text: 'Song' });
  });

  test('playing keeps the screen awake', async () => {
    const { phone } = await openBeat();

    await tap('Play');

    await waitFor(() => expect(phone.keepAwake).toHaveBeenCalled());
  });

  test('song mode with nothing arranged says what to do', async () => {
    await openBeat();

    await tap('Play mode');

    expect(await screen.findByText('Add a pattern to the arranger first')).toBeOnTheScreen();
  });
});

describe('the song menu', () => {
  test('shares the song’s link', async () => {
    const { phone, songId } = await openBeat();

    await tap('Song menu');
    await tap('Share link');

    await waitFor(() =>
      expect(phone.sharing.shareLink).toHaveBeenCalledWith({
        url: songLink(songId),
        title: 'Test',
      }),
    );
  });

  test('after Remix, edits go to the copy and spare the original', async () => {
    const { savedNotes } = await openBeat();

    await tap('Song menu');
    await tap('Remix');
    await screen.findByText('This is your private remix');
    await touch('drum-grid', 'tap', [at(0, 0)]);
    await screen.findByText('Saved');

    expect(screen.getByRole('checkbox', { name: 'Step 1' })).toBeChecked();
    expect(await savedNotes()).toEqual([]);
  });
});
