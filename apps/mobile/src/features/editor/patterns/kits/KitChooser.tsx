import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFailureMessage } from '../../../../i18n/useFailureMessage.ts';
import { useKits } from '../../../../studio/useKits.ts';
import { Banner } from '../../../../ui/Banner.tsx';
import { ScrollBody } from '../../../../ui/ScrollBody.tsx';
import { LoadingState } from '../../../../ui/states/LoadingState.tsx';
import { Text } from '../../../../ui/Text.tsx';
import { size, space } from '../../../../ui/theme.ts';
import { AddSamplerButton } from '../AddSamplerButton.tsx';
import { LengthSelector } from '../panel/LengthSelector.tsx';
import { KitCard } from './KitCard.tsx';

/** What a song with no samplers shows. */
export function KitChooser({ pattern }: { pattern: number }): ReactNode {
  const { t } = useTranslation(['patterns', 'common']);
  const messageOf = useFailureMessage();
  const { data: kits, error, isPending, refetch } = useKits();

  return (
    <View style={styles.column}>
      <ScrollBody contentContainerStyle={styles.content}>
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {t('kits.title')}
          </Text>
          <Text color="quiet">{t('kits.message')}</Text>
        </View>

        {isPending && <LoadingState />}
        {!kits && error && (
          <Banner
            tone="error"
            message={messageOf(error)}
            action={{ label: t('common:retry'), onPress: () => void refetch() }}
          />
        )}
        <View style={styles.cards}>
          {kits?.map((kit, index) => (
            <KitCard key={kit.id} kit={kit} index={index} />
          ))}
        </View>
      </ScrollBody>

      <View style={styles.footer}>
        <AddSamplerButton />
        <LengthSelector pattern={pattern} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  content: { justifyContent: 'center', paddingHorizontal: space.sm },
  texts: { gap: space.xs, paddingHorizontal: space.md },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingRight: space.sm,
    paddingVertical: 6,
  },
});
