import { argon2id, hash, verify } from 'argon2';

/** OWASP's recommendation for Argon2id: 19 MiB, two passes, one lane. */
const COST = { type: argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

/** For secrets that could be guessed from a fast hash: passwords and typed codes. */
export function slowHash(secret: string): Promise<string> {
  return hash(normalise(secret), COST);
}

export function matchesSlowHash(secret: string, storedHash: string): Promise<boolean> {
  return verify(storedHash, normalise(secret));
}

/** Keyboards differ in whether they write "è" as one character or two. */
function normalise(secret: string): string {
  return secret.normalize('NFKC');
}
