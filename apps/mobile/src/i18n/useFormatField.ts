import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { formatField, type NumericField } from './formatField.ts';

export type FormatField = (field: NumericField, value: number) => string;

export function useFormatField(): FormatField {
  const { t } = useTranslation(['units', 'music']);
  return useCallback((field, value) => formatField(t, field, value), [t]);
}
