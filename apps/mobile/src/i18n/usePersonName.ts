import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** What to call someone, who may have chosen no name yet or, as null, have deleted their account. */
export function usePersonName(): (person: { displayName: string } | null) => string {
  const { t } = useTranslation();

  return useCallback(
    (person) => (person ? person.displayName || t('unnamedUser') : t('deletedUser')),
    [t],
  );
}
