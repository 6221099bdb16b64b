import type { player as en } from '../en/player.ts';

export const player: typeof en = {
  failed: 'Riproduzione non riuscita. Forse sei offline o hai una chiamata in corso.',
};
