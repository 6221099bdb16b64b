import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { accept, bringIn, createInvitationLink } from '../../test/invitations.ts';
import { codeIn, tokenIn, waitForMail } from '../../test/readMail.ts';
import { getSong, startSong } from '../../test/songs.ts';
import { uniqueEmail } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';
import { createInvitationJobs } from './jobs.ts';

const server = useTestServer();

async function shareLink() {
  const song = await startSong(server);
  const link = await createInvitationLink(song.creator, song.id);
  return { song, link, friend: await server.signUp('friend') };
}

async function sendMail() {
  const song = await startSong(server);
  const email = uniqueEmail('friend');
  await song.creator.post(`${song.path}/invitations`, { email });

  const mail = await waitForMail(server.inboxUrl, email, /invited/);
  return { song, mail, friend: await server.signUp('friend') };
}

async function age(invitationId: string, days: number) {
  await sql`
    update invitations set expires_at = expires_at - make_interval(days => ${days})
    where id = ${invitationId}
  `.execute(server.database.asOwner);
}

test('a mailed link shares the song with whichever account follows it', async () => {
  const { song, mail, friend } = await sendMail();

  await accept(friend, tokenIn(mail));

  expect((await friend.get('/songs')).json()).toMatchObject({
    songs: [{ id: song.id, role: 'editor' }],
  });
});

test('the code works when typed in lower case, with letters for digits', async () => {
  const { song, mail, friend } = await sendMail();
  const typed = codeIn(mail).toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l');

  const reply = await accept(friend, typed);

  expect(reply.json()).toEqual({ songId: song.id });
});

test('of two people who accept at the same moment, one gets in', async () => {
  const { link, friend } = await shareLink();
  const stranger = await server.signUp('stranger');

  const replies = await Promise.all([accept(friend, link.token), accept(stranger, link.token)]);

  expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 410]);
});

test('accepting again after a lost reply still leads to the song', async () => {
  const { song, link, friend } = await shareLink();
  await accept(friend, link.token);

  expect((await accept(friend, link.token)).json()).toEqual({ songId: song.id });
});

test('the creator can try their own link without using it up', async () => {
  const { song, link, friend } = await shareLink();

  await accept(song.creator, link.token);

  expect((await accept(friend, link.token)).json()).toEqual({ songId: song.id });
});

test('fetching the page uses nothing up', async () => {
  const { song, link, friend } = await shareLink();

  await fetch(link.url);

  expect((await accept(friend, link.token)).json()).toEqual({ songId: song.id });
});

test('an unknown token is refused', async () => {
  const reply = await accept(await server.signUp('stranger'), 'no such\0token');

  expect(reply.json()).toMatchObject({ code: 'invitation_not_found' });
});

test('a revoked invitation is refused', async () => {
  const { song, link, friend } = await shareLink();

  await song.creator.delete(`${song.path}/invitations/${link.id}`);

  expect((await accept(friend, link.token)).json()).toMatchObject({ code: 'invitation_revoked' });
});

test('an invitation is refused after 14 days', async () => {
  const { link, friend } = await shareLink();

  await age(link.id, 14);

  expect((await accept(friend, link.token)).json()).toMatchObject({ code: 'invitation_expired' });
});

test('an invitation is forgotten a month after it expired', async () => {
  const { link, friend } = await shareLink();
  await age(link.id, 45);

  await createInvitationJobs(server.dependencies)
    .find(({ cron }) => cron)
    ?.run({});

  expect((await accept(friend, link.token)).json()).toMatchObject({ code: 'invitation_not_found' });
});

test('an invitation to a deleted song says so', async () => {
  const { song, link, friend } = await shareLink();

  await song.creator.delete(song.path);

  expect((await accept(friend, link.token)).json()).toMatchObject({ code: 'song_deleted' });
});

test('a link from before a removal does not undo it', async () => {
  const { song, link, friend } = await shareLink();
  await bringIn(song.creator, song.id, friend);

  await song.creator.delete(`${song.path}/participants/${friend.id}`);

  expect((await accept(friend, link.token)).json()).toMatchObject({ code: 'invitation_revoked' });
});

test('a link from before a block does not undo it', async () => {
  const { song, link, friend } = await shareLink();

  await song.creator.put(`/blocks/${friend.id}`);

  expect((await accept(friend, link.token)).json()).toMatchObject({ code: 'invitation_revoked' });
});

test('a link from between two blocks does not undo the second', async () => {
  const { song, friend } = await shareLink();
  await song.creator.put(`/blocks/${friend.id}`);
  const link = await createInvitationLink(song.creator, song.id);

  await song.creator.put(`/blocks/${friend.id}`);

  expect((await accept(friend, link.token)).json()).toMatchObject({ code: 'invitation_revoked' });
});

test('a new invitation lifts a removal', async () => {
  const { song, link, friend } = await shareLink();
  await accept(friend, link.token);
  await song.creator.delete(`${song.path}/participants/${friend.id}`);

  await bringIn(song.creator, song.id, friend);

  expect(await getSong(song, friend)).toMatchObject({ role: 'editor' });
});

test('someone who joined by editing and then accepts stays when the song goes private', async () => {
  const song = await startSong(server, 'public');
  const friend = await server.signUp('friend');
  await friend.put(`${song.path}/fields`, { bpm: 90 });

  await bringIn(song.creator, song.id, friend);
  await song.creator.put(`${song.path}/fields`, { visibility: 'private' });

  expect(await getSong(song, friend)).toMatchObject({ role: 'editor' });
});
