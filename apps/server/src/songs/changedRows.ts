import { noteAt, type Note, type NotePlace, type Song } from '@stepjam/core/song';

/** Column names and their values. */
type Row = Record<string, unknown>;

/** The argument of the SQL function `store_content`. */
export type ChangedRows = Record<string, Row | Row[] | string[]>;

/**
 * The rows to write so that the stored song goes from `before` to `after`, or with no `before` all
 * of them. A changed note or slot is listed both as old and as new, and so is replaced.
 */
export function changedRows(
  before: Song | undefined,
  after: Song,
  changedNotes: NotePlace[],
): ChangedRows {
  const toRow = (fields: object): Row => toColumns({ ...fields, songId: after.id });
  const oldSamplers = valuesNotIn(before?.samplers, after.samplers);

  const lists = {
    patterns: valuesNotIn(after.patterns, before?.patterns).map(toRow),
    old_samplers: oldSamplers.map(({ id }) => id).filter((id) => !after.samplers.has(id)),
    samplers: valuesNotIn(after.samplers, before?.samplers).map(toRow),
    old_notes: notesAt(before, changedNotes).map(toNoteKey),
    notes: notesAt(after, changedNotes).map((note) => toNoteRow(after.id, note)),
    old_slots: valuesNotIn(before?.slots, after.slots).map(({ id }) => id),
    slots: valuesNotIn(after.slots, before?.slots).map(toRow),
  };

  const changed = Object.fromEntries(Object.entries(lists).filter(([, rows]) => rows.length > 0));
  const hasNewSettings = before && before.settings !== after.settings;
  return hasNewSettings ? { ...changed, settings: toColumns(after.settings) } : changed;
}

/** Whatever an edit leaves alone keeps its identity, so nothing needs comparing field by field. */
function valuesNotIn<K, V>(these?: ReadonlyMap<K, V>, those?: ReadonlyMap<K, V>): V[] {
  const values: V[] = [];
  if (these === those) return values;

  these?.forEach((value, key) => {
    if (value !== those?.get(key)) values.push(value);
  });
  return values;
}

function notesAt(song: Song | undefined, places: NotePlace[]): Note[] {
  return song ? places.flatMap((place) => noteAt(song, place) ?? []) : [];
}

function toNoteKey({ samplerId, pattern, step, pitch }: Note): Row {
  return { sampler_id: samplerId, pattern, step, pitch };
}

function toNoteRow(songId: string, note: Note): Row {
  const {
    samplerId,
    pattern,
    step,
    pitch,
    lengthSteps,
    velocity,
    roll,
    pitchOffset,
    ...overrides
  } = note;

  return {
    song_id: songId,
    sampler_id: samplerId,
    pattern,
    step,
    pitch,
    length_steps: lengthSteps,
    velocity,
    roll,
    pitch_offset: pitchOffset,
    overrides: Object.keys(overrides).length > 0 ? overrides : undefined,
  };
}

function toColumns(fields: object): Row {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [toSnakeCase(name), value]),
  );
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
