import { expect, test } from 'vitest';

import { readSettings } from './settings.ts';

const REQUIRED = {
  DATABASE_URL: 'postgres://stepjam:secret@db.example.com/stepjam',
  HOST: '0.0.0.0',
  PORT: '3000',
  PUBLIC_URL: 'https://stepjam.example.com',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Stepjam <stepjam@example.com>',
  MEDIA_DIR: '/var/lib/stepjam',
};

test.each(Object.keys(REQUIRED))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...REQUIRED, [name]: '' })).toThrow(name);
});

test.each([
  ['DATABASE_URL', 'mysql://db.example.com'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'stepjam.example.com'],
  ['PUBLIC_URL', 'http://stepjam.example.com'],
  ['PUBLIC_URL', 'https://example.com/stepjam'],
  ['SMTP_URL', 'mail.example.com:25'],
  ['RATE_LIMIT_MULTIPLIER', '0'],
  ['S3_BUCKET', 'beside-a-media-folder'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(name);
});

test('a public URL with capitals, a stray space and a trailing slash is tidied', () => {
  const settings = readSettings({ ...REQUIRED, PUBLIC_URL: 'https://Stepjam.example.com/ ' });

  expect(settings.publicUrl).toBe('https://stepjam.example.com');
});

test('behind https, proxies on private networks are trusted', () => {
  expect(readSettings(REQUIRED).trustedProxies).toEqual(['loopback', 'uniquelocal']);
});

test('on plain http, no proxy is trusted', () => {
  const settings = readSettings({ ...REQUIRED, PUBLIC_URL: 'http://localhost:3000' });

  expect(settings.trustedProxies).toEqual([]);
});

test('half of a pair of S3 keys is refused', () => {
  const bucket = { MEDIA_DIR: '', S3_BUCKET: 'media', S3_ACCESS_KEY_ID: 'id' };

  expect(() => readSettings({ ...REQUIRED, ...bucket })).toThrow('S3_SECRET_ACCESS_KEY');
});

test('no metrics port is opened unless one is given', () => {
  expect(readSettings(REQUIRED).metrics).toBeNull();
});

test('a relative media folder starts from where npm was run', () => {
  const { storage } = readSettings({ ...REQUIRED, MEDIA_DIR: 'media', INIT_CWD: '/srv/stepjam' });

  expect(storage).toEqual({ kind: 'disk', directory: '/srv/stepjam/media' });
});
