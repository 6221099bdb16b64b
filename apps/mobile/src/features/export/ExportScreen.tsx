import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../navigation/routes.ts';
import { useOpenSong } from '../../studio/useOpenSong.ts';
import { Button } from '../../ui/Button.tsx';
import { Footer } from '../../ui/Footer.tsx';
import { Header } from '../../ui/Header.tsx';
import { useLeavePrompt } from '../../ui/prompts/useLeavePrompt.ts';
import { Screen } from '../../ui/Screen.tsx';
import { space } from '../../ui/theme.ts';
import { EarlierExports } from './list/EarlierExports.tsx';
import { NewExport } from './list/NewExport.tsx';
import { useEntries } from './list/useEntries.ts';
import { MixNotices } from './MixNotices.tsx';
import { NextStep } from './next-step/NextStep.tsx';
import { SongCard } from './SongCard.tsx';
import { useExport } from './useExport.ts';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation('export');
  const openSong = useOpenSong(route.params.songId);
  const { state, send } = useExport(openSong);
  const { entries, query } = useEntries(openSong.id);

  const { file, exportId, fraction } = state.context;
  const isWorking = state.matches('working');
  const current = entries.find(({ key }) => key === file?.fileName);
  const earlier = entries.filter((entry) => entry !== current && entry.key !== exportId);

  useLeavePrompt(isWorking, {
    title: t('leave.title'),
    confirmLabel: t('leave.confirm'),
    cancelLabel: t('leave.cancel'),
  });

  return (
    <Screen testID="export">
      <Header title={t('title')} />
      {/* Keyed, so that a new file scrolls back into view. */}
      <EarlierExports
        key={current?.key}
        openSong={openSong}
        entries={earlier}
        query={query}
        onUpload={isWorking ? undefined : (local) => send({ type: 'UPLOAD', file: local })}
      >
        <View style={styles.cards}>
          <SongCard openSong={openSong} renderedFraction={isWorking && !file ? fraction : 1}>
            {current && (
              <NewExport
                openSong={openSong}
                entry={current}
                isUploading={isWorking}
                onDeleted={() => send({ type: 'DISMISS' })}
              />
            )}
          </SongCard>
          <MixNotices openSong={openSong} />
          {current && !isWorking && (
            <Button
              variant="plain"
              compact
              icon={RotateCw}
              label={t('again')}
              onPress={() => send({ type: 'START' })}
            />
          )}
        </View>
      </EarlierExports>
      <Footer>
        <NextStep openSong={openSong} state={state} send={send} entry={current} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
