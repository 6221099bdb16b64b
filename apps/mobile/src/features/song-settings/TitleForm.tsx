import { MAX_TITLE_LENGTH, settingsSchema, updateSong } from '@stepjam/core/song';
import { useSelector } from '@tanstack/react-form';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSong } from '../../studio/useSong.ts';
import type { OpenSong } from '../../sync/types.ts';
import { useAppForm } from '../../ui/form/useAppForm.ts';
import { useDiscardPrompt } from '../../ui/form/useDiscardPrompt.ts';

const formSchema = settingsSchema.pick({ title: true });

/** A new title is an ordinary edit, so it works offline and can be undone. */
export function TitleForm({ openSong }: { openSong: OpenSong }): ReactNode {
  const { t } = useTranslation(['songs', 'common']);
  const title = useSong(openSong, (song) => song.settings.title);

  const form = useAppForm({
    defaultValues: { title },
    validators: { onChange: formSchema },
    onSubmit({ value, formApi }) {
      const fields = formSchema.parse(value);
      if (openSong.edit([updateSong(openSong.id, fields)]).isOk()) formApi.reset(fields);
    },
  });
  const isChanged = useSelector(form.store, ({ values }) => values.title !== title);
  useDiscardPrompt(isChanged);

  // Someone else's new title takes over the field, unless I am typing one.
  useEffect(() => {
    if (!form.state.isDirty) form.reset({ title });
  }, [form, title]);

  return (
    <form.AppForm>
      <form.AppField name="title">
        {(field) => (
          <field.TextField
            label={t('fields.title')}
            invalidText={t('fields.titleInvalid', { max: MAX_TITLE_LENGTH })}
            autoCapitalize="words"
            maxLength={MAX_TITLE_LENGTH}
            returnKeyType="done"
            trailing={
              isChanged && <form.SubmitButton variant="link" compact label={t('common:save')} />
            }
            onSubmitEditing={() => void form.handleSubmit()}
          />
        )}
      </form.AppField>
    </form.AppForm>
  );
}
