import { createSongRequestSchema, type Visibility } from '@stepjam/core/api/songs';
import { DEFAULT_SETTINGS, MAX_TITLE_LENGTH, RANGES } from '@stepjam/core/song';
import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SONG_LIST_KEY } from '../../account/queryKeys.ts';
import { useAccount } from '../../account/useAccount.ts';
import { createSong } from '../../api/songs.ts';
import { useFormatField } from '../../i18n/useFormatField.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Footer } from '../../ui/Footer.tsx';
import { useAppForm } from '../../ui/form/useAppForm.ts';
import { useDiscardPrompt } from '../../ui/form/useDiscardPrompt.ts';
import { useLastFailure } from '../../ui/form/useLastFailure.ts';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollBody } from '../../ui/ScrollBody.tsx';
import { SliderField } from '../../ui/slider/SliderField.tsx';
import { space } from '../../ui/theme.ts';
import { VisibilityPicker } from '../../ui/VisibilityPicker.tsx';

const BLANK_SONG: { title: string; visibility: Visibility; bpm: number } = {
  title: '',
  visibility: 'private',
  bpm: DEFAULT_SETTINGS.bpm,
};

export function NewSongScreen({ navigation }: ScreenProps<'NewSong'>): ReactNode {
  const { t } = useTranslation('songs');
  const formatField = useFormatField();
  const { http, queryClient } = useAccount();
  const { failure, attempt } = useLastFailure();

  function openEditor({ id }: { id: string }): void {
    void queryClient.invalidateQueries({ queryKey: SONG_LIST_KEY });
    // From a screen that was closed meanwhile, this would replace Songs.
    if (navigation.isFocused()) navigation.replace('SongEditor', { songId: id });
  }

  const form = useAppForm({
    defaultValues: BLANK_SONG,
    onSubmit: ({ value }) => attempt(createSong(http, value).map(openEditor)),
  });
  useDiscardPrompt(useSelector(form.store, ({ values }) => values.title.trim() !== ''));

  return (
    <Screen>
      <Header leading="close" title={t('newSong.title')} />

      <ScrollBody contentContainerStyle={styles.fields}>
        <form.AppField name="title" validators={{ onChange: createSongRequestSchema.shape.title }}>
          {(field) => (
            <field.TextField
              label={t('fields.title')}
              invalidText={t('fields.titleInvalid', { max: MAX_TITLE_LENGTH })}
              autoFocus
              autoCapitalize="words"
              maxLength={MAX_TITLE_LENGTH}
              returnKeyType="done"
              testID="song-title"
            />
          )}
        </form.AppField>

        <form.Field name="visibility">
          {(field) => <VisibilityPicker value={field.state.value} onChange={field.handleChange} />}
        </form.Field>

        <form.Field name="bpm">
          {(field) => (
            <SliderField
              label={t('fields.bpm')}
              value={field.state.value}
              range={RANGES.bpm}
              format={(bpm) => formatField('bpm', bpm)}
              testID="song-bpm"
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      </ScrollBody>

      <Footer>
        <form.AppForm>
          <form.FailureBanner failure={failure} />
          <form.SubmitButton label={t('newSong.submit')} testID="create-song" />
        </form.AppForm>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.xl },
});
