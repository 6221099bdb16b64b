import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GROOVE_FIELDS, GrooveFields } from '../../../studio/GrooveFields.tsx';
import { useSong } from '../../../studio/useSong.ts';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE } from '../../../ui/theme.ts';
import { CaptionedButton } from '../CaptionedButton.tsx';
import { useEditor } from '../useEditor.ts';

/** Shows BPM and swing. Either opens the sheet that sets both. */
export function GrooveControls(): ReactNode {
  const { t } = useTranslation('editor');
  const { openSong } = useEditor();
  const settings = useSong(openSong, (song) => song.settings);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {GROOVE_FIELDS.map((field) => {
        const valueText = t(`groove.${field}.value`, { value: settings[field] });

        return (
          <CaptionedButton
            key={field}
            aria-valuetext={valueText}
            caption={t(`groove.${field}.name`)}
            testID={`transport-${field}`}
            onPress={() => setIsOpen(true)}
          >
            <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {valueText}
            </Text>
          </CaptionedButton>
        );
      })}

      {isOpen && (
        <Sheet title={t('groove.title')} onClose={() => setIsOpen(false)}>
          <GrooveFields openSong={openSong} />
        </Sheet>
      )}
    </>
  );
}
