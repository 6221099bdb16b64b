import { type Language, LANGUAGES } from '@stepjam/core/api/auth';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { useSession } from '../../account/useSession.ts';
import { ListRow } from '../../ui/ListRow.tsx';
import { usePrompts } from '../../ui/prompts/PromptHost.tsx';

/** Each in its own words, for someone who cannot read the present one. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', it: 'Italiano' };

/** The language belongs to the account, because mail is written in it too. */
export function LanguageRow(): ReactNode {
  const { t } = useTranslation('account');
  const { user } = useAccount();
  const { openMenu } = usePrompts();
  const session = useSession();

  const items = LANGUAGES.map((language) => ({
    label: LANGUAGE_NAMES[language],
    checked: language === user.language,
    onPress: () => session.chooseLanguage(language),
  }));

  return (
    <ListRow
      chevron
      icon={Languages}
      title={t('language')}
      value={LANGUAGE_NAMES[user.language]}
      onPress={() => openMenu({ title: t('language'), items })}
    />
  );
}
