import type { SongSettings } from '@stepjam/core/song';

import type { AudioNode } from '../webAudio.ts';

/** What tracks send to. It adds only its own sound to the mix, never the dry one. */
export interface Effect {
  input: AudioNode;
  update(settings: SongSettings): void;
}
