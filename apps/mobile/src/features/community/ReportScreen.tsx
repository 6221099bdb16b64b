import {
  MAX_REPORT_COMMENT_LENGTH,
  REPORT_REASONS,
  reportRequestSchema,
  type ReportRequest,
} from '@stepjam/core/api/community';
import { useSelector } from '@tanstack/react-form';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { sendReport } from '../../api/community.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { AlertText } from '../../ui/AlertText.tsx';
import { useAppForm } from '../../ui/form/useAppForm.ts';
import { useCloseWhenSaved } from '../../ui/form/useCloseWhenSaved.ts';
import { useLastFailure } from '../../ui/form/useLastFailure.ts';
import { Header } from '../../ui/Header.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollBody } from '../../ui/ScrollBody.tsx';
import { Text } from '../../ui/Text.tsx';
import { showToast } from '../../ui/toast.tsx';

type Reason = ReportRequest['reason'];

const BLANK_REPORT: { reason: Reason | null; comment: string } = { reason: null, comment: '' };

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { kind, id, name } = route.params;
  const { t } = useTranslation('community');
  const { http } = useAccount();
  const { failure, attempt } = useLastFailure();
  const [isSent, setIsSent] = useState(false);

  function finish(): void {
    setIsSent(true);
    showToast(t('report.sent'), { tone: 'success' });
  }

  const form = useAppForm({
    defaultValues: BLANK_REPORT,
    async onSubmit({ value: { reason, comment } }) {
      if (reason === null) return;

      const report = { kind, id, reason, comment: comment.trim() || undefined };
      await attempt(sendReport(http, report).map(finish));
    },
  });
  const hasComment = useSelector(form.store, ({ values }) => values.comment.trim() !== '');
  useCloseWhenSaved({ isChanged: hasComment, isSaved: isSent });

  return (
    <Screen>
      <Header leading="close" title={t(`report.actions.${kind}`)} />

      <ScrollBody>
        <Text variant="strong">{t('report.question', { name })}</Text>
        <form.Field name="reason" validators={{ onChange: reportRequestSchema.shape.reason }}>
          {({ state, handleChange }) => (
            <>
              <ReasonList value={state.value} onChange={handleChange} />
              {!state.meta.isValid && (
                <AlertText color="danger">{t('report.reasonMissing')}</AlertText>
              )}
            </>
          )}
        </form.Field>

        <form.AppField name="comment">
          {(field) => (
            <field.TextField
              label={t('report.comment')}
              hint={t('report.privacy')}
              invalidText={t('report.commentInvalid', { max: MAX_REPORT_COMMENT_LENGTH })}
              maxLength={MAX_REPORT_COMMENT_LENGTH}
              multiline
            />
          )}
        </form.AppField>

        <form.AppForm>
          <form.FailureBanner failure={failure} />
          <form.SubmitButton label={t('report.submit')} />
        </form.AppForm>
      </ScrollBody>
    </Screen>
  );
}

interface ReasonListProps {
  value: Reason | null;
  onChange: (reason: Reason) => void;
}

function ReasonList({ value, onChange }: ReasonListProps): ReactNode {
  const { t } = useTranslation('community');

  return (
    <RowGroup>
      {REPORT_REASONS.map((reason) => (
        <ListRow
          key={reason}
          role="radio"
          aria-checked={reason === value}
          icon={reason === value ? CircleCheck : Circle}
          color={reason === value ? 'accent' : 'text'}
          title={t(`report.reasons.${reason}`)}
          onPress={() => onChange(reason)}
        />
      ))}
    </RowGroup>
  );
}
