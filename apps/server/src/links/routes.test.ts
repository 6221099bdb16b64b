import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createInvitationLink } from '../../test/invitations.ts';
import { startSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer({
  IOS_APP_ID: 'TEAM.com.example.stepjam',
  ANDROID_PACKAGE: 'com.example.stepjam',
  ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD',
});

async function readPage(url: string, languages = 'en') {
  return (await server.anonymous.request({ url, headers: { 'accept-language': languages } })).body;
}

test.each(['sign-in/abc', 'invite/ABC', 'song/cut-short'])(
  'the page of /%s opens the same place in the app',
  async (path) => {
    expect(await readPage(`/${path}`)).toContain(`href="stepjam://${path}"`);
  },
);

test('a page is in the first of our languages that the browser lists', async () => {
  expect(await readPage('/sign-in/abc', 'de-IT, it-CH;q=0.9, en;q=0.8')).toContain(
    'Apri in Stepjam',
  );
});

test('a page passes its token on to no cache and no other site', async () => {
  const { headers } = await server.anonymous.get('/sign-in/abc');

  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
});

test("a public song's page gives its title to chat previews", async () => {
  const song = await startSong(server, 'public');

  expect(await readPage(`/song/${song.id}`)).toContain('property="og:title" content="Test"');
});

test("a private song's page is the same as an unknown song's", async () => {
  const song = await startSong(server, 'private');
  const unknownId = randomUUID();

  const page = await readPage(`/song/${song.id}`);

  expect(page.replace(song.id, unknownId)).toBe(await readPage(`/song/${unknownId}`));
});

test("an invitation's page says who invites to what", async () => {
  const song = await startSong(server);
  const { url } = await createInvitationLink(song.creator, song.id);

  expect(await readPage(url)).toContain('creator invited you to “Test”');
});

test("a revoked invitation's page no longer names the song", async () => {
  const song = await startSong(server);
  const { id, url } = await createInvitationLink(song.creator, song.id);

  await song.creator.delete(`${song.path}/invitations/${id}`);

  expect(await readPage(url)).not.toContain('Test');
});

test('the iOS association file claims the three kinds of link', async () => {
  const reply = await server.anonymous.get('/.well-known/apple-app-site-association');

  const components = [{ '/': '/sign-in/*' }, { '/': '/invite/*' }, { '/': '/song/*' }];
  expect(reply.json()).toEqual({
    applinks: { details: [{ appIDs: ['TEAM.com.example.stepjam'], components }] },
  });
});

test('the Android association file names the package and its certificates', async () => {
  const reply = await server.anonymous.get('/.well-known/assetlinks.json');

  expect(reply.json()).toMatchObject([
    {
      target: { package_name: 'com.example.stepjam', sha256_cert_fingerprints: ['AA:BB', 'CC:DD'] },
    },
  ]);
});
