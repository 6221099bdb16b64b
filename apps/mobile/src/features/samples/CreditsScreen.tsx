import type { Credit } from '@stepjam/core/api/library';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '../../account/useAccount.ts';
import { listCredits } from '../../api/library.ts';
import { orThrow } from '../../api/orThrow.ts';
import { Card } from '../../ui/Card.tsx';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollBody } from '../../ui/ScrollBody.tsx';
import { LoadingOrError } from '../../ui/states/LoadingOrError.tsx';
import { Text } from '../../ui/Text.tsx';

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation('samples');
  const { http } = useAccount();
  const query = useQuery({ queryKey: ['credits'], queryFn: () => orThrow(listCredits(http)) });
  const { data: credits, error, refetch } = query;
  const retry = (): void => void refetch();

  return (
    <Screen>
      <Header title={t('credits.title')} />

      {!credits && <LoadingOrError error={error} onRetry={retry} />}
      {credits && (
        <ScrollBody>
          <Text color="quiet">{t('credits.intro')}</Text>
          {credits.map((credit) => (
            <CreditCard key={credit.origin} credit={credit} />
          ))}
        </ScrollBody>
      )}
    </Screen>
  );
}

function CreditCard({ credit }: { credit: Credit }): ReactNode {
  const { t } = useTranslation('samples');
  const { origin, name, licence, notice, soundCount } = credit;

  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <Text variant="detail" color="quiet">
          {t('credits.sounds', { count: soundCount })}
          {licence !== null && ` · ${t('credits.licence', { licence })}`}
        </Text>
      </View>
      <Text variant="detail">{t(`credits.origins.${origin}`)}</Text>
      {notice !== null && (
        <Text selectable variant="caption" color="quiet">
          {notice}
        </Text>
      )}
    </Card>
  );
}
