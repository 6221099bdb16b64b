import type { SampleDetails } from '@stepjam/core/api/samples';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import type { ApiFailure } from '../../api/failure.ts';
import { updateSample } from '../../api/samples.ts';
import { useFailureMessage } from '../../i18n/useFailureMessage.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { EmptyState } from '../../ui/states/EmptyState.tsx';
import { SampleForm } from './form/SampleForm.tsx';
import { rememberSample, useMySamples } from './useMySamples.ts';

export function EditSampleScreen({ route }: ScreenProps<'EditSample'>): ReactNode {
  const { sampleId } = route.params;
  const { t } = useTranslation(['samples', 'common']);
  const messageOf = useFailureMessage();
  const { http, queryClient } = useAccount();
  const sample = useMySamples().data?.find(({ id }) => id === sampleId);
  const [failure, setFailure] = useState<ApiFailure>();

  return (
    <Screen>
      <Header leading="close" title={t('edit.title')} />
      {sample ? (
        <SampleForm
          details={detailsOf(sample)}
          status={failure && <Banner tone="error" message={messageOf(failure)} />}
          submitLabel={t('common:save')}
          onSubmit={(details) =>
            updateSample(http, sampleId, details)
              .map((saved) => rememberSample(queryClient, saved))
              .orTee(setFailure)
          }
        />
      ) : (
        <EmptyState title={t('edit.gone')} />
      )}
    </Screen>
  );
}

function detailsOf({ name, category, basePitch, shared }: SampleDetails): SampleDetails {
  return { name, category, basePitch, shared };
}
