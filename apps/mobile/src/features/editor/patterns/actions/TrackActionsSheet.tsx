import { orderedNotes, STEPS_PER_MEASURE, type Change, type TrackPlace } from '@stepjam/core/song';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../ui/Button.tsx';
import { Sheet } from '../../../../ui/Sheet.tsx';
import { space } from '../../../../ui/theme.ts';
import { useEditor } from '../../useEditor.ts';
import { RowSteps } from '../overview/RowSteps.tsx';
import type { PatternTrack } from '../patternTrack.ts';
import { useHomePitch } from '../useHomePitch.ts';
import { usePage } from '../usePage.ts';
import { usePatternTrack } from '../usePatternTrack.ts';
import { ActionRow } from './ActionRow.tsx';
import { ClipboardRows } from './ClipboardRows.tsx';
import { clearTrack, fillRow, shiftTrack, transposeTrack } from './trackActions.ts';

const FILL_STEPS = [1, 2, 4];
const SHIFTS = [
  { name: 'earlier', direction: -1, icon: ArrowLeft },
  { name: 'later', direction: 1, icon: ArrowRight },
] as const;
const TRANSPOSITIONS = [
  { name: 'up', direction: 1 },
  { name: 'down', direction: -1 },
] as const;
const INTERVALS = {
  drum: ['semitone', 'octave'],
  instrument: ['scaleStep', 'semitone', 'octave'],
} as const;

interface Props extends TrackPlace {
  name: string;
  onClose: () => void;
}

/** It shows the measure and stays open, because these actions come in runs: fill, then shift. */
export function TrackActionsSheet({ name, onClose, ...place }: Props): ReactNode {
  const track = usePatternTrack(place);

  return (
    <Sheet title={name} onClose={onClose}>
      {track && <TrackActions track={track} onCopied={onClose} />}
    </Sheet>
  );
}

function TrackActions({
  track,
  onCopied,
}: {
  track: PatternTrack;
  onCopied: () => void;
}): ReactNode {
  const { t } = useTranslation(['patterns', 'music']);
  const { openSong } = useEditor();
  const measure = usePage(track.pattern, STEPS_PER_MEASURE);
  const homePitch = useHomePitch(track.sampler);
  const mainPitch = orderedNotes(track.notes)[0]?.pitch ?? homePitch;

  function making(changes: Change[]): { disabled: boolean; onPress: () => void } {
    return { disabled: changes.length === 0, onPress: () => openSong.edit(changes) };
  }

  return (
    <View style={styles.rows}>
      <View aria-hidden style={styles.measure}>
        <RowSteps pattern={track.pattern} samplerId={track.samplerId} measure={measure} />
      </View>

      <ActionRow
        title={t('actions.fill')}
        choices={FILL_STEPS.map((count) => ({
          label: t('music:steps', { count }),
          ...making(fillRow(track, mainPitch, count)),
        }))}
      />
      <ActionRow
        title={t('actions.shift')}
        choices={SHIFTS.map(({ name, direction, icon }) => ({
          label: t(`actions.${name}`),
          icon,
          ...making(shiftTrack(track, direction)),
        }))}
      />
      <ClipboardRows track={track} measure={measure} rhythmPitch={mainPitch} onCopied={onCopied} />
      {TRANSPOSITIONS.map(({ name, direction }) => (
        <ActionRow
          key={name}
          title={t(`actions.${name}`)}
          choices={INTERVALS[track.sampler.kind].map((interval) => ({
            label: t(`actions.${interval}`),
            ...making(transposeTrack(track, interval, direction)),
          }))}
        />
      ))}

      <Button
        compact
        variant="danger"
        icon={Eraser}
        label={t('actions.clear')}
        {...making(clearTrack(track))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  measure: { flexDirection: 'row', alignItems: 'center', height: 22, marginBottom: space.sm },
});
