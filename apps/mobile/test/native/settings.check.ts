import { expect, test } from 'vitest';

import { createExpo, RELEASE } from './expo.ts';

const expo = createExpo();

test.each([
  ['APP_IDENTIFIER', undefined, 'is missing'],
  ['APP_IDENTIFIER', 'org.example.my-beats', 'must be like com.example.stepjam'],
  ['EXPO_PUBLIC_SERVER_URL', undefined, 'must be an https URL'],
  ['EXPO_PUBLIC_SERVER_URL', 'http://beats.example.org', 'must be an https URL'],
])('a release is refused when %s is %s', async (name, value, reason) => {
  const building = expo.prebuild('ios', { ...RELEASE, [name]: value });

  await expect(building).rejects.toThrow(`${name}: ${reason}`);
});
