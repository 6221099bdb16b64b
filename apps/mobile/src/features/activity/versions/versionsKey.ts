import type { QueryKey } from '@tanstack/react-query';

export function versionsKey(songId: string): QueryKey {
  return ['versions', songId];
}
