import { invitationListSchema, invitationSchema } from '@stepjam/core/api/invitations';
import { expect, test } from 'vitest';

import { accept, createInvitationLink } from '../../test/invitations.ts';
import { linkIn, readMail, tokenIn, waitForMail } from '../../test/readMail.ts';
import { inviteFriend, startSong, type TestSong } from '../../test/songs.ts';
import { uniqueEmail } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';
import { createInvitationJobs, MAIL_INVITATION } from './jobs.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const MARKUP = '"><script>x()</script>\r\nBcc: a@example.com';

const server = useTestServer();

function invite({ creator, path }: TestSong, email = uniqueEmail('friend')) {
  return creator.post(`${path}/invitations`, { email });
}

async function inviteAndReadMail(song: TestSong, email = uniqueEmail('friend')) {
  await invite(song, email);
  return waitForMail(server.inboxUrl, email, /invit/);
}

async function listPending({ creator, path }: TestSong) {
  return invitationListSchema.parse((await creator.get(`${path}/invitations`)).json()).invitations;
}

test('pending invitations are listed newest first, links among them', async () => {
  const song = await startSong(server);

  await invite(song, ' Friend@Example.com');
  await createInvitationLink(song.creator, song.id);

  expect(await listPending(song)).toMatchObject([{ email: null }, { email: 'friend@example.com' }]);
});

test('an invitation lasts 14 days', async () => {
  const reply = await invite(await startSong(server));

  const { createdAt, expiresAt } = invitationSchema.parse(reply.json());
  expect(Math.round((Date.parse(expiresAt) - Date.parse(createdAt)) / DAY_MS)).toBe(14);
});

test.each(['friend', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
  '%j is not an address',
  async (email) => {
    const reply = await invite(await startSong(server), email);

    expect(reply.json()).toMatchObject({ code: 'invalid_request' });
  },
);

test('the creator cannot invite themselves', async () => {
  const song = await startSong(server);

  const reply = await invite(song, song.creator.email.toUpperCase());

  expect(reply.json()).toMatchObject({ code: 'cannot_invite_self' });
});

test('a participant cannot be invited', async () => {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);

  const reply = await invite(song, friend.email);

  expect(reply.json()).toMatchObject({ code: 'already_participant' });
});

test('an address cannot have two pending invitations to one song', async () => {
  const song = await startSong(server);
  await invite(song, 'friend@example.com');

  const reply = await invite(song, 'friend@example.com');

  expect(reply.json()).toMatchObject({ code: 'already_invited' });
});

test('mails and links racing past the limit leave exactly 20 pending', async () => {
  const song = await startSong(server);
  const share = () => song.creator.post(`${song.path}/invitation-links`);

  const replies = await Promise.all(
    Array.from({ length: 24 }, (_, index) => (index % 2 ? share() : invite(song))),
  );

  expect(replies.filter(({ body }) => body.includes('too_many_invitations'))).toHaveLength(4);
  expect(await listPending(song)).toHaveLength(20);
});

test('a revoked invitation leaves the list', async () => {
  const song = await startSong(server);
  const { id } = await createInvitationLink(song.creator, song.id);

  await song.creator.delete(`${song.path}/invitations/${id}`);

  expect(await listPending(song)).toEqual([]);
});

test('revoking too late says that the invitation was used', async () => {
  const song = await startSong(server);
  const { id, token } = await createInvitationLink(song.creator, song.id);
  await accept(await server.signUp('friend'), token);

  const reply = await song.creator.delete(`${song.path}/invitations/${id}`);

  expect(reply.json()).toMatchObject({ code: 'invitation_used' });
});

test('the policies alone hide invited addresses from an editor', async () => {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);
  await invite(song);

  const rows = await server.database.asUser(friend.id, (tx) =>
    tx.selectFrom('invitations').selectAll().execute(),
  );

  expect(rows).toEqual([]);
});

test('a mailed token is not stored', async () => {
  const mail = await inviteAndReadMail(await startSong(server));

  const rows = await server.database.asOwner.selectFrom('invitations').selectAll().execute();

  expect(JSON.stringify(rows)).not.toContain(tokenIn(mail));
});

test("mail to an address with no account is in the inviter's language", async () => {
  const song = await startSong(server);
  await song.creator.patch('/me', { language: 'it' });

  const mail = await inviteAndReadMail(song);

  expect(mail.subject).toBe('creator ti invita a «Test»');
});

test("mail to an address with an account is in that account's language", async () => {
  const friend = await server.signUp('friend');
  await friend.patch('/me', { language: 'it' });

  const mail = await inviteAndReadMail(await startSong(server), friend.email);

  expect(mail.subject).toBe('creator ti invita a «Test»');
});

test('line breaks in a title start no header, and no line of the mail', async () => {
  const song = await startSong(server);
  await song.creator.put(`${song.path}/fields`, { title: MARKUP });

  const mail = await inviteAndReadMail(song);

  expect(mail.subject).toMatch(/<\/script> +Bcc: a@example.com/);
  expect(mail.headers).not.toHaveProperty('bcc');
  expect(mail.text).not.toMatch(/^Bcc/m);
});

test('markup in a title and a name stays text in the mail and on its page', async () => {
  const song = await startSong(server);
  await song.creator.put(`${song.path}/fields`, { title: MARKUP });
  await song.creator.patch('/me', { displayName: '<img src=x>' });

  const mail = await inviteAndReadMail(song);
  const page = await server.anonymous.get(linkIn(mail));

  for (const html of [mail.html, page.body]) {
    expect(html).toMatch(/&lt;img.*&lt;script/);
    expect(html).not.toMatch(/<img|<script/);
  }
});

test('someone who has blocked the inviter gets no mail', async () => {
  const song = await startSong(server);
  const stranger = await server.signUp('stranger');
  await stranger.put(`/blocks/${song.creator.id}`);
  const job = createInvitationJobs(server.dependencies).find(
    ({ name }) => name === MAIL_INVITATION,
  );

  const { id } = invitationSchema.parse((await invite(song, stranger.email)).json());
  await job?.run({ invitationId: id });

  const mail = await readMail(server.inboxUrl, stranger.email);
  expect(mail.filter(({ subject }) => subject.includes('invited'))).toEqual([]);
});
