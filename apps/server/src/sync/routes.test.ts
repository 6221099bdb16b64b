import { MAX_EDITS_BEHIND, MAX_EDITS_BODY_BYTES, type Edit } from '@stepjam/core/api/sync';
import { createNote, deleteNote, deleteSampler, updateSong, type Change } from '@stepjam/core/song';
import { BASS, bassAt, kickAt } from '@stepjam/core/test/songs';
import { describe, expect, test } from 'vitest';

import {
  getSteps,
  inviteFriend,
  sendEdit,
  sendEdits,
  startSong,
  type TestSong,
} from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

const edit = (seq: number, ...changes: Change[]) => ({ seq, changes });
const undo = (seq: number, undoes: number) => ({ seq, changes: [], undoes });
const TOO_LOUD = createNote(kickAt(9), { velocity: 999 });

async function fromPhone(song: TestSong, edits: Edit[], user = song.creator) {
  return (await user.post(`${song.path}/edits`, { clientId: 'phone', edits })).json();
}

async function editsSince(song: TestSong, version: number, user = song.creator) {
  return (await user.get(`${song.path}/edits?since=${version}&clientId=phone`)).json();
}

describe('sending edits', () => {
  test('each edit is one version', async () => {
    const song = await startSong(server);
    const stroke = edit(1, createNote(kickAt(0)), createNote(kickAt(1)));

    const reply = await fromPhone(song, [stroke, edit(5, createNote(kickAt(2)))]);

    expect(reply).toEqual({ version: 3, refused: [] });
  });

  test('a repeated edit is not applied again', async () => {
    const song = await startSong(server);
    await fromPhone(song, [edit(1, createNote(kickAt(0)))]);
    await sendEdit(song.creator, song, deleteNote(kickAt(0)));

    await fromPhone(song, [edit(1, createNote(kickAt(0))), edit(2, createNote(kickAt(4)))]);

    expect(await getSteps(song)).toEqual([4]);
  });

  test('two people who use the same client id count their edits apart', async () => {
    const song = await startSong(server);
    await fromPhone(song, [edit(1, createNote(kickAt(0)))]);

    await fromPhone(song, [edit(1, createNote(kickAt(4)))], await inviteFriend(server, song));

    expect(await getSteps(song)).toEqual([0, 4]);
  });

  test('an edit that breaks a rule is refused whole, and the next one lands', async () => {
    const song = await startSong(server);

    const reply = await fromPhone(song, [
      edit(1, createNote(kickAt(0)), TOO_LOUD),
      edit(2, createNote(kickAt(4))),
    ]);

    expect(reply.refused).toEqual([{ seq: 1, code: 'invalid_change' }]);
    expect(await getSteps(song)).toEqual([4]);
  });

  test('a change whose target is gone is skipped, and the rest of its edit lands', async () => {
    const song = await startSong(server);
    await sendEdit(song.creator, song, deleteSampler(BASS));

    const reply = await fromPhone(song, [
      edit(1, createNote(bassAt(0, 40)), createNote(kickAt(4))),
    ]);

    expect(reply.refused).toEqual([{ seq: 1, code: 'target_deleted' }]);
    expect(await getSteps(song)).toEqual([4]);
  });

  test('a repeated request gets its refusals again', async () => {
    const song = await startSong(server);
    const first = await fromPhone(song, [edit(1, TOO_LOUD)]);

    expect(await fromPhone(song, [edit(1, TOO_LOUD)])).toEqual(first);
  });

  test('a later request does not repeat earlier refusals', async () => {
    const song = await startSong(server);
    await fromPhone(song, [edit(1, TOO_LOUD)]);

    expect((await fromPhone(song, [edit(2, createNote(kickAt(0)))])).refused).toEqual([]);
  });

  test('edits out of order are refused rather than dropped', async () => {
    const song = await startSong(server);

    expect((await fromPhone(song, [edit(2), edit(1)])).code).toBe('invalid_request');
  });

  test('a request past the size limit is refused', async () => {
    const song = await startSong(server);
    const huge = updateSong(song.id, { title: 'x'.repeat(MAX_EDITS_BODY_BYTES) });

    expect((await fromPhone(song, [edit(1, huge)])).code).toBe('too_large');
  });
});

describe('undo', () => {
  test('takes back an edit from an earlier request', async () => {
    const song = await startSong(server);
    await fromPhone(song, [edit(1, createNote(kickAt(0))), edit(2, createNote(kickAt(4)))]);

    await fromPhone(song, [undo(3, 1)]);

    expect(await getSteps(song)).toEqual([4]);
  });

  test('can itself be undone, all within one request', async () => {
    const song = await startSong(server);

    const reply = await fromPhone(song, [edit(1, createNote(kickAt(0))), undo(2, 1), undo(3, 2)]);

    expect([reply.version, await getSteps(song)]).toEqual([4, [0]]);
  });

  test('leaves a note that a friend has erased and drawn again, and says so', async () => {
    const song = await startSong(server);
    await fromPhone(song, [edit(1, createNote(kickAt(0)), createNote(kickAt(4)))]);
    await sendEdits(await inviteFriend(server, song), song, [
      deleteNote(kickAt(0)),
      createNote(kickAt(0)),
    ]);

    const { refused } = await fromPhone(song, [undo(2, 1)]);

    expect([refused, await getSteps(song)]).toEqual([[{ seq: 2, code: 'changed_since' }], [0]]);
  });

  test("of my duplicate leaves a friend's note", async () => {
    const song = await startSong(server);
    await sendEdit(await inviteFriend(server, song), song, createNote(kickAt(0)));
    await fromPhone(song, [edit(1, createNote(kickAt(0)))]);

    await fromPhone(song, [undo(2, 1)]);

    expect(await getSteps(song)).toEqual([0]);
  });
});

describe('catching up', () => {
  test('gives the missed edits in order, with the values they replaced', async () => {
    const song = await startSong(server);
    await sendEdits(
      song.creator,
      song,
      [90, 95].map((bpm) => updateSong(song.id, { bpm })),
    );

    expect((await editsSince(song, 1)).edits).toMatchObject([
      { version: 2, changes: [{ fields: { bpm: 90 }, previous: { bpm: 120 } }] },
      { version: 3, changes: [{ fields: { bpm: 95 }, previous: { bpm: 90 } }] },
    ]);
  });

  test('tells a phone whose reply was lost how far it got and what was refused', async () => {
    const song = await startSong(server);

    await fromPhone(song, [edit(1, TOO_LOUD)]);

    expect(await editsSince(song, 1)).toMatchObject({
      lastSeq: 1,
      refused: [{ seq: 1 }],
      edits: [],
    });
  });

  test('sends a phone that is too far behind to load the whole song', async () => {
    const song = await startSong(server);
    const edits = Array.from({ length: MAX_EDITS_BEHIND }, (_, index) =>
      updateSong(song.id, { swing: 1 + (index % 2) }),
    );

    await sendEdits(song.creator, song, edits);

    expect((await editsSince(song, 1)).edits).toHaveLength(MAX_EDITS_BEHIND);
    expect((await editsSince(song, 0)).edits).toBeNull();
  });

  test("does not show a stranger the edits of a song's private time", async () => {
    const song = await startSong(server);

    await song.creator.put(`${song.path}/fields`, { visibility: 'public' });

    expect((await editsSince(song, 0, await server.signUp('stranger'))).edits).toBeNull();
  });
});
