import { type Language, signInReplySchema, type User } from '@stepjam/core/api/auth';
import { Result } from 'neverthrow';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/services.ts';

export const SIGN_IN_KEY = 'sign-in.v1';

const storedSignInSchema = signInReplySchema
  .pick({ token: true, user: true })
  .extend({ isLanguageUnsent: z.boolean().optional() });

export interface SignIn {
  token: string;
  user: User;
  /** The user's language was chosen on this phone, and the server has yet to hear of it. */
  isLanguageUnsent?: boolean;
}

export interface SessionState {
  signIn: SignIn | null;
  /** The address of a sign-in that the server ended. Its unsent edits wait for it to return. */
  expiredEmail: string | null;
}

/** Who is signed in on this phone. */
export interface Session {
  readonly store: StoreApi<SessionState>;
  begin(signIn: SignIn): void;
  /** Takes the account as the server has it. */
  updateUser(user: User): void;
  /** Holds at once, offline too. */
  chooseLanguage(language: Language): void;
  /** The server has refused this token. */
  expire(token: string): void;
  end(): void;
}

export function createSession({
  secureStore,
  reportError,
}: Pick<Services, 'secureStore' | 'reportError'>): Session {
  // A phone restored from a backup cannot decrypt what the old one stored.
  const readSignIn = Result.fromThrowable(() => {
    const text = secureStore.getItem(SIGN_IN_KEY);
    return text === null ? null : storedSignInSchema.parse(JSON.parse(text));
  });

  const store = createStore<SessionState>(() => ({
    signIn: readSignIn().unwrapOr(null),
    expiredEmail: null,
  }));

  function keep(signIn: SignIn): void {
    store.setState({ signIn, expiredEmail: null });
    secureStore.setItemAsync(SIGN_IN_KEY, JSON.stringify(signIn)).catch(reportError);
  }

  function forget(expiredEmail: string | null): void {
    store.setState({ signIn: null, expiredEmail });
    secureStore.deleteItemAsync(SIGN_IN_KEY).catch(reportError);
  }

  return {
    store,
    begin: ({ token, user }) => keep({ token, user }),
    end: () => forget(null),

    chooseLanguage(language) {
      const { signIn } = store.getState();
      if (signIn) keep({ ...signIn, user: { ...signIn.user, language }, isLanguageUnsent: true });
    },

    // A reply may arrive after someone else has signed in, so these two check whose it is.
    updateUser(user) {
      const { signIn } = store.getState();
      if (signIn?.user.id !== user.id) return;

      const { language } = signIn.isLanguageUnsent ? signIn.user : user;
      keep({
        ...signIn,
        user: { ...user, language },
        isLanguageUnsent: language !== user.language,
      });
    },

    expire(token) {
      const { signIn } = store.getState();
      if (signIn?.token === token) forget(signIn.user.email);
    },
  };
}
