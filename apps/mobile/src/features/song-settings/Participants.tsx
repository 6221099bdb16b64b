import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { useReportAndBlock } from '../../account/useReportAndBlock.ts';
import { usePersonName } from '../../i18n/usePersonName.ts';
import { useParticipants } from '../../studio/useParticipants.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { usePrompts } from '../../ui/prompts/PromptHost.tsx';
import { SectionTitle } from '../../ui/SectionTitle.tsx';
import { ErrorBanner } from '../../ui/states/ErrorBanner.tsx';
import { LoadingState } from '../../ui/states/LoadingState.tsx';
import { useAskToRemove } from './useAskToRemove.ts';

export function Participants({
  songId,
  isCreator,
}: {
  songId: string;
  isCreator: boolean;
}): ReactNode {
  const { t } = useTranslation(['songSettings', 'community']);
  const nameOf = usePersonName();
  const navigation = useNavigation();
  const { user } = useAccount();
  const { openMenu } = usePrompts();
  const { personItems } = useReportAndBlock();
  const { data: participants, error, isPending, refetch } = useParticipants(songId);
  const refresh = (): void => void refetch();
  const askToRemove = useAskToRemove(songId, refresh);

  return (
    <>
      <SectionTitle>{t('participants')}</SectionTitle>
      {isPending && <LoadingState />}
      {error && <ErrorBanner error={error} onRetry={refresh} />}

      {participants?.map(({ userId, displayName, role }) => {
        const name = nameOf({ displayName });
        const isMe = userId === user.id;

        return (
          <ListRow
            key={userId}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={isMe ? t('you', { role: t(`roles.${role}`) }) : t(`roles.${role}`)}
            testID={`participant-${role}`}
            actions={
              !isMe && (
                <>
                  {isCreator && (
                    <IconButton
                      icon={UserMinus}
                      color="quiet"
                      label={t('remove.label', { name })}
                      onPress={() => askToRemove({ userId, name })}
                    />
                  )}
                  <IconButton
                    icon={Ellipsis}
                    color="quiet"
                    label={t('community:options', { name })}
                    onPress={() =>
                      openMenu({ title: name, items: personItems({ id: userId, displayName }) })
                    }
                  />
                </>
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
