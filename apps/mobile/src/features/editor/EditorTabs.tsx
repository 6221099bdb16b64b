import Blocks from 'lucide-react-native/icons/blocks';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, size } from '../../ui/theme.ts';
import { CaptionedButton } from './CaptionedButton.tsx';
import { useEditor, useSelection } from './useEditor.ts';

const TABS = [
  { tab: 'patterns', Icon: Grid3x3 },
  { tab: 'arranger', Icon: Blocks },
  { tab: 'mixer', Icon: SlidersHorizontal },
] as const;

export function EditorTabs(): ReactNode {
  const { t } = useTranslation('editor');
  const { select } = useEditor();
  const openTab = useSelection(({ tab }) => tab);

  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ tab, Icon }) => {
        const ink = tab === openTab ? 'text' : 'quiet';

        return (
          <CaptionedButton
            key={tab}
            role="tab"
            aria-selected={tab === openTab}
            caption={t(`tabs.${tab}`)}
            color={ink}
            testID={`editor-tab-${tab}`}
            onPress={() => select({ tab })}
          >
            <Icon color={colors[ink]} size={size.icon} />
          </CaptionedButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: size.column, flexDirection: 'row', alignSelf: 'center' },
});
