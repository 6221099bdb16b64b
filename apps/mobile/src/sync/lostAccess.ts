import type { ApiFailure } from '../api/failure.ts';
import type { LostAccess } from './types.ts';

export function lostAccessOf({ code }: ApiFailure): LostAccess | undefined {
  if (code === 'forbidden') return 'denied';
  if (code === 'song_deleted') return 'deleted';
  return undefined;
}
