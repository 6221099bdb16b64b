import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserPen from 'lucide-react-native/icons/user-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisplayNameForm } from '../../account/DisplayNameForm.tsx';
import { useAccount } from '../../account/useAccount.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Header } from '../../ui/Header.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollBody } from '../../ui/ScrollBody.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { space } from '../../ui/theme.ts';
import { ConfirmAddressBanner } from './ConfirmAddressBanner.tsx';
import { DeleteAccountRow } from './DeleteAccountRow.tsx';
import { LanguageRow } from './LanguageRow.tsx';
import { PasswordForm } from './PasswordForm.tsx';
import { SignOutRows } from './SignOutRows.tsx';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { user } = useAccount();
  const [sheet, setSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const passwordTitle = t(user.hasPassword ? 'password.change' : 'password.set');

  return (
    <Screen>
      <Header title={t('title')} />

      <ScrollBody>
        <View style={styles.profile}>
          <Avatar name={user.displayName} size={56} />
          <View style={styles.names}>
            <Text variant="title">{user.displayName}</Text>
            <Text variant="detail" color="quiet">
              {user.email}
            </Text>
          </View>
        </View>
        {!user.isEmailConfirmed && <ConfirmAddressBanner />}

        <RowGroup>
          <ListRow
            chevron
            icon={UserPen}
            title={t('name.change')}
            onPress={() => setSheet('name')}
          />
          <ListRow
            chevron
            icon={KeyRound}
            title={passwordTitle}
            onPress={() => setSheet('password')}
          />
          <LanguageRow />
        </RowGroup>
        <RowGroup>
          <ListRow
            chevron
            icon={Ban}
            title={t('blocked')}
            onPress={() => navigation.navigate('Blocked')}
          />
          <ListRow
            chevron
            icon={AudioWaveform}
            title={t('credits')}
            onPress={() => navigation.navigate('Credits')}
          />
        </RowGroup>
        <RowGroup>
          <SignOutRows />
        </RowGroup>
        <RowGroup>
          <DeleteAccountRow />
        </RowGroup>
      </ScrollBody>

      {sheet === 'name' && (
        <Sheet title={t('name.change')} onClose={closeSheet}>
          <DisplayNameForm submitLabel={t('common:save')} onSaved={closeSheet} />
        </Sheet>
      )}
      {sheet === 'password' && (
        <Sheet title={passwordTitle} onClose={closeSheet}>
          <PasswordForm onSaved={closeSheet} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingBottom: space.xs },
  names: { flex: 1 },
});
