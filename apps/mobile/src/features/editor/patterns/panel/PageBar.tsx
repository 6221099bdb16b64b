import { patternSteps, STEPS_PER_MEASURE, trackOf, type Sampler } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useSong } from '../../../../studio/useSong.ts';
import { Chip } from '../../../../ui/Chip.tsx';
import { radius, space, trackColor } from '../../../../ui/theme.ts';
import { PlayingMark } from '../../PlayingMark.tsx';
import { spanAround, stepsOf } from '../../stepSpan.ts';
import { useEditor } from '../../useEditor.ts';
import { RevealingScrollView } from '../RevealingScrollView.tsx';
import { COLUMN_COUNT } from '../strokes/grid.ts';
import { useToolbox } from '../toolbox.ts';
import { usePage } from '../usePage.ts';
import { LengthSelector } from './LengthSelector.tsx';

/** The pages of a pattern, with a dot on those where the track has notes, and its length. */
export function PageBar({ pattern, sampler }: { pattern: number; sampler: Sampler }): ReactNode {
  const { t } = useTranslation('patterns');
  const { openSong } = useEditor();
  const stepsPerPage = sampler.kind === 'drum' ? STEPS_PER_MEASURE : COLUMN_COUNT;
  const stepCount = useSong(openSong, (song) => patternSteps(song, pattern));
  const [, setStepInView] = useToolbox('stepInView');
  const openPage = usePage(pattern, stepsPerPage);

  const firstSteps = stepsOf({ firstStep: 0, stepCount }, stepsPerPage);
  const usedPages = useSong(
    openSong,
    (song) => {
      const notes = [...trackOf(song, { pattern, samplerId: sampler.id }).values()];
      return new Set(notes.map(({ step }) => spanAround(step, stepsPerPage).firstStep));
    },
    shallow,
  );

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
              {usedPages.has(firstStep) && (
                <View style={[styles.dot, { backgroundColor: trackColor(sampler) }]} />
              )}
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
  dot: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 5,
    height: 5,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
