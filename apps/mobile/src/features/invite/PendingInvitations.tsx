import { type Invitation, MAX_PENDING_INVITATIONS } from '@stepjam/core/api/invitations';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { revokeInvitation } from '../../api/invitations.ts';
import { orThrow } from '../../api/orThrow.ts';
import { useFormatDate } from '../../i18n/useFormatDate.ts';
import { Button } from '../../ui/Button.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SectionTitle } from '../../ui/SectionTitle.tsx';
import { ErrorBanner } from '../../ui/states/ErrorBanner.tsx';
import { LoadingState } from '../../ui/states/LoadingState.tsx';
import { useFailureToast } from '../../ui/useFailureToast.ts';

export function PendingInvitations({
  invitations,
}: {
  invitations: UseQueryResult<Invitation[]>;
}): ReactNode {
  const { t } = useTranslation('invite');
  const { data, error, isPending, refetch } = invitations;
  const used = data?.length ?? 0;

  return (
    <>
      <SectionTitle>
        {used > 0 ? t('pendingOf', { used, max: MAX_PENDING_INVITATIONS }) : t('pending')}
      </SectionTitle>
      {isPending && <LoadingState />}
      {error && <ErrorBanner error={error} onRetry={() => void refetch()} />}
      {data?.length === 0 && <ListRow color="quiet" title={t('nonePending')} />}
      {data?.map((invitation) => (
        <InvitationRow key={invitation.id} invitation={invitation} onRevoked={refetch} />
      ))}
    </>
  );
}

interface RowProps {
  invitation: Invitation;
  onRevoked: () => Promise<unknown>;
}

function InvitationRow({ invitation, onRevoked }: RowProps): ReactNode {
  const { t } = useTranslation('invite');
  const { http } = useAccount();
  const name = invitation.email ?? t('sharedLink');
  const date = useFormatDate()(invitation.expiresAt, 'day');

  const revoke = useMutation({
    mutationFn: () => orThrow(revokeInvitation(http, invitation)),
    onError: useFailureToast(),
    onSettled: () => onRevoked(),
  });

  return (
    <ListRow
      icon={invitation.email === null ? Link : Mail}
      title={name}
      subtitle={t('expires', { date })}
      actions={
        <Button
          variant="plain"
          compact
          label={t('revoke')}
          aria-label={t('revokeNamed', { name })}
          disabled={revoke.isPending}
          onPress={() => revoke.mutate()}
        />
      }
    />
  );
}
