import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useSessionState } from '../../account/useSession.ts';
import { usePendingLinks } from '../../navigation/pendingLinks.ts';
import { Banner } from '../../ui/Banner.tsx';
import { BeatPicture } from '../../ui/pictures/BeatPicture.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollBody } from '../../ui/ScrollBody.tsx';
import { Text } from '../../ui/Text.tsx';
import { space } from '../../ui/theme.ts';
import { SignInForm } from './SignInForm.tsx';

/** On a small phone, or over the keyboard, the picture gives way to the form. */
const MIN_HEIGHT_FOR_PICTURE = 700;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('signIn');
  const [height, setHeight] = useState(useWindowDimensions().height);
  const { expiredEmail } = useSessionState();
  const { destination } = useStore(usePendingLinks().store);

  return (
    <Screen testID="sign-in">
      <ScrollBody onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        <View style={styles.welcome}>
          {height >= MIN_HEIGHT_FOR_PICTURE && (
            <View style={styles.picture}>
              <BeatPicture />
            </View>
          )}
          <Text role="heading" variant="display">
            Stepjam
          </Text>
          <Text color="quiet">{t('tagline')}</Text>
        </View>

        {expiredEmail !== null && <Banner tone="warning" message={t('expired')} />}
        {destination && (
          <Banner message={t(destination.name === 'SongEditor' ? 'toOpenSong' : 'toJoinSong')} />
        )}

        <SignInForm initialEmail={expiredEmail ?? ''} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: space.xs, paddingVertical: space.xs },
  picture: { paddingTop: space.xl, paddingBottom: space.lg },
});
