import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../account/useAccount.ts';
import { usePersonName } from '../../../i18n/usePersonName.ts';
import { reasonText } from '../../../studio/noticeText.ts';
import type { Conflict } from '../../../sync/types.ts';
import { Button } from '../../../ui/Button.tsx';
import { Text } from '../../../ui/Text.tsx';
import { space } from '../../../ui/theme.ts';
import { joinFacts } from '../joinFacts.ts';
import { describeEdit } from '../sentences/describeEdit.ts';
import type { Wording } from '../sentences/wording.ts';
import type { Rewrite } from '../useRewrite.ts';
import { NewsCard } from './NewsCard.tsx';

const MAX_SHOWN = 10;

interface Props {
  conflicts: readonly Conflict[];
  wording: Wording;
  rewrite: Rewrite;
  onDismiss: (conflicts: readonly Conflict[]) => void;
}

/** The detail behind the toast: which of my edits were dropped, and which replaced newer work. */
export function Conflicts({ conflicts, wording, rewrite, onDismiss }: Props): ReactNode {
  const { t } = useTranslation('activity');
  const { t: tSync } = useTranslation('sync');
  const myName = usePersonName()(useAccount().user);

  // Overwrites come first, since something can still be done about them.
  const shown = (['overwrote', 'dropped'] as const)
    .flatMap((kind) => conflicts.filter((conflict) => conflict.kind === kind))
    .slice(0, MAX_SHOWN);
  const hiddenCount = conflicts.length - shown.length;

  async function putBack(conflict: Conflict & { kind: 'overwrote' }): Promise<void> {
    const isReverted = await rewrite.revert({ version: conflict.version });
    if (isReverted) onDismiss([conflict]);
  }

  return (
    <NewsCard title={t('conflicts.title')} onDismiss={() => onDismiss(conflicts)}>
      {shown.map((conflict) => {
        const { kind, seq, changes } = conflict;
        const { phrase, facts } = describeEdit(wording, {
          kind: 'edit',
          changes,
          changeCount: changes.length,
        });

        return (
          <View key={`${kind} ${seq}`}>
            <Text>
              <Text variant="strong">{myName}</Text> {phrase}
            </Text>
            {facts.length > 0 && (
              <Text variant="detail" color="quiet">
                {joinFacts(facts)}
              </Text>
            )}
            <Text variant="detail" color="warning">
              {kind === 'dropped'
                ? t('conflicts.dropped', { reason: reasonText(tSync, conflict.reason) })
                : t('conflicts.overwrote')}
            </Text>
            {kind === 'overwrote' && (
              <Button
                compact
                label={t('conflicts.putBack')}
                disabled={rewrite.isBusy}
                onPress={() => void putBack(conflict)}
                style={styles.putBack}
              />
            )}
          </View>
        );
      })}
      {hiddenCount > 0 && (
        <Text variant="detail" color="quiet">
          {t('conflicts.more', { total: hiddenCount })}
        </Text>
      )}
    </NewsCard>
  );
}

const styles = StyleSheet.create({
  putBack: { alignSelf: 'flex-start', marginTop: space.sm },
});
