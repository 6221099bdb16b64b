import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSongState } from '../../../studio/useSong.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { colors, size, space } from '../../../ui/theme.ts';
import { useEditor } from '../useEditor.ts';
import { GrooveControls } from './GrooveControls.tsx';
import { PlayControls } from './PlayControls.tsx';

export function Transport(): ReactNode {
  const { t } = useTranslation('editor');
  const { openSong } = useEditor();
  const canUndo = useSongState(openSong, (state) => state.canUndo);
  const canRedo = useSongState(openSong, (state) => state.canRedo);

  return (
    <View style={styles.bar}>
      <View style={styles.controls}>
        <IconButton
          icon={Undo2}
          label={t('transport.undo')}
          disabled={!canUndo}
          testID="undo"
          onPress={openSong.undo}
        />
        <IconButton
          icon={Redo2}
          label={t('transport.redo')}
          disabled={!canRedo}
          testID="redo"
          onPress={openSong.redo}
        />
        <PlayControls />
        <GrooveControls />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.line },
  controls: {
    width: '100%',
    maxWidth: size.column,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingTop: 6,
    paddingBottom: 2,
  },
});
