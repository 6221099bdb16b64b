import type { DropReason, EditFailure } from '../../sync/types.ts';

export const sync = {
  reason: {
    invalid_change: 'That change isn’t possible in this song.',
    too_many_changes: 'That change is too big to make in one go.',
    sampler_limit: 'A song can have at most {{maxSamplers}} samplers of each kind.',
    slot_limit: 'The arranger holds at most {{maxSlots}} slots.',
    note_limit: 'A track holds at most {{maxNotes}} notes in one pattern.',
    target_deleted: 'Someone had deleted that part.',
    changed_since: 'Someone has changed that since, so their version stays.',
    denied: 'You can’t edit this song any more.',
    deleted: 'The song no longer exists.',
    storage_full: 'Your phone is full, so that edit wasn’t made. Free some space and try again.',
  } satisfies Record<DropReason | EditFailure, string>,
  dropped_one: 'An edit to “{{title}}” was dropped. {{reason}}',
  dropped_other: '{{count}} edits to “{{title}}” were dropped. {{reason}}',
  overwrote_one: 'An edit of yours replaced newer work in “{{title}}”.',
  overwrote_other: '{{count}} edits of yours replaced newer work in “{{title}}”.',
  untitled: 'Untitled',
  details: 'Details',
};
