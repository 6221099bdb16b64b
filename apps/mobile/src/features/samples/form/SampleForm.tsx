import { sampleDetailsSchema, type SampleDetails } from '@stepjam/core/api/samples';
import { MAX_SAMPLE_NAME_LENGTH } from '@stepjam/core/samples';
import { RANGES } from '@stepjam/core/song';
import { useSelector } from '@tanstack/react-form';
import type { ResultAsync } from 'neverthrow';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNoteNames } from '../../../i18n/useNoteNames.ts';
import { Footer } from '../../../ui/Footer.tsx';
import { useAppForm } from '../../../ui/form/useAppForm.ts';
import { useCloseWhenSaved } from '../../../ui/form/useCloseWhenSaved.ts';
import { RowGroup } from '../../../ui/RowGroup.tsx';
import { ScrollBody } from '../../../ui/ScrollBody.tsx';
import { SliderField } from '../../../ui/slider/SliderField.tsx';
import { opacity, space } from '../../../ui/theme.ts';
import { CategoryRow } from './CategoryRow.tsx';
import { SwitchRow } from './SwitchRow.tsx';

const MIDDLE_C = 60;

interface Props {
  details: SampleDetails;
  /** Shown above the fields. */
  heading?: ReactNode;
  /** Shown above the button: progress, or what went wrong. */
  status: ReactNode;
  submitLabel: string;
  /** The screen closes when this succeeds. */
  onSubmit: (details: SampleDetails) => ResultAsync<unknown, unknown>;
}

export function SampleForm({ details, heading, status, submitLabel, onSubmit }: Props): ReactNode {
  const { t } = useTranslation('samples');
  const { pitchName } = useNoteNames();
  const [isSaved, setIsSaved] = useState(false);

  const form = useAppForm({
    defaultValues: details,
    onSubmit: async ({ value }) => setIsSaved((await onSubmit(value)).isOk()),
  });
  const isChanged = useSelector(form.store, ({ isDefaultValue }) => !isDefaultValue);
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  useCloseWhenSaved({ isChanged, isSaved });

  return (
    <>
      {/* What is being sent must stay what is shown. A scroll view ignores `aria-hidden`. */}
      <View
        aria-hidden={isSubmitting}
        collapsable={false}
        style={[styles.fields, isSubmitting && styles.locked]}
      >
        <ScrollBody>
          {heading}
          <form.AppField name="name" validators={{ onChange: sampleDetailsSchema.shape.name }}>
            {(field) => (
              <field.TextField
                label={t('form.name')}
                invalidText={t('form.nameInvalid', { max: MAX_SAMPLE_NAME_LENGTH })}
                autoCapitalize="words"
                editable={!isSubmitting}
                maxLength={MAX_SAMPLE_NAME_LENGTH}
                returnKeyType="done"
              />
            )}
          </form.AppField>

          <RowGroup>
            <form.Field name="category">
              {({ state, handleChange }) => (
                <CategoryRow value={state.value} onChange={handleChange} />
              )}
            </form.Field>

            <form.Field name="basePitch">
              {({ state, handleChange }) => (
                <>
                  <SwitchRow
                    label={t('form.pitched')}
                    detail={t('form.pitchedDetail')}
                    value={state.value !== null}
                    onChange={(isPitched) =>
                      handleChange(isPitched ? (details.basePitch ?? MIDDLE_C) : null)
                    }
                  />
                  {state.value !== null && (
                    <View style={styles.pitch}>
                      <SliderField
                        label={t('form.pitch')}
                        value={state.value}
                        range={RANGES.pitch}
                        format={pitchName}
                        onChange={handleChange}
                      />
                    </View>
                  )}
                </>
              )}
            </form.Field>

            <form.Field name="shared">
              {({ state, handleChange }) => (
                <SwitchRow
                  label={t('menu.share')}
                  detail={t('form.sharedDetail')}
                  value={state.value}
                  onChange={handleChange}
                />
              )}
            </form.Field>
          </RowGroup>
        </ScrollBody>
      </View>

      <Footer>
        {status}
        <form.AppForm>
          <form.SubmitButton label={submitLabel} testID="save-sample" />
        </form.AppForm>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flex: 1 },
  locked: { opacity: opacity.disabled, pointerEvents: 'none' },
  pitch: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
