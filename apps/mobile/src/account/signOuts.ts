import { Result } from 'neverthrow';
import { z } from 'zod';

import { logOut } from '../api/auth.ts';
import { createHttp } from '../api/http.ts';
import type { SecureStore, Services } from '../services/services.ts';

const UNSENT_KEY = 'sign-outs.v1';

/** Ends a token on the server: now or, from an offline phone, as soon as that can be done. */
export function sendSignOut(services: Services, token: string): void {
  const { secureStore, reportError } = services;

  storeUnsent(secureStore, [...readUnsent(secureStore), token]).catch(reportError);
  endToken(services, token).catch(reportError);
}

/** Sends the sign-outs that the server has not heard of, until the returned function is called. */
export function resendSignOuts(services: Services): () => void {
  const { secureStore, appSignals, reportError } = services;

  function resend(): void {
    for (const token of readUnsent(secureStore)) endToken(services, token).catch(reportError);
  }

  resend();
  return appSignals.subscribe(resend);
}

async function endToken({ fetch, serverUrl, secureStore }: Services, token: string): Promise<void> {
  const reply = await logOut(createHttp({ fetch, serverUrl, token }));
  if (reply.isErr() && reply.error.isTemporary) return;

  const others = readUnsent(secureStore).filter((unsent) => unsent !== token);
  await storeUnsent(secureStore, others);
}

function readUnsent(secureStore: SecureStore): string[] {
  // A phone restored from a backup cannot decrypt what the old one stored.
  const read = Result.fromThrowable(() =>
    z.array(z.string()).parse(JSON.parse(secureStore.getItem(UNSENT_KEY) ?? '[]')),
  );

  return read().unwrapOr([]);
}

function storeUnsent(secureStore: SecureStore, tokens: string[]): Promise<void> {
  return secureStore.setItemAsync(UNSENT_KEY, JSON.stringify(tokens));
}
