import { signInReplySchema, type User } from '@stepjam/core/api/auth';
import { Result } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/services.ts';

export const SIGN_IN_KEY = 'sign-in.v1';

const storedSignInSchema = signInReplySchema.pick({ token: true, user: true });

export interface SignIn {
  token: string;
  user: User;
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
  updateUser(user: User): void;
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

  function begin({ token, user }: SignIn): void {
    store.setState({ signIn: { token, user }, expiredEmail: null });
    secureStore.setItemAsync(SIGN_IN_KEY, JSON.stringify({ token, user })).catch(reportError);
  }

  function forget(expiredEmail: string | null): void {
    store.setState({ signIn: null, expiredEmail });
    secureStore.deleteItemAsync(SIGN_IN_KEY).catch(reportError);
  }

  return {
    store,
    begin,
    end: () => forget(null),

    // A reply may arrive after someone else has signed in, so these two check whose it is.
    updateUser(user) {
      const { signIn } = store.getState();
      if (signIn?.user.id === user.id) begin({ token: signIn.token, user });
    },

    expire(token) {
      const { signIn } = store.getState();
      if (signIn?.token === token) forget(signIn.user.email);
    },
  };
}
