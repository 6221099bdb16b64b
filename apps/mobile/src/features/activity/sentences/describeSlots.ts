import { NO_PATTERN } from '@stepjam/core/music';
import { parseMuteField, type AppliedChange } from '@stepjam/core/song';

import { nameTracks, sole, type Description, type Wording } from './wording.ts';

export function describeSlots(wording: Wording, changes: AppliedChange[]): Description {
  const { t } = wording;
  const change = sole(changes);

  return {
    phrase: change ? phraseSlotChange(wording, change) : t('did.rearrange'),
    facts: [t('facts.arranger')],
    place: { tab: 'arranger' },
  };
}

function phraseSlotChange(
  wording: Wording,
  { entityId, op, fields, previous }: AppliedChange,
): string {
  const { t, slots } = wording;

  function nameSlot(pattern: unknown): string {
    if (typeof pattern !== 'number') return t('things.slot');
    return pattern === NO_PATTERN ? t('things.rest') : t('things.pattern', { pattern });
  }

  if (op === 'create') return t('did.addSlot', { slot: nameSlot(fields.pattern) });
  if (op === 'delete') return t('did.removeSlot', { slot: nameSlot(previous.pattern) });
  if ('pattern' in fields) {
    return t('did.replaceSlot', {
      slot: nameSlot(fields.pattern),
      previous: nameSlot(previous.pattern),
    });
  }

  const { position } = fields;
  if (typeof position === 'string') {
    const earlier = [...slots.values()].filter(
      (slot) => slot.id !== entityId && slot.position < position,
    );
    return t('did.moveSlot', {
      slot: nameSlot(slots.get(entityId)?.pattern),
      number: earlier.length + 1,
    });
  }

  const samplerIds = Object.keys(fields).flatMap((name) => parseMuteField(name) ?? []);
  const isMuted = Object.values(fields).includes(true);
  return t(`did.slotMute.${isMuted ? 'on' : 'off'}`, { track: nameTracks(wording, samplerIds) });
}
