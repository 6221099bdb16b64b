import type { Presence } from '@stepjam/core/api/socket';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { usePersonName } from '../../../i18n/usePersonName.ts';
import type { EditorTab } from '../../../navigation/routes.ts';
import { useSongState } from '../../../studio/useSong.ts';
import { Avatar } from '../../../ui/Avatar.tsx';
import { usePrompts } from '../../../ui/prompts/PromptHost.tsx';
import { Text } from '../../../ui/Text.tsx';
import { colors, size } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useEditor } from '../useEditor.ts';

/** The header's buttons and the start of its title come first. */
const RESERVED_WIDTH = 270;

/** Who else has the song open. A tap on a person goes to where they are working. */
export function OnlinePeople(): ReactNode {
  const { t } = useTranslation(['editor', 'music']);
  const nameOf = usePersonName();
  const { openMenu } = usePrompts();
  const { openSong, select } = useEditor();
  const others = useSongState(openSong, (state) => state.others);

  const places = Math.floor((useWindowDimensions().width - RESERVED_WIDTH) / size.touch);
  const shown = others.length <= places ? others : others.slice(0, Math.max(places - 1, 0));

  function whereIs(person: Presence): string {
    const { pattern } = person;
    return pattern === null ? t(`tabs.${tabOf(person)}`) : t('music:pattern', { pattern });
  }

  function goTo(person: Presence): void {
    select({ tab: tabOf(person) });
    if (person.pattern !== null) select({ pattern: person.pattern });
    if (person.samplerId !== null) select({ samplerId: person.samplerId });
  }

  function listEveryone(): void {
    const items = others.map((person) => ({
      label: nameOf(person),
      detail: whereIs(person),
      onPress: () => goTo(person),
    }));
    openMenu({ title: t('people.title'), items });
  }

  return (
    <>
      {shown.map((person) => (
        <Touchable
          key={person.userId}
          aria-label={t('people.goTo', { name: nameOf(person) })}
          aria-valuetext={whereIs(person)}
          testID="online-person"
          onPress={() => goTo(person)}
          style={styles.person}
        >
          <Avatar name={nameOf(person)} size={30} />
        </Touchable>
      ))}
      {others.length > shown.length && (
        <Touchable aria-label={t('people.title')} onPress={listEveryone} style={styles.person}>
          <Users color={colors.text} size={size.smallIcon} />
          <Text variant="label" allowFontScaling={false}>
            {others.length}
          </Text>
        </Touchable>
      )}
    </>
  );
}

function tabOf({ pattern, samplerId }: Presence): EditorTab {
  if (pattern !== null) return 'patterns';
  return samplerId === null ? 'arranger' : 'mixer';
}

const styles = StyleSheet.create({
  person: {
    minWidth: size.touch,
    height: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
