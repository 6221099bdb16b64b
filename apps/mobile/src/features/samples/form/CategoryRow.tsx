import { SAMPLE_CATEGORIES, type SampleCategory } from '@stepjam/core/api/samples';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../ui/ListRow.tsx';
import { usePrompts } from '../../../ui/prompts/PromptHost.tsx';

interface Props {
  value: SampleCategory;
  onChange: (category: SampleCategory) => void;
}

export function CategoryRow({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('samples');
  const { openMenu } = usePrompts();

  function choose(): void {
    openMenu({
      title: t('form.category'),
      items: SAMPLE_CATEGORIES.map((category) => ({
        label: t(`shelves.${category}`),
        checked: category === value,
        onPress: () => onChange(category),
      })),
    });
  }

  return (
    <ListRow
      chevron
      aria-label={[t('form.category'), t(`shelves.${value}`)].join(', ')}
      title={t('form.category')}
      value={t(`shelves.${value}`)}
      onPress={choose}
    />
  );
}
