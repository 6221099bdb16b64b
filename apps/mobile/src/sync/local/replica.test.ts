import type { LoggedEdit } from '@stepjam/core/api/sync';
import { createNote, noteAt, trackOf, updateSong, type Change } from '@stepjam/core/song';
import { bassAt, edit, kickAt, SONG_ID, songWith } from '@stepjam/core/test/songs';
import { expect, it } from 'vitest';

import { createKeyValueStore } from '../../../test/keyValueStore.ts';
import { createFolder } from '../folder.ts';
import { openOutbox } from './outbox.ts';
import { createReplica } from './replica.ts';

function setUp() {
  const outbox = openOutbox(createFolder(createKeyValueStore(), 'outbox'), () => 'mine');
  const replica = createReplica(SONG_ID, outbox);
  replica.reset({ song: songWith(createNote(bassAt(0, 48))), version: 0, lastSeq: 0 });

  function tap(change: Change) {
    const { song, applied } = edit(replica.shown(), change);
    replica.show(outbox.add({ changes: [change], predicted: applied })._unsafeUnwrap(), song);
  }

  function logged(clientId: string, seq: number, change: Change): LoggedEdit {
    const { song, version } = replica.confirmed();
    const { applied } = edit(song, change);
    return {
      version: version + 1,
      userId: '',
      ts: '',
      clientId,
      seq,
      kind: 'edit',
      changes: applied,
    };
  }

  return { outbox, replica, tap, logged };
}

it('shows my pending value over one that arrives from someone else', () => {
  const { replica, tap, logged } = setUp();
  tap(updateSong(SONG_ID, { bpm: 90 }));

  replica.advance([logged('theirs', 1, updateSong(SONG_ID, { bpm: 140, swing: 30 }))], 0);

  expect(replica.shown().settings).toMatchObject({ bpm: 90, swing: 30 });
});

it('keeps the very same song when an edit of mine is confirmed as shown', () => {
  const { replica, tap, logged } = setUp();
  tap(createNote(kickAt(0)));
  tap(createNote(kickAt(4)));
  const shown = replica.shown();

  replica.advance([logged('mine', 1, createNote(kickAt(0)))], 0);

  expect(replica.shown()).toBe(shown);
});

it('keeps the very same tracks where an incoming edit changes nothing', () => {
  const { replica, logged } = setUp();
  const bass = trackOf(replica.shown(), bassAt(0, 48));

  replica.advance([logged('theirs', 1, createNote(kickAt(0)))], 0);

  expect(trackOf(replica.shown(), bassAt(0, 48))).toBe(bass);
});

it('rolls an edit back by replaying without it', () => {
  const { outbox, replica, tap } = setUp();
  tap(createNote(kickAt(0)));
  tap(createNote(kickAt(4)));

  outbox.removeThrough(1);
  replica.replay();

  expect(noteAt(replica.shown(), kickAt(0))).toBeUndefined();
  expect(noteAt(replica.shown(), kickAt(4))).toBeDefined();
});

it('notices a logged edit that does not fit its song', () => {
  const { replica, logged } = setUp();
  const addKick = logged('theirs', 1, createNote(kickAt(0)));
  replica.advance([addKick], 0);

  expect(replica.advance([{ ...addKick, version: 2 }], 0).isErr()).toBe(true);
});
