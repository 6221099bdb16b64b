import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Routes } from '../../navigation/routes.ts';
import { usePlayer, useStopOnLeave } from '../../studio/usePlayer.ts';
import { usePlayhead } from '../../studio/usePlayhead.ts';
import { usePreloadSamples } from '../../studio/useSamples.ts';
import type { OpenSong } from '../../sync/types.ts';
import { ArrangerTab } from './arranger/ArrangerTab.tsx';
import { createEditor } from './createEditor.ts';
import { EditorTabs } from './EditorTabs.tsx';
import { EditorHeader } from './header/EditorHeader.tsx';
import { EditorNotice } from './header/EditorNotice.tsx';
import { MixerTab } from './mixer/MixerTab.tsx';
import { PatternsTab } from './patterns/PatternsTab.tsx';
import { ToolboxProvider } from './patterns/ToolboxProvider.tsx';
import { PlaceReporter } from './PlaceReporter.tsx';
import { Transport } from './transport/Transport.tsx';
import { EditorContext } from './useEditor.ts';
import { PlayheadContext } from './usePlayedStep.ts';

interface Props {
  openSong: OpenSong;
  /** Each new one, such as from a tap in Activity, is a place to jump to. */
  destination: Routes['SongEditor'];
}

export function SongEditor({ openSong, destination }: Props): ReactNode {
  const player = usePlayer();
  const playhead = usePlayhead(openSong.id);
  const editor = useMemo(() => createEditor(openSong, player), [openSong, player]);
  const tab = useStore(editor.selection, (selection) => selection.tab);

  usePreloadSamples(openSong);
  useStopOnLeave(openSong.id);

  useEffect(() => {
    if (destination.tab) editor.select({ tab: destination.tab });
    if (destination.pattern) editor.select({ pattern: destination.pattern });
    if (destination.samplerId) editor.select({ samplerId: destination.samplerId });
  }, [editor, destination]);

  return (
    <EditorContext value={editor}>
      <PlayheadContext value={playhead}>
        <PlaceReporter />
        <EditorHeader />
        <EditorNotice />
        <View testID="song-editor" style={styles.tab}>
          <ToolboxProvider>
            {tab === 'patterns' && <PatternsTab />}
            {tab === 'arranger' && <ArrangerTab />}
            {tab === 'mixer' && <MixerTab />}
          </ToolboxProvider>
        </View>
        <Transport />
        <EditorTabs />
      </PlayheadContext>
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
});
