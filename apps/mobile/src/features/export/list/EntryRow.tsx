import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../account/useAccount.ts';
import { shownMegabytes } from '../../../i18n/amounts.ts';
import { clockTime } from '../../../i18n/clockTime.ts';
import { useFormatDate } from '../../../i18n/useFormatDate.ts';
import { usePersonName } from '../../../i18n/usePersonName.ts';
import { usePlayerState } from '../../../studio/usePlayer.ts';
import { Text } from '../../../ui/Text.tsx';
import { type ColorName, space } from '../../../ui/theme.ts';
import type { Entry } from './entries.ts';
import { EntryMenuButton, type EntryProps } from './EntryMenuButton.tsx';
import { PlayButton } from './PlayButton.tsx';

const STATUS_COLORS: Record<Entry['status'], ColorName> = {
  published: 'accent',
  unpublished: 'quiet',
  onPhone: 'warning',
  unfinished: 'quiet',
  failed: 'danger',
};

export function EntryRow(props: EntryProps): ReactNode {
  const { t } = useTranslation('export');
  const { user } = useAccount();
  const nameOf = usePersonName();
  const { key, status, createdAt, durationMs, sizeBytes, remote } = props.entry;
  const elapsedSeconds = usePlayerState((player) =>
    player.playable?.id === key ? player.elapsedSeconds : null,
  );

  const date = useFormatDate()(createdAt, 'moment');
  const length = clockTime(durationMs / 1000);
  const time = elapsedSeconds === null ? length : `${clockTime(elapsedSeconds)} / ${length}`;
  const megabytes = shownMegabytes(sizeBytes);
  const maker =
    remote && remote.userId !== user.id ? [nameOf({ displayName: remote.userName })] : [];
  const facts = [time, t('entry.size', { megabytes }), ...maker].join(' · ');

  return (
    <View style={styles.row}>
      <PlayButton entry={props.entry} date={date} />
      <View accessible style={styles.texts}>
        <Text>{date}</Text>
        <View style={styles.details}>
          {durationMs > 0 && (
            <Text variant="detail" color="quiet">
              {facts}
            </Text>
          )}
          {!props.isUploading && (
            <Text variant="detail" color={STATUS_COLORS[status]}>
              {t(`statuses.${status}`)}
            </Text>
          )}
        </View>
      </View>
      <EntryMenuButton {...props} date={date} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 10,
  },
  texts: { flex: 1, paddingLeft: space.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
