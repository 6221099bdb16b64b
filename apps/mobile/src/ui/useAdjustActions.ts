import { useTranslation } from 'react-i18next';
import type { AccessibilityActionInfo } from 'react-native';

/** The actions of an adjustable control. Without labels, VoiceOver would read their English names. */
export function useAdjustActions(name: string): AccessibilityActionInfo[] {
  const { t } = useTranslation();

  return [
    { name: 'increment', label: t('increase', { name }) },
    { name: 'decrement', label: t('decrease', { name }) },
  ];
}
