import { patternSteps } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSong } from '../../../../studio/useSong.ts';
import { Chip } from '../../../../ui/Chip.tsx';
import { space } from '../../../../ui/theme.ts';
import { PlayingMark } from '../../PlayingMark.tsx';
import { stepsOf } from '../../stepSpan.ts';
import { useEditor } from '../../useEditor.ts';
import { RevealingScrollView } from '../RevealingScrollView.tsx';
import { useToolbox } from '../toolbox.ts';
import { usePage } from '../usePage.ts';
import { LengthSelector } from './LengthSelector.tsx';

/** The pages of a pattern, and its length. */
export function PageBar({
  pattern,
  stepsPerPage,
}: {
  pattern: number;
  stepsPerPage: number;
}): ReactNode {
  const { t } = useTranslation('patterns');
  const stepCount = useSong(useEditor().openSong, (song) => patternSteps(song, pattern));
  const [, setStepInView] = useToolbox('stepInView');
  const openPage = usePage(pattern, stepsPerPage);

  const firstSteps = stepsOf({ firstStep: 0, stepCount }, stepsPerPage);

  return (
    <View style={styles.bar}>
      <RevealingScrollView
        horizontal
        revealedIndex={firstSteps.indexOf(openPage.firstStep)}
        itemCount={firstSteps.length}
        contentContainerStyle={styles.pages}
      >
        {firstSteps.map((firstStep, index) => {
          const steps = { first: firstStep + 1, last: firstStep + stepsPerPage };

          return (
            <View key={firstStep} style={styles.page}>
              <Chip
                shape="tile"
                label={`${steps.first}–${steps.last}`}
                aria-label={t('page', steps)}
                selected={firstStep === openPage.firstStep}
                testID={`page-${index + 1}`}
                onPress={() => setStepInView(firstStep)}
              />
              {firstSteps.length > 1 && (
                <PlayingMark pattern={pattern} firstStep={firstStep} stepCount={stepsPerPage} />
              )}
            </View>
          );
        })}
      </RevealingScrollView>
      <LengthSelector pattern={pattern} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm, paddingTop: space.xs },
  pages: { flexGrow: 1, gap: space.xs },
  page: { flexGrow: 1 },
});
