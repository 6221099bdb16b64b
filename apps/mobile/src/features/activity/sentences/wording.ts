import type { AppliedChange, Sampler, Song } from '@stepjam/core/song';
import type { TFunction } from 'i18next';

import { isNumericField } from '../../../i18n/formatField.ts';
import type { NoteNames } from '../../../i18n/noteNames.ts';
import type { FormatField } from '../../../i18n/useFormatField.ts';
import type { Routes } from '../../../navigation/routes.ts';

export type Translate = TFunction<['activity', 'music']>;

/** What it takes to put an edit into words. */
export interface Wording extends Pick<Song, 'samplers' | 'slots'> {
  /** The song as the edit left it, where that is known. */
  songAfter?: Song;
  t: Translate;
  formatField: FormatField;
  scaleName: NoteNames['scaleName'];
  trackName: (sampler: Pick<Sampler, 'kind' | 'sampleId'>) => string;
}

export interface Description {
  /** Follows the name of whoever did it: "added 4 notes to Upright Bass". */
  phrase: string;
  /** Where it happened, and what it replaced. */
  facts: string[];
  /** Where the editor shows it. */
  place: Omit<Routes['SongEditor'], 'songId'>;
}

interface Setting {
  field: string;
  value: string;
  /** Empty if there was no value before. */
  was: string[];
}

export function distinct<Value>(values: readonly Value[]): Value[] {
  return [...new Set(values)];
}

/** The one value that they all are, if there is such a one. */
export function sole<Value>(values: readonly Value[]): Value | undefined {
  return distinct(values).length === 1 ? values[0] : undefined;
}

/** "2, 3 and 5" */
export function listOf(t: Translate, items: readonly (string | number)[]): string {
  if (items.length < 2) return items.join('');
  return t('and', { most: items.slice(0, -1).join(', '), last: items.at(-1) });
}

/** "Closed Hat", or "3 tracks". */
export function nameTracks(
  { t, samplers, trackName }: Wording,
  samplerIds: readonly string[],
): string {
  const samplerId = sole(samplerIds);
  if (samplerId === undefined) return t('things.tracks', { total: distinct(samplerIds).length });

  const sampler = samplers.get(samplerId);
  return sampler ? trackName(sampler) : t('things.deletedTrack');
}

/** The words for an update that sets one number and nothing else. */
export function describeSetting(
  { t, formatField }: Wording,
  { fields, previous }: AppliedChange,
): Setting | undefined {
  const name = sole(Object.keys(fields));
  if (name === undefined || !isNumericField(name)) return undefined;

  const [value, before] = [fields[name], previous[name]];
  if (typeof value !== 'number') return undefined;

  return {
    field: t(`fields.${name}`),
    value: formatField(name, value),
    was: typeof before === 'number' ? [t('facts.was', { value: formatField(name, before) })] : [],
  };
}
