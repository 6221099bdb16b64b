import { NO_PATTERN } from '@stepjam/core/music';
import { PATTERN_NUMBERS, type Slot, updateSlot } from '@stepjam/core/song';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../../ui/Button.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { space } from '../../../ui/theme.ts';
import { ControlGroup } from '../controls/ControlGroup.tsx';
import { useEditor } from '../useEditor.ts';
import { SlotMutes } from './SlotMutes.tsx';
import { type SlotAction, useSlotActions } from './useSlotActions.ts';

const CHOICES = [...PATTERN_NUMBERS, NO_PATTERN];

interface Props {
  slot: Slot;
  slots: readonly Slot[];
  onClose: () => void;
}

export function SlotSheet({ slot, slots, onClose }: Props): ReactNode {
  const { t } = useTranslation(['arranger', 'music']);
  const { openSong } = useEditor();
  const index = slots.indexOf(slot);
  const actions = useSlotActions(slot, index);
  const isEmpty = slot.pattern === NO_PATTERN;

  function buttonFor(action: SlotAction): ButtonProps {
    return {
      compact: true,
      label: t(`actions.${action}`),
      onPress: actions[action],
      style: styles.button,
    };
  }

  function remove(): void {
    onClose();
    actions.remove();
  }

  return (
    <Sheet
      title={t('slot', { number: index + 1 })}
      subtitle={isEmpty ? t('silence') : undefined}
      testID="slot-sheet"
      onClose={onClose}
    >
      <ControlGroup title={t('pattern')}>
        <View style={styles.wrap}>
          {CHOICES.map((pattern) => (
            <Chip
              key={pattern}
              shape="tile"
              label={pattern === NO_PATTERN ? t('emptySlot') : String(pattern)}
              aria-label={pattern === NO_PATTERN ? t('emptySlot') : t('music:pattern', { pattern })}
              selected={pattern === slot.pattern}
              onPress={() => openSong.edit([updateSlot(slot.id, { pattern })])}
              style={pattern === NO_PATTERN ? styles.emptyChoice : styles.choice}
            />
          ))}
        </View>
      </ControlGroup>

      <View style={styles.wrap}>
        <Button {...buttonFor('moveEarlier')} icon={ArrowLeft} disabled={index === 0} />
        <Button
          {...buttonFor('moveLater')}
          icon={ArrowRight}
          disabled={index === slots.length - 1}
        />
        <Button {...buttonFor('duplicate')} icon={Copy} />
        <Button {...buttonFor('remove')} icon={Trash} variant="danger" onPress={remove} />
      </View>

      {!isEmpty && <SlotMutes slot={slot} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  choice: { flexBasis: '18%', flexGrow: 1 },
  emptyChoice: { flexBasis: '37%', flexGrow: 2 },
  button: { flexBasis: '45%', flexGrow: 1 },
});
