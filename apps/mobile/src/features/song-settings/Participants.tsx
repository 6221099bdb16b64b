import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { ErrorBanner } from '../../ui/ErrorBanner.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { SectionTitle } from '../../ui/SectionTitle.tsx';
import { useAskToRemove } from './useAskToRemove.ts';
import { useParticipants } from './useParticipants.ts';

export function Participants({
  songId,
  isCreator,
}: {
  songId: string;
  isCreator: boolean;
}): ReactNode {
  const { t } = useTranslation(['songSettings', 'common']);
  const navigation = useNavigation();
  const { user } = useAccount();
  const { data: participants, error, isPending, refetch } = useParticipants(songId);
  const refresh = (): void => void refetch();
  const askToRemove = useAskToRemove(songId, refresh);

  return (
    <>
      <SectionTitle>{t('participants')}</SectionTitle>
      {isPending && <LoadingState />}
      {error && <ErrorBanner error={error} onRetry={refresh} />}

      {participants?.map(({ userId, displayName, role }) => {
        const name = displayName || t('common:unnamedUser');
        const isMe = userId === user.id;

        return (
          <ListRow
            key={userId}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={isMe ? t('you', { role: t(`roles.${role}`) }) : t(`roles.${role}`)}
            testID={`participant-${role}`}
            actions={
              isCreator &&
              !isMe && (
                <IconButton
                  icon={UserMinus}
                  color="quiet"
                  label={t('remove.label', { name })}
                  onPress={() => askToRemove({ userId, name })}
                />
              )
            }
          />
        );
      })}

      {isCreator && (
        <ListRow
          icon={UserPlus}
          color="accent"
          title={t('invite')}
          onPress={() => navigation.navigate('Invite', { songId })}
        />
      )}
    </>
  );
}
