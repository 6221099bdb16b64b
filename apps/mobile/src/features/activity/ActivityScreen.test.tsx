import { createNote, deleteSampler, updateSong } from '@stepjam/core/song';
import { act, screen, waitFor } from '@testing-library/react-native';

import { tap } from '../../../test/actions.ts';
import { findCell, openBeat, touch } from '../../../test/editor.ts';
import { createPerson } from '../../../test/person.ts';
import { at } from '../../../test/strokes.ts';

async function openBeatWithFriend() {
  return {
    ...(await openBeat(({ kickAt }) => [createNote(kickAt(0))])),
    friend: await createPerson('Friend'),
  };
}

async function openActivity() {
  await tap('Song menu');
  await tap('Activity');
  await screen.findByText(/^Creator added \d+ tracks/);
}

describe('the list of edits', () => {
  test('grows while it is open', async () => {
    const { friend, songId } = await openBeatWithFriend();
    await openActivity();

    await friend.edit(songId, [updateSong(songId, { bpm: 92 })]);

    expect(await screen.findByText('Friend set the tempo to 92 BPM')).toBeOnTheScreen();
  });

  test('jumps to the pattern and track of an edit', async () => {
    const { friend, songId, snareAt } = await openBeatWithFriend();
    await friend.edit(songId, [createNote({ ...snareAt(4), pattern: 3 })]);
    await openActivity();

    await tap(/^Friend added a note/);

    expect(await findCell('Step 5', { checked: true })).toBeOnTheScreen();
  });

  test('reverts one edit', async () => {
    const { friend, songId, kickAt, savedNotes } = await openBeatWithFriend();
    await friend.edit(songId, [createNote(kickAt(4))]);
    await friend.edit(songId, [createNote(kickAt(8)), createNote(kickAt(9))]);
    await openActivity();

    await tap('Revert options: Friend added a note to Dusty Kick');
    await tap('Revert this edit');

    await screen.findByText('Reverted');
    expect(await savedNotes()).toMatchObject([{ step: 0 }, { step: 8 }, { step: 9 }]);
  });

  test('reverts a person, and leaves the edits made in between', async () => {
    const { creator, friend, songId, kickAt, savedNotes } = await openBeatWithFriend();
    for (const step of [1, 2, 3, 4])
      await (step % 2 ? friend : creator).edit(songId, [createNote(kickAt(step))]);
    await friend.edit(songId, [updateSong(songId, { bpm: 92 })]);
    await openActivity();

    await tap(/^Revert options: Friend set the tempo/);
    await tap('Revert all edits by Friend');

    await screen.findByText('Reverted');
    expect(await savedNotes()).toMatchObject([{ step: 0 }, { step: 2 }, { step: 4 }]);
  });
});

describe('since you left', () => {
  async function returnAfterFriendsEdits() {
    const { friend, phone, songId, kickAt, savedSong } = await openBeatWithFriend();

    phone.goOffline();
    act(() => phone.appSignals.emit('background'));
    await friend.edit(songId, [createNote(kickAt(4))]);
    await friend.edit(songId, [createNote(kickAt(0, 3))]);
    act(() => phone.goOnline());
    act(() => phone.appSignals.emit('foreground'));
    await screen.findByText('Changed since you left');

    return { phone, savedSong };
  }

  /** The editor lies under Activity, and shows the song that its loop is playing. */
  function heardCell(name: string) {
    return screen.getByLabelText(name, { includeHiddenElements: true });
  }

  test('says who changed what', async () => {
    await returnAfterFriendsEdits();

    await tap('Review');

    expect(await screen.findByText('2 edits by Friend, in patterns 1 and 3')).toBeOnTheScreen();
  });

  test('switches between Before and Now without starting the loop again', async () => {
    const { phone } = await returnAfterFriendsEdits();
    await tap('Play');
    await screen.findByRole('button', { name: 'Stop' });
    const acquireSpeaker = jest.spyOn(phone.audioFocus, 'acquire');
    await tap('Review');

    await tap('Before');
    expect(heardCell('Step 5')).not.toBeChecked();
    await tap('Now');
    expect(heardCell('Step 5')).toBeChecked();

    await tap('Back');
    expect(await screen.findByRole('button', { name: 'Stop' })).toBeOnTheScreen();
    expect(acquireSpeaker).not.toHaveBeenCalled();
  });

  test('leaves the song as it is now, even if Before was heard last', async () => {
    const { savedSong } = await returnAfterFriendsEdits();
    await tap('Review');

    await tap('Before');
    await tap('Back');

    expect(await findCell('Step 5', { checked: true })).toBeOnTheScreen();
    expect(await savedSong()).toMatchObject({ version: 3 });
  });
});

describe('an offline edit', () => {
  test('that was dropped gets a toast, which leads to the detail', async () => {
    const { friend, phone, songId, kickId } = await openBeatWithFriend();
    phone.goOffline();
    await touch('drum-grid', 'tap', [at(4, 0)]);
    await friend.edit(songId, [deleteSampler(kickId)]);

    phone.goOnline();
    await screen.findByText('An edit to “Test” was dropped. Someone had deleted that part.');
    await tap('Details');

    expect(await screen.findByText('Creator added a note to Dusty Kick')).toBeOnTheScreen();
  });

  test('that replaced a newer value gets a toast, which leads to putting that back', async () => {
    const { friend, phone, songId, savedSong } = await openBeatWithFriend();
    phone.goOffline();
    for (const control of ['BPM', 'Decrease Tempo', 'Close']) await tap(control);
    await screen.findByText('Pending sync · 1');
    await friend.edit(songId, [updateSong(songId, { bpm: 92 })]);

    phone.goOnline();
    await screen.findByText('An edit of yours replaced newer work in “Test”.');
    await tap('Details');
    await tap('Put theirs back');

    await waitFor(async () => expect(await savedSong()).toMatchObject({ bpm: 92 }));
  });
});
