import { expect, test } from 'vitest';

import { networkOf } from './networkOf.ts';

test('addresses in one IPv6 /64 are one caller', () => {
  expect(networkOf('2001:db8:1:2::1')).toBe(networkOf('2001:db8:1:2:aaaa::9'));
});

test('neighbouring IPv6 networks are different callers', () => {
  expect(networkOf('2001:db8:1:2::1')).not.toBe(networkOf('2001:db8:1:3::1'));
});

test('an IPv4 address is the same caller on a dual-stack socket', () => {
  expect(networkOf('::ffff:198.51.100.1')).toBe('198.51.100.1');
});

test('a link-local address may name its interface', () => {
  expect(networkOf('fe80::1%eth0')).toBe('fe80::');
});
