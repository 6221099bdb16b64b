import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField.tsx';

export function EmailField(
  props: Omit<ComponentProps<typeof TextField>, 'label' | 'invalidText'>,
): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('email.label')}
      invalidText={t('email.invalid')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
