import type { Sample, SampleCategory } from '@stepjam/core/api/samples';

const ACCENTS = /[\u0300-\u036f]/g;

export interface SampleFilter {
  search: string;
  category?: SampleCategory;
}

function searchForm(text: string): string {
  return text.normalize('NFKD').replace(ACCENTS, '').toLowerCase();
}

/**
 * Every word must appear, in any order, case or accent. A category's name counts as part of a
 * sound's, so that "rullante" finds the snares, whose own names are English.
 */
export function filterSamples<Listed extends Pick<Sample, 'name' | 'category'>>(
  samples: readonly Listed[],
  { search, category }: SampleFilter,
  categoryName: (category: SampleCategory) => string,
): Listed[] {
  const words = searchForm(search).split(/\s+/).filter(Boolean);

  function hasWord(sample: Listed, word: string): boolean {
    return searchForm(`${sample.name} ${categoryName(sample.category)}`).includes(word);
  }

  return samples
    .filter((sample) => category === undefined || sample.category === category)
    .filter((sample) => words.every((word) => hasWord(sample, word)));
}
