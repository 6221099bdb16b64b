import type { sync as en } from '../en/sync.ts';

export const sync: typeof en = {
  reason: {
    invalid_change: 'Questa modifica non è possibile in questo brano.',
    too_many_changes: 'La modifica è troppo grande per farla in una volta sola.',
    sampler_limit: 'Un brano può avere al massimo {{maxSamplers}} sampler per tipo.',
    slot_limit: 'L’arrangiamento può avere al massimo {{maxSlots}} slot.',
    note_limit: 'Una traccia può avere al massimo {{maxNotes}} note per pattern.',
    target_deleted: 'Qualcuno aveva eliminato quella parte.',
    changed_since: 'Nel frattempo qualcuno ha cambiato quella parte: resta la sua versione.',
    denied: 'Non puoi più modificare questo brano.',
    deleted: 'Il brano non esiste più.',
    storage_full:
      'La memoria del telefono è piena e la modifica non è stata salvata. Libera spazio e riprova.',
  },
  dropped_one: 'Una modifica a «{{title}}» è stata scartata. {{reason}}',
  dropped_other: '{{count}} modifiche a «{{title}}» sono state scartate. {{reason}}',
  overwrote_one: 'Una tua modifica ne ha sovrascritte di più recenti in «{{title}}».',
  overwrote_other: '{{count}} tue modifiche ne hanno sovrascritte di più recenti in «{{title}}».',
  untitled: 'Senza titolo',
  details: 'Dettagli',
};
