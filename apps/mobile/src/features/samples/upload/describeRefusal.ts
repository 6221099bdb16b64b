import type { TFunction } from 'i18next';

import type { FileRefusal } from './pickWav.ts';

const MEGABYTE = 1024 * 1024;

/** So that a file just past a limit never reads as being on it. */
function upToTenth(value: number): number {
  return Math.ceil(value * 10) / 10;
}

/** The rule that a file breaks, then what the file is and what to do about it. */
export function describeRefusal(
  t: TFunction<'samples'>,
  refusal: FileRefusal,
): { title: string; message: string } {
  const cause = refusal.reason === 'not_wav' && refusal.fileType ? 'other_format' : refusal.reason;
  const values = {
    ...refusal,
    ...(refusal.reason === 'too_long' && { seconds: upToTenth(refusal.durationMs / 1000) }),
    ...(refusal.reason === 'too_big' && { megabytes: upToTenth(refusal.sizeBytes / MEGABYTE) }),
  };

  return {
    title: t(`refusals.${cause}.title`),
    message: t(`refusals.${cause}.message`, { replace: values }),
  };
}
