import { expect, test } from 'vitest';

import { findPublicUrl } from './addresses.ts';

const DEFAULTS = { HOST: '0.0.0.0', PORT: '3000' };

const WIFI = {
  address: '192.168.1.20',
  family: 'IPv4',
  internal: false,
  mac: '02:00:00:00:00:20',
} as const;
const DOCKER = { ...WIFI, address: '172.17.0.1' };
const VPN = { ...WIFI, address: '10.8.0.6', mac: '00:00:00:00:00:00' };
const LOOPBACK = { ...VPN, address: '127.0.0.1', internal: true };

test("the server goes by the computer's address on the network, not a VPN's or Docker's", () => {
  expect(findPublicUrl(DEFAULTS, [LOOPBACK, DOCKER, VPN, WIFI])).toBe('http://192.168.1.20:3000');
});

test('with no network it goes by localhost', () => {
  expect(findPublicUrl(DEFAULTS, [LOOPBACK])).toBe('http://localhost:3000');
});

test('a server that listens on one address goes by that one', () => {
  expect(findPublicUrl({ ...DEFAULTS, HOST: '127.0.0.1' }, [WIFI])).toBe('http://127.0.0.1:3000');
});

test('an address that was set is kept, without its trailing slash', () => {
  const environment = { ...DEFAULTS, PUBLIC_URL: 'http://10.0.0.7:3000/' };

  expect(findPublicUrl(environment, [WIFI])).toBe('http://10.0.0.7:3000');
});
