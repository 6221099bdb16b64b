import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisplayNameForm } from '../../account/DisplayNameForm.tsx';
import { useAccount } from '../../account/useAccount.ts';
import { useSignOut } from '../../account/useSignOut.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollBody } from '../../ui/ScrollBody.tsx';
import { Text } from '../../ui/Text.tsx';
import { space } from '../../ui/theme.ts';

/** Comes before any invitation is used, so that a mistyped address cannot spend one. */
export function ChooseNameScreen(): ReactNode {
  const { t } = useTranslation('signIn');
  const { user } = useAccount();
  const signOut = useSignOut();

  return (
    <Screen>
      <ScrollBody>
        <Text role="heading" variant="display">
          {t('welcome.title')}
        </Text>

        <Card style={styles.card}>
          <View>
            <Text variant="detail" color="quiet">
              {t('welcome.newAccount')}
            </Text>
            <Text variant="strong">{user.email}</Text>
          </View>
          <Button
            variant="link"
            compact
            label={t('welcome.wrongAddress')}
            style={styles.wrongAddress}
            onPress={signOut}
          />
        </Card>

        <DisplayNameForm submitLabel={t('welcome.submit')} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  wrongAddress: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
