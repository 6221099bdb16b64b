import type { OpenSong } from '../sync/types.ts';
import { useSongState } from './useSong.ts';

export function useRole(openSong: OpenSong): { isCreator: boolean; isParticipant: boolean } {
  const role = useSongState(openSong, ({ details }) => details?.role);
  return { isCreator: role === 'creator', isParticipant: role === 'creator' || role === 'editor' };
}
