import type { ActivityEntry } from '@stepjam/core/api/history';
import type { AppliedChange } from '@stepjam/core/song';

import { describeNotes } from './describeNotes.ts';
import { describePattern } from './describePattern.ts';
import { describeSamplers } from './describeSamplers.ts';
import { describeSlots } from './describeSlots.ts';
import { describeSetting, type Description, type Wording } from './wording.ts';

type Edit = Pick<ActivityEntry, 'kind' | 'changes' | 'changeCount'>;

/** Says what an edit did, as a musician would. */
export function describeEdit(wording: Wording, edit: Edit): Description {
  const { t } = wording;
  const description = describeChanges(wording, edit);

  switch (edit.kind) {
    case 'edit':
      return description;
    case 'undo':
      return { ...description, facts: [...description.facts, t('facts.undo')] };
    case 'revert':
    case 'restore':
      return { phrase: t(`did.${edit.kind}`), facts: [], place: {} };
  }
}

/** A gesture is named after its weightiest part: deleting a track also deletes its notes. */
function describeChanges(wording: Wording, { changes, changeCount }: Edit): Description {
  const to = (entity: AppliedChange['entity']): AppliedChange[] =>
    changes.filter((change) => change.entity === entity);
  const [samplers, notes, slots, [settings]] = [to('sampler'), to('note'), to('slot'), to('song')];
  const resize = to('pattern').find(({ op }) => op === 'update');

  if (samplers.length > 0) return describeSamplers(wording, samplers);
  if (notes.length > 0) {
    const omittedCount = changeCount - changes.length;
    return (
      describePattern(wording, notes, omittedCount) ?? describeNotes(wording, notes, omittedCount)
    );
  }
  if (slots.length > 0) return describeSlots(wording, slots);
  if (resize) return describeResize(wording, resize);
  if (settings) return describeSongSettings(wording, settings);
  return { phrase: wording.t('did.edit'), facts: [], place: {} };
}

function describeResize(wording: Wording, change: AppliedChange): Description {
  const pattern = Number(change.entityId);
  const setting = describeSetting(wording, change);

  return {
    phrase: wording.t('did.setLength', { pattern, length: setting?.value }),
    facts: setting?.was ?? [],
    place: { tab: 'patterns', pattern },
  };
}

function describeSongSettings(wording: Wording, change: AppliedChange): Description {
  const { t } = wording;
  const { fields, previous } = change;

  if ('title' in fields) {
    const was = t('facts.wasCalled', { title: previous.title });
    return { phrase: t('did.rename', { title: fields.title }), facts: [was], place: {} };
  }

  const place: Description['place'] = 'bpm' in fields || 'swing' in fields ? {} : { tab: 'mixer' };
  const setting = describeSetting(wording, change);
  if (!setting) return { phrase: t('did.changeSong'), facts: [], place };

  const { field, value, was } = setting;
  return { phrase: t('did.setSong', { field, value }), facts: was, place };
}
