import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { createInvitationLink } from '../../api/invitations.ts';
import { orThrow } from '../../api/orThrow.ts';
import { useServices } from '../../services/useServices.ts';
import { Button } from '../../ui/Button.tsx';
import { useFailureToast } from '../../ui/useFailureToast.ts';

interface Props {
  songId: string;
  songTitle: string;
  onCreated: () => void;
}

export function ShareLinkButton({ songId, songTitle, onCreated }: Props): ReactNode {
  const { t } = useTranslation('invite');
  const { http } = useAccount();
  const { sharing } = useServices();

  const share = useMutation({
    mutationFn: () => orThrow(createInvitationLink(http, songId)),
    onError: useFailureToast(),
    onSuccess({ url }) {
      onCreated();
      return sharing.shareLink({ url, title: t('shareTitle', { title: songTitle }) });
    },
  });

  return (
    <Button
      icon={Share}
      label={t('shareLink')}
      busy={share.isPending}
      onPress={() => share.mutate()}
    />
  );
}
