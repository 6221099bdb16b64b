import type { Language } from '@stepjam/core/api/auth';
import { useTranslation } from 'react-i18next';

import { chooseLanguage } from './createI18n.ts';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return chooseLanguage(i18n.languages);
}
