import type { mixer as en } from '../en/mixer.ts';

export const mixer: typeof en = {
  stripHint: 'Mostra pan e mandate',
  silent: 'Non si sente',
  muted: { letter: 'M', label: 'Silenzia {{track}}' },
  solo: { letter: 'S', label: 'Metti in solo {{track}}' },
  master: 'Master',
  effects: {
    title: 'Effetti',
    hint: 'Un delay e un riverbero per tutto il brano. Alza le mandate di una traccia per sentirli.',
  },
  empty: {
    title: 'Ancora niente da mixare',
    message: 'Ogni sampler che aggiungi ha qui il suo canale.',
    action: 'Vai ai pattern',
  },
};
