import { startPhone, type PhoneOptions } from './phone.ts';
import { converged, createBeat, signUp } from './server.ts';
import { until } from './waiting.ts';

/** A's song, open and connected on A's phone and on B's. `options` are for B's phone. */
export async function startJam(serverUrl: string, options?: PhoneOptions) {
  const [accountA, accountB] = await Promise.all([signUp(serverUrl, 'a'), signUp(serverUrl, 'b')]);
  const songId = await createBeat(accountA);

  const [phoneA, phoneB] = [startPhone(accountA), startPhone(accountB, options)];
  const [a, b] = await Promise.all([phoneA.open(songId), phoneB.open(songId)]);
  await Promise.all([a, b].map((song) => until(song, ({ others }) => others.length === 1)));

  return {
    songId,
    accountA,
    accountB,
    phoneA,
    phoneB,
    a,
    b,
    settled: () => converged(accountA, a, b),
  };
}
