import type { ActivityEntry } from '@stepjam/core/api/history';

import type { Absence } from '../../../sync/types.ts';
import { distinct, listOf, type Translate } from './wording.ts';

interface Reader {
  t: Translate;
  authorName: (author: ActivityEntry['user']) => string;
  myId: string;
}

/** "14 edits by A and B, in patterns 2 and 3" */
export function describeAbsence(
  reader: Reader,
  absence: Absence,
  entries: readonly ActivityEntry[],
): string {
  const { t } = reader;
  const edits = countEdits(reader, absence, entries);
  const patterns = [...absence.changed.patterns];

  if (patterns.length === 0) return edits;
  return t('sinceLeft.inPatterns', {
    edits,
    count: patterns.length,
    patterns: listOf(t, patterns),
  });
}

function countEdits(
  { t, authorName, myId }: Reader,
  { leftVersion, returnVersion }: Absence,
  entries: readonly ActivityEntry[],
): string {
  const count = returnVersion - leftVersion;
  const listed = entries.filter(({ version }) => version > leftVersion && version <= returnVersion);
  const theirs = listed.filter(({ user }) => user?.id !== myId);
  const names = listOf(t, distinct(theirs.map(({ user }) => authorName(user))));

  const edits = t('sinceLeft.editsByAnyone', { count });
  if (theirs.length === 0) return edits;
  // Activity lists only the latest edits, so others may have made the earlier ones.
  if (listed.length < count) return t('sinceLeft.mostRecentlyBy', { edits, names });
  return t('sinceLeft.edits', { count: theirs.length, names });
}
