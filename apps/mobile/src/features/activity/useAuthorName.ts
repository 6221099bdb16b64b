import type { Person } from '@stepjam/core/api/songs';
import { useTranslation } from 'react-i18next';

export function useAuthorName(): (author: Person | null) => string {
  const { t } = useTranslation();
  return (author) => (author ? author.displayName || t('unnamedUser') : t('deletedUser'));
}
