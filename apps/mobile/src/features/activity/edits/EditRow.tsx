import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePersonName } from '../../../i18n/usePersonName.ts';
import { backToEditor } from '../../../navigation/actions.ts';
import { Avatar } from '../../../ui/Avatar.tsx';
import { Dot } from '../../../ui/Dot.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import type { MenuItem } from '../../../ui/prompts/MenuSheet.tsx';
import { usePrompts } from '../../../ui/prompts/PromptHost.tsx';
import { Text } from '../../../ui/Text.tsx';
import { trackColor } from '../../../ui/theme.ts';
import { joinFacts } from '../joinFacts.ts';
import type { DescribedEntry } from '../sentences/describeActivity.ts';
import type { Rewrite } from '../useRewrite.ts';

interface Props {
  songId: string;
  entry: DescribedEntry;
  timeAgo: string;
  /** Left out for someone who may not revert. */
  revert?: Rewrite['revert'];
}

export function EditRow({ songId, entry, timeAgo, revert }: Props): ReactNode {
  const { version, user, phrase, facts, place, sampler } = entry;
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const { openMenu } = usePrompts();
  const name = usePersonName()(user);
  const sentence = `${name} ${phrase}`;
  const subtitle = joinFacts([...facts, timeAgo]);

  function offerRevert(): void {
    const items: MenuItem[] = [
      { icon: Undo2, label: t('revert.edit'), onPress: () => void revert?.({ version }) },
    ];
    if (user) {
      items.push({
        icon: UserX,
        label: t('revert.person', { name }),
        detail: t('revert.personDetail'),
        destructive: true,
        onPress: () => void revert?.({ userId: user.id }),
      });
    }

    openMenu({ title: sentence, subtitle, items });
  }

  return (
    <ListRow
      aria-label={`${sentence}. ${subtitle}`}
      accessibilityHint={t('showInEditor')}
      testID="activity-edit"
      leading={<Avatar name={name} />}
      title={
        <>
          <Text variant="strong">{name}</Text> {phrase}
        </>
      }
      subtitle={
        <View style={styles.facts}>
          {sampler && <Dot color={trackColor(sampler)} />}
          <Text variant="detail" color="quiet" style={styles.factsText}>
            {subtitle}
          </Text>
        </View>
      }
      actions={
        revert && (
          <IconButton
            icon={Ellipsis}
            color="quiet"
            label={t('revert.options', { sentence })}
            onPress={offerRevert}
          />
        )
      }
      onPress={() => navigation.dispatch(backToEditor({ songId, ...place }))}
    />
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  factsText: { flexShrink: 1 },
});
