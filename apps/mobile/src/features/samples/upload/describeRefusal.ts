import type { TFunction } from 'i18next';

import { shownMegabytes, shownSeconds } from '../../../i18n/amounts.ts';
import type { FileRefusal } from './pickWav.ts';

/** The rule that a file breaks, then what the file is and what to do about it. */
export function describeRefusal(
  t: TFunction<'samples'>,
  refusal: FileRefusal,
): { title: string; message: string } {
  const cause = refusal.reason === 'not_wav' && refusal.fileType ? 'other_format' : refusal.reason;
  const values = {
    ...refusal,
    ...(refusal.reason === 'too_long' && { seconds: shownSeconds(refusal.durationMs) }),
    ...(refusal.reason === 'too_big' && { megabytes: shownMegabytes(refusal.sizeBytes) }),
  };

  return {
    title: t(`refusals.${cause}.title`),
    message: t(`refusals.${cause}.message`, { replace: values }),
  };
}
