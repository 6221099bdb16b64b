import {
  createNote,
  deleteNote,
  deleteSampler,
  fromContent,
  toContent,
  updateSong,
} from '@stepjam/core/song';
import { screen, waitFor } from '@testing-library/react-native';

import { tap, type } from '../../../test/actions.ts';
import { findCell, openBeat } from '../../../test/editor.ts';
import { createPerson } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { songLink } from '../../../test/server.ts';
import { orThrow } from '../../api/orThrow.ts';
import { listSongs, postEdits } from '../../api/songs.ts';

async function openBeatWithStranger() {
  const beat = await openBeat(({ kickAt, snareAt }) => [
    createNote(kickAt(0)),
    createNote(snareAt(4)),
    createNote(kickAt(8, 2)),
  ]);
  const content = async () => toContent(fromContent(beat.songId, await beat.savedSong()));

  return { ...beat, content, stranger: await createPerson('Stranger') };
}

/** Three taps from the editor. */
async function openVersionBeforeStranger() {
  await tap('Song menu');
  await tap('Versions');
  await tap(/^Before edits by Stranger/);
}

test('a song that a stranger cleared and flooded comes back identical in four taps', async () => {
  const { stranger, songId, content } = await openBeatWithStranger();
  const original = await content();
  await stranger.edit(
    songId,
    original.samplers.map(({ id }) => deleteSampler(id)),
  );
  const edits = Array.from({ length: 600 }, (_, index) => ({
    seq: index + 1,
    changes: [updateSong(songId, { title: `Flood ${index + 1}` })],
  }));
  await orThrow(postEdits(stranger.http, songId, { clientId: 'flood', edits }));
  await screen.findByText('Flood 600');

  await openVersionBeforeStranger();
  await tap('Restore this version');

  expect(await findCell('Step 1', { checked: true })).toBeOnTheScreen();
  expect(await content()).toEqual(original);
});

test('a restore can be taken back from its toast', async () => {
  const { stranger, songId, savedSong } = await openBeatWithStranger();
  await stranger.edit(songId, [updateSong(songId, { bpm: 92 })]);
  await openVersionBeforeStranger();
  await tap('Restore this version');

  await tap('Take back');

  await screen.findByText('Taken back');
  expect(await savedSong()).toMatchObject({ bpm: 92 });
});

test('listening to a version sends no edit', async () => {
  const { stranger, songId, kickId, savedSong } = await openBeatWithStranger();
  await stranger.edit(songId, [deleteSampler(kickId)]);
  const { version } = await savedSong();
  await openVersionBeforeStranger();

  await tap('Play this version');
  await tap('Pattern 2');
  await tap('Stop');

  expect(screen.getByText('Saved', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(await savedSong()).toMatchObject({ version });
});

test('one deleted track comes back alone', async () => {
  const { stranger, songId, kickId, snareId, savedNotes } = await openBeatWithStranger();
  await stranger.edit(songId, [deleteSampler(kickId), deleteSampler(snareId)]);
  await openVersionBeforeStranger();

  await tap('Bring back Dusty Kick');

  await screen.findByText('Dusty Kick is back');
  expect(await savedNotes()).toMatchObject([{ samplerId: kickId }, { samplerId: kickId }]);
});

test('a participant may bring back a pattern, but not restore the whole song', async () => {
  const { stranger, songId, kickAt, snareAt, savedNotes } = await openBeatWithStranger();
  await stranger.edit(songId, [kickAt(0), snareAt(4), kickAt(8, 2)].map(deleteNote));
  screen.unmount();
  launchApp({ signedInAs: stranger, link: songLink(songId) });
  await openVersionBeforeStranger();

  await tap('Bring back Pattern 2');

  await screen.findByText('Pattern 2 is back');
  expect(await savedNotes()).toMatchObject([{ pattern: 2, step: 8 }]);
  expect(screen.queryByText('Restore this version')).toBeNull();
});

test('a version opens as a new song', async () => {
  const { creator, stranger, songId, kickId, content } = await openBeatWithStranger();
  await stranger.edit(songId, [deleteSampler(kickId)]);
  await openVersionBeforeStranger();

  await tap('Open as a new song');

  expect(await screen.findByRole('button', { name: 'Dusty Kick' })).toBeOnTheScreen();
  expect(await orThrow(listSongs(creator.http))).toHaveLength(2);
  expect((await content()).notes).toHaveLength(1);
});

test('a version can be saved by name, and deleted again', async () => {
  await openBeat();
  await tap('Song menu');
  await tap('Versions');

  await tap('Save a version');
  await type('Name', '  First mix ');
  await tap('Save');
  await tap(/^First mix\./);
  await tap('Delete this version');
  await tap('Delete version');

  await screen.findByRole('button', { name: 'Save a version' });
  await waitFor(() => expect(screen.queryByText('First mix')).toBeNull());
});
