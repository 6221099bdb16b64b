import type { Change, ChangeOutcome } from '../change.ts';
import { settingsSchema } from '../schemas.ts';
import type { Draft } from './draft.ts';
import { updateFields } from './fields.ts';

const updateSchema = settingsSchema.partial().strict();

export function applySettingsChange(draft: Draft, change: Change): ChangeOutcome {
  const { id, settings } = draft.song;
  const wanted = updateSchema.safeParse(change.fields).data;
  const isThisSong = change.entityId.toLowerCase() === id;
  if (!wanted || !isThisSong || change.op !== 'update') return 'invalid_change';

  return updateFields(draft, {
    target: { entity: 'song', entityId: id },
    current: settings,
    wanted,
    expect: change.expect,
    write: (changed) => draft.replace({ settings: { ...settings, ...changed } }),
  });
}
