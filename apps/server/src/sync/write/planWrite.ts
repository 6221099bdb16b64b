import { randomUUID } from 'node:crypto';

import type { Edit, EditKind, LoggedEdit, Refusal } from '@stepjam/core/api/sync';
import {
  applyChanges,
  applyEdit,
  invert,
  type AppliedChange,
  type Change,
} from '@stepjam/core/song';

import { ApiError } from '../../http/ApiError.ts';
import type { Standing } from '../../songs/access.ts';
import type { SongState } from '../../songs/songCache.ts';
import type { ClientProgress } from '../clientProgress.ts';
import { countAttempts } from './countAttempts.ts';

/** A few bytes can delete a full track, and a few more undo that. Restoring any song fits. */
export const MAX_CHANGES_PER_WRITE = 120_000;
/** Besides those of the latest request, which are all kept. */
const MAX_OLDER_REFUSALS = 20;

/** Who a write comes from. Only the writes of `/edits` have a client. */
export interface Sender extends ClientProgress {
  userId: string;
  clientId: string | null;
  standing: Standing;
}

export interface Inverse {
  changes: Change[];
  /** False if some of it was left out, to spare someone else's later work. */
  isWhole: boolean;
}

export interface Write {
  kind: EditKind;
  edits: readonly Edit[];
  /** Of the edits of earlier requests that these undo, by seq. */
  inverses?: ReadonlyMap<number, Inverse>;
}

/** What a write comes to, provided that `before` and `senderBefore` are still true. */
export interface Plan {
  before: SongState;
  after: SongState;
  senderBefore: Sender;
  senderAfter: Sender;
  ts: string;
  /** One for each edit that changes something. */
  logged: LoggedEdit[];
  /** See `countAttempts`. */
  changeCount: number;
  /** Those of this write's edits, whether handled now or on an earlier try. */
  refused: Refusal[];
}

export function planWrite(before: SongState, sender: Sender, write: Write): Plan {
  const { userId, clientId } = sender;
  const ts = new Date().toISOString();
  const appliedBySeq = new Map<number, AppliedChange[]>();
  const refusals = [...sender.refused];
  const logged: LoggedEdit[] = [];
  let { song, version } = before;
  let { lastSeq } = sender;
  let changeCount = 0;

  function inverseOf(seq: number): Inverse {
    return (
      write.inverses?.get(seq) ?? { changes: invert(appliedBySeq.get(seq) ?? []), isWhole: true }
    );
  }

  for (const { seq, changes, undoes } of write.edits) {
    if (seq <= lastSeq) continue;
    lastSeq = seq;

    const kind = undoes ? 'undo' : write.kind;
    const inverse = undoes ? inverseOf(undoes) : undefined;
    const wanted = inverse?.changes ?? changes;

    changeCount += countAttempts(song, wanted);
    if (changeCount > MAX_CHANGES_PER_WRITE) throw tooMuchAtOnce();

    const result = kind === 'edit' ? applyEdit(song, wanted) : applyChanges(song, wanted);
    if (result.isErr()) {
      refusals.push({ seq, code: result.error });
      continue;
    }

    const { applied, skipped } = result.value;
    const codes = new Set(skipped);
    if (inverse && !inverse.isWhole) codes.add('changed_since');
    for (const code of codes) refusals.push({ seq, code });
    if (applied.length === 0) continue;

    song = result.value.song;
    version += 1;
    appliedBySeq.set(seq, applied);
    logged.push({
      version,
      userId,
      ts,
      clientId,
      seq: clientId ? seq : null,
      kind,
      changes: applied,
    });
  }

  const firstSeq = write.edits[0]?.seq ?? Infinity;
  const finalSeq = write.edits.at(-1)?.seq ?? 0;
  const older = refusals.filter(({ seq }) => seq < firstSeq).slice(-MAX_OLDER_REFUSALS);
  const recent = refusals.filter(({ seq }) => seq >= firstSeq);

  return {
    before,
    after: { song, version, revision: randomUUID() },
    senderBefore: sender,
    senderAfter: { ...sender, lastSeq, refused: [...older, ...recent] },
    ts,
    logged,
    changeCount,
    refused: recent.filter(({ seq }) => seq <= finalSeq),
  };
}

export function tooMuchAtOnce(): ApiError {
  return new ApiError(413, 'too_large', 'These edits change too much at once. Send fewer.');
}
