import type { Sample } from '@stepjam/core/api/samples';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../account/useAccount.ts';
import { shownSeconds } from '../../../i18n/amounts.ts';
import { useNoteNames } from '../../../i18n/useNoteNames.ts';
import { PlayIcon } from '../../../studio/PlayIcon.tsx';
import { usePlayStatus } from '../../../studio/usePlayer.ts';
import { Text } from '../../../ui/Text.tsx';
import { colors, size, space } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { SampleMenuButton } from './SampleMenuButton.tsx';

interface Props {
  sample: Sample;
  height: number;
  /** The room to leave for the waveform, which is drawn over the row. */
  waveWidth: number;
  selected: boolean;
  onPress: () => void;
}

export function SampleRow({ sample, height, waveWidth, selected, onPress }: Props): ReactNode {
  const { t } = useTranslation('samples');
  const facts = useFacts(sample);
  const status = usePlayStatus(sample.id);

  const ink = selected ? colors.accent : colors.quiet;

  return (
    <View style={[styles.row, { height }, selected && styles.selected]}>
      <Touchable
        aria-label={[sample.name, ...facts].join(', ')}
        aria-selected={selected}
        aria-busy={status === 'loading'}
        accessibilityHint={t(status === 'stopped' ? 'row.play' : 'row.stop')}
        testID="sample-row"
        style={[styles.main, { paddingRight: waveWidth + space.lg }]}
        onPress={onPress}
      >
        <View style={styles.icon}>
          <PlayIcon status={status} color={ink} size={18} />
        </View>
        <View style={styles.texts}>
          <Text numberOfLines={1}>{sample.name}</Text>
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {facts.join(' · ')}
          </Text>
        </View>
      </Touchable>
      {sample.source === 'user' && <SampleMenuButton sample={sample} />}
    </View>
  );
}

function useFacts(sample: Sample): string[] {
  const { t } = useTranslation('samples');
  const { pitchName } = useNoteNames();
  const isMine = sample.ownerId === useAccount().user.id;

  return [
    isMine ? sample.shared && t('row.shared') : sample.ownerName,
    t(`shelves.${sample.category}`),
    sample.basePitch !== null && pitchName(sample.basePitch),
    t('seconds', { seconds: shownSeconds(sample.durationMs) }),
  ].flatMap((fact) => fact || []);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  selected: { backgroundColor: colors.panel },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
  },
  icon: { width: size.touch, alignItems: 'center' },
  texts: { flex: 1 },
});
