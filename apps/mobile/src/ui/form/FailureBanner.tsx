import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '../../api/failure.ts';
import { useFailureMessage } from '../../i18n/useFailureMessage.ts';
import { Banner } from '../Banner.tsx';
import { useFormContext } from './contexts.ts';

/** Says why the form could not be sent, and offers a retry where one could help. */
export function FailureBanner({ failure }: { failure: ApiFailure | null }): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext();
  const messageOf = useFailureMessage();
  if (!failure) return null;

  const retry = { label: t('retry'), onPress: () => void form.handleSubmit() };

  return (
    <Banner
      tone="error"
      message={messageOf(failure)}
      action={failure.isTemporary ? retry : undefined}
    />
  );
}
