import type { Person } from '@stepjam/core/api/songs';
import { useMutation, useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useAccount } from '../../account/useAccount.ts';
import { listBlocked, unblock } from '../../api/community.ts';
import { orThrow } from '../../api/orThrow.ts';
import { usePersonName } from '../../i18n/usePersonName.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Header } from '../../ui/Header.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/states/EmptyState.tsx';
import { ErrorBanner } from '../../ui/states/ErrorBanner.tsx';
import { LoadingOrError } from '../../ui/states/LoadingOrError.tsx';
import { useFailureToast } from '../../ui/useFailureToast.ts';

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation(['community', 'account']);
  const { http } = useAccount();
  const query = useQuery({ queryKey: ['blocked'], queryFn: () => orThrow(listBlocked(http)) });
  const { data: people, error, refetch } = query;
  const retry = (): void => void refetch();

  return (
    <Screen>
      <Header title={t('account:blocked')} />

      {!people && <LoadingOrError error={error} onRetry={retry} />}
      {people && error && <ErrorBanner error={error} onRetry={retry} />}
      {people && (
        <FlatList
          data={people}
          renderItem={({ item }) => <BlockedRow person={item} />}
          contentContainerStyle={styles.content}
          ListEmptyComponent={
            <EmptyState
              icon={Ban}
              title={t('blocked.emptyTitle')}
              message={t('blocked.emptyMessage')}
            />
          }
        />
      )}
    </Screen>
  );
}

function BlockedRow({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation('community');
  const { http, queryClient } = useAccount();
  const showFailure = useFailureToast();
  const name = usePersonName()(person);

  const { mutate, isPending } = useMutation({
    mutationFn: () => orThrow(unblock(http, person.id)),
    onSuccess: () => queryClient.invalidateQueries(),
    onError: showFailure,
  });

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      actions={
        <Button
          compact
          variant="link"
          label={t('blocked.unblock')}
          aria-label={`${t('blocked.unblock')} ${name}`}
          busy={isPending}
          onPress={() => mutate()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
