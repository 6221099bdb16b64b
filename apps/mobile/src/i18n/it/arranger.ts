import type { arranger as en } from '../en/arranger.ts';

export const arranger: typeof en = {
  used: '{{used}} slot su {{max}}',
  hint: 'Tocca per aggiungere. Tieni premuto per spostare.',
  addHint: 'Lo aggiunge in fondo al brano',
  addSlot: 'Aggiungi uno slot',
  editSlot: 'Apri lo slot {{number}}',
  slot: 'Slot {{number}}',
  slotHint: 'La riproduzione parte dallo slot selezionato',
  emptySlot: 'Vuoto',
  silence: 'Una battuta di pausa',
  mutedTracks_one: '{{count}} traccia silenziata',
  mutedTracks_other: '{{count}} tracce silenziate',
  pattern: 'Pattern',
  tracks: 'Tracce che suonano qui',
  actions: {
    moveEarlier: 'Anticipa',
    moveLater: 'Posticipa',
    duplicate: 'Duplica',
    remove: 'Rimuovi',
  },
  empty: {
    title: 'Costruisci il brano',
    message: 'Tocca i pattern qui sotto nell’ordine in cui devono suonare.',
  },
};
