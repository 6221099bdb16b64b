import type { ActivityEntry } from '@stepjam/core/api/history';
import {
  createNote,
  createSampler,
  createSlot,
  deleteNote,
  deleteSampler,
  NO_OVERRIDES,
  setPatternLength,
  setSlotMute,
  updateNote,
  updateSampler,
  updateSlot,
  updateSong,
  type Change,
} from '@stepjam/core/song';
import {
  BASS,
  bassAt,
  edit,
  KICK,
  kickAt,
  numberedId,
  SONG_ID,
  songWith,
} from '@stepjam/core/test/songs';
import { expect, it } from 'vitest';

import { createI18n } from '../../../i18n/createI18n.ts';
import { formatField } from '../../../i18n/formatField.ts';
import { createNoteNames } from '../../../i18n/noteNames.ts';
import { describeActivity } from './describeActivity.ts';
import type { Wording } from './wording.ts';

const SLOT = numberedId(1);
const CLAP_SOUND = numberedId(2);
const COPY_TO_PATTERN_3 = [
  createNote(kickAt(0, 3), { attack: 10 }),
  createNote({ ...bassAt(0, 40), pattern: 3 }),
];

/** Makes the edits one after another, and describes them, oldest first. */
function describeEdits(
  language: 'en' | 'it',
  edits: Change[][],
  overrides?: Partial<ActivityEntry>,
) {
  let song = songWith(
    createNote(kickAt(0), { attack: 10 }),
    createNote(bassAt(0, 40)),
    createSlot(SLOT, { pattern: 1, position: 'a0' }),
    createSlot(numberedId(4), { pattern: 2, position: 'a1' }),
  );
  const entries = edits.map((changes, version): ActivityEntry => {
    const { song: after, applied } = edit(song, changes);
    song = after;
    return {
      version,
      user: null,
      ts: '',
      kind: 'edit',
      changes: applied,
      changeCount: applied.length,
      ...overrides,
    };
  });

  const i18n = createI18n(language);
  const wording: Wording = {
    ...song,
    t: i18n.getFixedT(language, ['activity', 'music']),
    formatField: (field, value) =>
      formatField(i18n.getFixedT(language, ['units', 'music']), field, value),
    scaleName: createNoteNames(i18n.getFixedT(language, 'music')).scaleName,
    trackName: ({ kind, sampleId }) =>
      sampleId === CLAP_SOUND ? 'Clap' : { drum: 'Kick', instrument: 'Bass' }[kind],
  };
  return describeActivity(wording, song, entries.reverse()).reverse();
}

it.each<[string, string, Change[]]>([
  ['added a note to Kick', 'ha aggiunto una nota a Kick', [createNote(kickAt(4, 2))]],
  [
    'cleared pattern 1',
    'ha svuotato il pattern 1',
    [deleteNote(kickAt(0)), deleteNote(bassAt(0, 40))],
  ],
  ['duplicated pattern 1 as 3', 'ha duplicato il pattern 1 nel pattern 3', COPY_TO_PATTERN_3],
  [
    'changed a note’s attack to 200 ms',
    'ha impostato l’attack di una nota su 200 ms',
    [updateNote(kickAt(0), { attack: 200 })],
  ],
  [
    'reset a note to its sampler',
    'ha riportato una nota ai valori del sampler',
    [updateNote(kickAt(0), NO_OVERRIDES)],
  ],
  [
    'transposed Bass down 2 semitones',
    'ha abbassato Bass di 2 semitoni',
    [deleteNote(bassAt(0, 40)), createNote(bassAt(0, 38))],
  ],
  [
    'added Clap',
    'ha aggiunto Clap',
    [createSampler(numberedId(3), { kind: 'drum', sampleId: CLAP_SOUND })],
  ],
  ['deleted Kick', 'ha eliminato Kick', [deleteSampler(KICK)]],
  [
    'swapped Kick for Clap',
    'ha sostituito Kick con Clap',
    [updateSampler(KICK, { sampleId: CLAP_SOUND })],
  ],
  [
    'set Kick reverb to 40%',
    'ha impostato il riverbero di Kick su 40%',
    [updateSampler(KICK, { reverbSend: 0.4 })],
  ],
  ['muted Bass', 'ha silenziato Bass', [updateSampler(BASS, { muted: true })]],
  ['put Bass in C dorian', 'ha messo Bass in Do dorico', [updateSampler(BASS, { mode: 'dorian' })]],
  [
    'set the tempo to 92 BPM',
    'ha impostato il tempo su 92 BPM',
    [updateSong(SONG_ID, { bpm: 92 })],
  ],
  ['set pattern 2 to 4 measures', 'ha portato il pattern 2 a 4 battute', [setPatternLength(2, 4)]],
  [
    'moved pattern 1 to slot 2',
    'ha spostato il pattern 1 nello slot 2',
    [updateSlot(SLOT, { position: 'a2' })],
  ],
  [
    'put a rest in place of pattern 1',
    'ha sostituito il pattern 1 con una pausa',
    [updateSlot(SLOT, { pattern: 0 })],
  ],
  ['dropped Kick from a slot', 'ha tolto Kick da uno slot', [setSlotMute(SLOT, KICK, true)]],
])('says "%s", and in Italian "%s"', (english, italian, changes) => {
  expect(describeEdits('en', [changes])[0]?.phrase).toBe(english);
  expect(describeEdits('it', [changes])[0]?.phrase).toBe(italian);
});

it('says where a value was set and what it replaced', () => {
  const [entry] = describeEdits('en', [[updateSampler(KICK, { volume: 0.5 })]]);

  expect(entry).toMatchObject({
    facts: ['Mixer', 'was 80%'],
    place: { tab: 'mixer', samplerId: KICK },
  });
});

it('calls a track what it was called at the time', () => {
  const entries = describeEdits('en', [
    [createNote(kickAt(4))],
    [updateSampler(KICK, { sampleId: CLAP_SOUND })],
    [deleteSampler(KICK)],
  ]);

  expect(entries.map(({ phrase }) => phrase)).toEqual([
    'added a note to Kick',
    'swapped Kick for Clap',
    'deleted Clap',
  ]);
});

it('knows a pattern for a copy after both have changed', () => {
  const [entry] = describeEdits('en', [
    COPY_TO_PATTERN_3,
    [createNote(kickAt(4, 3))],
    [deleteNote(kickAt(0))],
  ]);

  expect(entry?.phrase).toBe('duplicated pattern 1 as 3');
});

it('does not call a pattern a copy if one note sounds different', () => {
  const [, entry] = describeEdits('en', [
    [updateNote(kickAt(0), { velocity: 50 })],
    COPY_TO_PATTERN_3,
  ]);

  expect(entry?.phrase).toBe('added 2 notes to 2 tracks');
});

it('says that a track was cleared, even if it has been filled again', () => {
  const [, entry] = describeEdits('en', [
    [createNote(kickAt(4))],
    [deleteNote(kickAt(0)), deleteNote(kickAt(4))],
    [createNote(kickAt(8))],
  ]);

  expect(entry?.phrase).toBe('cleared Kick');
});

it('does not call a pattern cleared while a note is left in it', () => {
  const [, entry] = describeEdits('en', [
    [createNote(kickAt(4))],
    [deleteNote(kickAt(0)), deleteNote(bassAt(0, 40))],
    [deleteNote(kickAt(4))],
  ]);

  expect(entry?.phrase).toBe('removed 2 notes from 2 tracks');
});

it('counts all the notes of an edit that the server cut short', () => {
  const [entry] = describeEdits('en', [[createNote(kickAt(4))]], { changeCount: 500 });

  expect(entry?.phrase).toBe('changed 500 notes');
});

it('keeps a title that looks like a template as text', () => {
  const [entry] = describeEdits('en', [[updateSong(SONG_ID, { title: '$t(title) {{title}} $&' })]]);

  expect(entry?.phrase).toBe('renamed the song to “$t(title) {{title}} $&”');
});
