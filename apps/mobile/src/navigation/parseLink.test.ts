import { SONG_ID } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { parseLink } from './parseLink.ts';

const SERVER_URL = 'https://stepjam.example';

test.each([
  `${SERVER_URL}/song/${SONG_ID}`,
  `${SERVER_URL}/song/${SONG_ID}/?utm_source=chat#top`,
  `stepjam://song/${SONG_ID}`,
  `stepjam:///song/${SONG_ID}`,
])('%s leads to the song', (url) => {
  expect(parseLink(url, SERVER_URL)).toEqual({ name: 'SongEditor', params: { songId: SONG_ID } });
});

test.each([
  ['sign-in', 'RedeemLink'],
  ['invite', 'AcceptInvitation'],
])('a link to /%s keeps its token as it is', (kind, name) => {
  expect(parseLink(`${SERVER_URL}/${kind}/aB-_9`, SERVER_URL)).toEqual({
    name,
    params: { token: 'aB-_9' },
  });
});

test.each([
  `${SERVER_URL}.elsewhere.example/song/${SONG_ID}`,
  `${SERVER_URL}/song/cut-short`,
  `${SERVER_URL}/song/../me`,
  `${SERVER_URL}/invite/`,
  'stepjam://expo-development-client/?url=somewhere',
  '',
])('"%s" leads nowhere', (url) => {
  expect(parseLink(url, SERVER_URL)).toBeNull();
});
