import { numberedId } from '@stepjam/core/test/songs';
import { expect, test, vi } from 'vitest';

import { createSecureStore } from '../../test/secureStore.ts';
import { createSession, type SignIn } from './session.ts';

function signInOf(role: string, number: number): SignIn {
  return {
    token: `${role}-token`,
    user: {
      id: numberedId(number),
      email: `${role}@example.com`,
      displayName: role,
      language: 'en',
      hasPassword: true,
      isEmailConfirmed: true,
      createdAt: '2030-01-01T00:00:00.000Z',
    },
  };
}

const CREATOR = signInOf('creator', 1);
const FRIEND = signInOf('friend', 2);

function friendAfterCreator() {
  const session = createSession({ secureStore: createSecureStore(), reportError: vi.fn() });
  session.begin(CREATOR);
  session.begin(FRIEND);

  return session;
}

test('a late refusal of the last token does not sign out the next person', () => {
  const session = friendAfterCreator();

  session.expire(CREATOR.token);

  expect(session.store.getState().signIn).toEqual(FRIEND);
});

test("a late reply about the last person does not become the next person's account", () => {
  const session = friendAfterCreator();

  session.updateUser(CREATOR.user);

  expect(session.store.getState().signIn).toEqual(FRIEND);
});

test('a reply from before a language was chosen does not bring the old one back', () => {
  const session = friendAfterCreator();
  session.chooseLanguage('it');

  session.updateUser(FRIEND.user);

  expect(session.store.getState().signIn?.user.language).toBe('it');
});

test('once the server has the chosen language, another phone can change it', () => {
  const session = friendAfterCreator();
  session.chooseLanguage('it');
  session.updateUser({ ...FRIEND.user, language: 'it' });

  session.updateUser(FRIEND.user);

  expect(session.store.getState().signIn?.user.language).toBe('en');
});

test('a secure store that cannot be read means signed out', () => {
  const secureStore = createSecureStore();
  secureStore.getItem = () => {
    throw new Error('Could not decrypt the value.');
  };

  const session = createSession({ secureStore, reportError: vi.fn() });

  expect(session.store.getState().signIn).toBeNull();
});
