import type { RestoreRequest } from '@stepjam/core/api/history';
import {
  orderedSamplers,
  PATTERN_NUMBERS,
  patternLength,
  patternsWithNotes,
  trackKey,
  type Sampler,
  type Song,
} from '@stepjam/core/song';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRole } from '../../../studio/useRole.ts';
import { useSongState } from '../../../studio/useSong.ts';
import { useTrackName } from '../../../studio/useTrackName.ts';
import { changedParts } from '../../../sync/changedParts.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { Button } from '../../../ui/Button.tsx';
import { Dot } from '../../../ui/Dot.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { SectionTitle } from '../../../ui/SectionTitle.tsx';
import { space, trackColor } from '../../../ui/theme.ts';
import { joinFacts } from '../joinFacts.ts';
import type { Rewrite } from '../useRewrite.ts';
import { notesInPattern, notesOfSampler } from './noteCounts.ts';

interface Props {
  openSong: OpenSong;
  versionId: string;
  /** The song as it was in that version. */
  song: Song;
  rewrite: Rewrite;
}

interface Part {
  target: Omit<RestoreRequest, 'versionId'>;
  name: string;
  color?: string;
  facts: (string | false)[];
  hasChanged: boolean;
}

/** A version's patterns and tracks. Each that differs from today's can be brought back alone. */
export function VersionParts({ openSong, versionId, song, rewrite }: Props): ReactNode {
  const { t } = useTranslation(['activity', 'music']);
  const { isParticipant } = useRole(openSong);
  const today = useSongState(openSong, ({ savedSong }) => savedSong);
  const changed = useMemo(() => changedParts(song, today), [song, today]);

  const samplers = orderedSamplers(song);
  const patterns = patternsWithNotes(song);
  const sampleIds = samplers.flatMap(({ sampleId }) => sampleId ?? []);
  const trackName = useTrackName(openSong, sampleIds);

  function patternPart(pattern: number): Part {
    return {
      target: { pattern },
      name: t('music:pattern', { pattern }),
      facts: [
        t('music:measures', { count: patternLength(song, pattern) }),
        t('versions.notes', { count: notesInPattern(song, pattern) }),
      ],
      hasChanged: changed.patterns.has(pattern),
    };
  }

  function trackPart(sampler: Sampler): Part {
    const samplerId = sampler.id;
    const hasOtherNotes = PATTERN_NUMBERS.some((pattern) =>
      changed.tracks.has(trackKey({ pattern, samplerId })),
    );

    return {
      target: { samplerId },
      name: trackName(sampler),
      color: trackColor(sampler),
      facts: [
        t('versions.notes', { count: notesOfSampler(song, samplerId) }),
        !today.samplers.has(samplerId) && t('version.deletedSince'),
      ],
      hasChanged: hasOtherNotes || changed.samplerIds.has(samplerId),
    };
  }

  function renderPart({ target, name, color, facts, hasChanged }: Part): ReactNode {
    const bringBack = (): void =>
      void rewrite.restore({ versionId, ...target }, t('version.broughtBack', { part: name }));

    return (
      <ListRow
        key={target.samplerId ?? target.pattern}
        leading={color !== undefined && <Dot color={color} />}
        title={name}
        subtitle={joinFacts([...facts, !hasChanged && t('version.sameAsNow')])}
        actions={
          isParticipant &&
          hasChanged && (
            <Button
              compact
              label={t('version.bringBack')}
              aria-label={t('version.bringBackPart', { part: name })}
              disabled={rewrite.isBusy}
              onPress={bringBack}
              style={styles.bringBack}
            />
          )
        }
      />
    );
  }

  return (
    <>
      {patterns.length > 0 && <SectionTitle>{t('version.patterns')}</SectionTitle>}
      {patterns.map(patternPart).map(renderPart)}
      {samplers.length > 0 && <SectionTitle>{t('version.tracks')}</SectionTitle>}
      {samplers.map(trackPart).map(renderPart)}
    </>
  );
}

const styles = StyleSheet.create({
  bringBack: { marginRight: space.md },
});
