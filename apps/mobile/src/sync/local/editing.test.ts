import { createNote, noteAt } from '@stepjam/core/song';
import { kickAt, SONG_ID, songWith } from '@stepjam/core/test/songs';
import { expect, it, vi } from 'vitest';

import { createKeyValueStore } from '../../../test/keyValueStore.ts';
import { createFolder } from '../folder.ts';
import { createEditing } from './editing.ts';
import { createLocalSong } from './localSong.ts';
import { openOutbox } from './outbox.ts';

const EARLIER_SONG = songWith(createNote(kickAt(8)));

function hearEarlierSong() {
  const outbox = openOutbox(createFolder(createKeyValueStore(), 'outbox'), () => 'mine');
  const local = createLocalSong(SONG_ID, outbox);
  local.replica.reset({ song: songWith(), version: 0, lastSeq: 0 });
  local.publish({ status: 'ready' });

  const editing = createEditing(local, vi.fn());
  editing.hearInstead(EARLIER_SONG);
  return { ...editing, heard: () => local.store.getState().song };
}

it('goes on sounding an earlier song when a grid beneath it drops its draft', () => {
  const { draft, heard } = hearEarlierSong();

  draft(null);

  expect(heard()).toBe(EARLIER_SONG);
});

it('returns to the present song with an edit', () => {
  const { edit, heard } = hearEarlierSong();

  edit([createNote(kickAt(0))]);

  expect(noteAt(heard(), kickAt(0))).toBeDefined();
});
