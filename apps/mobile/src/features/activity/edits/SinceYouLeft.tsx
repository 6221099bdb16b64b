import type { ActivityEntry } from '@stepjam/core/api/history';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../account/useAccount.ts';
import { usePersonName } from '../../../i18n/usePersonName.ts';
import type { Absence, OpenSong } from '../../../sync/types.ts';
import { Button } from '../../../ui/Button.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { Text } from '../../../ui/Text.tsx';
import { space } from '../../../ui/theme.ts';
import { describeAbsence } from '../sentences/describeAbsence.ts';
import { NewsCard } from './NewsCard.tsx';
import { useBeforeAndNow, type Side } from './useBeforeAndNow.ts';

const SIDES: Side[] = ['before', 'now'];

interface Props {
  openSong: OpenSong;
  absence: Absence;
  entries: readonly ActivityEntry[];
}

export function SinceYouLeft({ openSong, absence, entries }: Props): ReactNode {
  const { t } = useTranslation(['activity', 'music']);
  const { user } = useAccount();
  const authorName = usePersonName();
  const { heardSide, heardPattern, hear, loop } = useBeforeAndNow(openSong, absence);
  const patterns = [...absence.changed.patterns];

  return (
    <NewsCard title={t('sinceLeft.title')} onDismiss={openSong.dismissAbsence}>
      <Text variant="detail" color="quiet">
        {describeAbsence({ t, authorName, myId: user.id }, absence, entries)}
      </Text>

      <View style={styles.row}>
        {SIDES.map((side) => (
          <Button
            key={side}
            compact
            label={t(`sinceLeft.${side}`)}
            icon={side === heardSide ? Square : Play}
            variant={side === heardSide ? 'primary' : 'secondary'}
            aria-selected={side === heardSide}
            onPress={() => hear(side)}
            style={styles.side}
          />
        ))}
      </View>

      {heardSide && patterns.length > 0 && (
        <View style={[styles.row, styles.patterns]}>
          {patterns.map((pattern) => (
            <Chip
              key={pattern}
              label={t('music:pattern', { pattern })}
              selected={pattern === heardPattern}
              onPress={() => loop(pattern)}
            />
          ))}
        </View>
      )}
    </NewsCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1 },
  patterns: { flexWrap: 'wrap' },
});
