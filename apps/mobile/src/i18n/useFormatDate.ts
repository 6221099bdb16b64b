import { useServices } from '../services/useServices.ts';
import { createFormatDate, type FormatDate } from './formatDate.ts';
import { useLanguage } from './useLanguage.ts';

export function useFormatDate(): FormatDate {
  return createFormatDate(useLanguage(), useServices().languageTags);
}
