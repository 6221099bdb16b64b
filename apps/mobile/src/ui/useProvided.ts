import { type Context, use } from 'react';

/** Reads a context that has no sensible default. */
export function useProvided<Value>(context: Context<Value | null>, providerName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`This component must be inside <${providerName}>.`);

  return value;
}
