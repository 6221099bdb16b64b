import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StepSpan } from '../../stepSpan.ts';
import { useEditor } from '../../useEditor.ts';
import { notesStartingIn, wholePattern, type PatternTrack } from '../patternTrack.ts';
import { useToolbox } from '../toolbox.ts';
import { ActionRow } from './ActionRow.tsx';
import { copySpan, pasteClip } from './clipboard.ts';

interface Props {
  track: PatternTrack;
  measure: StepSpan;
  /** The row that takes a clip from the other kind of sampler. */
  rhythmPitch: number;
  onCopied: () => void;
}

export function ClipboardRows({ track, measure, rhythmPitch, onCopied }: Props): ReactNode {
  const { t } = useTranslation('patterns');
  const { openSong } = useEditor();
  const [clip, setClip] = useToolbox('clip');

  const measureNumber = measure.firstStep / measure.stepCount + 1;
  const parts = [
    { label: t('actions.measure', { measure: measureNumber }), span: measure },
    { label: t('actions.track'), span: wholePattern(track) },
  ];

  function copy(span: StepSpan): void {
    setClip(copySpan(track, span));
    onCopied();
  }

  return (
    <>
      <ActionRow
        title={t('actions.copy')}
        choices={parts.map(({ label, span }) => ({
          label,
          disabled: notesStartingIn(track, span).length === 0,
          onPress: () => copy(span),
        }))}
      />
      <ActionRow
        title={t('actions.paste')}
        choices={parts.map(({ label, span }) => ({
          label,
          disabled: !clip,
          onPress: () => clip && openSong.edit(pasteClip(track, span, clip, rhythmPitch)),
        }))}
      />
    </>
  );
}
