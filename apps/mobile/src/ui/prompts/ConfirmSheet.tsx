import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button.tsx';
import { Sheet } from '../Sheet.tsx';
import { Text } from '../Text.tsx';
import { space } from '../theme.ts';
import { useAnswer } from './useAnswer.ts';

export interface Question {
  title: string;
  message?: string;
  /** Names the action: "Delete song", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  question,
  onClose,
}: {
  question: Question;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { answer, sheetProps } = useAnswer(onClose);

  return (
    <Sheet title={question.title} {...sheetProps}>
      {question.message !== undefined && <Text color="quiet">{question.message}</Text>}
      <View style={styles.buttons}>
        <Button
          variant={question.destructive ? 'danger' : 'primary'}
          label={question.confirmLabel}
          testID="prompt-confirm"
          onPress={() => answer(question.onConfirm)}
        />
        <Button
          label={question.cancelLabel ?? t('cancel')}
          testID="prompt-cancel"
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm, paddingTop: space.sm },
});
