import type { RestoreRequest, RevertRequest } from '@stepjam/core/api/history';
import type { WriteReply } from '@stepjam/core/api/sync';
import type { ResultAsync } from 'neverthrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import type { ApiFailure } from '../../api/failure.ts';
import { restoreVersion, revertEdits } from '../../api/history.ts';
import { reasonText } from '../../studio/noticeText.ts';
import { showToast } from '../../ui/toast.tsx';
import { useFailureToast } from '../../ui/useFailureToast.ts';

/** Each call resolves to whether the server took it. */
export interface Rewrite {
  isBusy: boolean;
  revert: (request: RevertRequest) => Promise<boolean>;
  restore: (request: RestoreRequest, doneText: string) => Promise<boolean>;
}

/** Reverts and restores. Neither asks first, because its toast offers to take it back. */
export function useRewrite(songId: string): Rewrite {
  const { t } = useTranslation('activity');
  const { t: tSync } = useTranslation('sync');
  const { http } = useAccount();
  const showFailure = useFailureToast();
  const [isBusy, setIsBusy] = useState(false);

  function announce({ changed, skipped: [skipReason], version }: WriteReply, done: string): void {
    const reason = skipReason && reasonText(tSync, skipReason);
    if (!changed) return showToast(reason ?? t('rewrite.nothingToDo'));

    const takeBack = (): void =>
      void run(revertEdits(http, songId, { version }), t('rewrite.undone'));
    showToast(reason ? t('rewrite.partly', { done, reason }) : done, {
      tone: 'success',
      action: { label: t('rewrite.undo'), onPress: takeBack },
    });
  }

  async function run(
    call: ResultAsync<WriteReply, ApiFailure>,
    doneText: string,
  ): Promise<boolean> {
    setIsBusy(true);
    const result = await call;
    setIsBusy(false);

    if (result.isOk()) announce(result.value, doneText);
    else showFailure(result.error);
    return result.isOk();
  }

  return {
    isBusy,
    revert: (request) => run(revertEdits(http, songId, request), t('revert.done')),
    restore: (request, doneText) => run(restoreVersion(http, songId, request), doneText),
  };
}
