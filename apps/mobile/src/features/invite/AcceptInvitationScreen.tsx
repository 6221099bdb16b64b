import TicketX from 'lucide-react-native/icons/ticket-x';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureMessage } from '../../i18n/useFailureMessage.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useLastFailure } from '../../ui/form/useLastFailure.ts';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/states/EmptyState.tsx';
import { ErrorState } from '../../ui/states/ErrorState.tsx';
import { LoadingState } from '../../ui/states/LoadingState.tsx';
import { useJoinSong } from './useJoinSong.ts';

export function AcceptInvitationScreen({
  route,
  navigation,
}: ScreenProps<'AcceptInvitation'>): ReactNode {
  const { t } = useTranslation('invite');
  const messageOf = useFailureMessage();
  const joinSong = useJoinSong();
  const { failure, attempt } = useLastFailure();

  const accept = (): void => void attempt(joinSong(route.params.token));
  const acceptOnArrival = useEffectEvent(accept);
  useEffect(() => acceptOnArrival(), []);

  return (
    <Screen>
      <Header leading="close" title={t('accept.title')} />
      {!failure && <LoadingState message={t('accept.joining')} />}
      {failure?.isTemporary && <ErrorState error={failure} onRetry={accept} />}
      {failure && !failure.isTemporary && (
        <EmptyState
          icon={TicketX}
          title={t('accept.refused')}
          message={messageOf(failure)}
          action={{ label: t('accept.toSongs'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
