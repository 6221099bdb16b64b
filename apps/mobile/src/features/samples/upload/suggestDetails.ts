import { SAMPLE_CATEGORIES, type SampleDetails } from '@stepjam/core/api/samples';
import { MAX_SAMPLE_NAME_LENGTH } from '@stepjam/core/samples';

/** A first filling of the form, from what the file says of itself: "Dusty_Kick.wav" is a kick. */
export function suggestDetails(fileName: string, basePitch: number | null): SampleDetails {
  const name = fileName
    .normalize()
    .replace(/\.wav$/i, '')
    .replaceAll('_', ' ')
    .trim();

  const words = name.toLowerCase().split(/[^a-z]+/);
  const named = SAMPLE_CATEGORIES.find((category) =>
    words.some((word) => category === word || category === `${word}s`),
  );

  return {
    name: name.slice(0, MAX_SAMPLE_NAME_LENGTH),
    category: named ?? 'percussion',
    basePitch,
    shared: false,
  };
}
