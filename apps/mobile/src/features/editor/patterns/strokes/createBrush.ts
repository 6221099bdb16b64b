import { noteAt, parseNoteKey, type Change } from '@stepjam/core/song';
import isEqual from 'fast-deep-equal';

import type { Player } from '../../../../audio/types.ts';
import type { Haptics } from '../../../../services/services.ts';
import type { OpenSong } from '../../../../sync/types.ts';
import type { Path, Point } from './grid.ts';

/** A tool at work on the track as it was when the finger came down. */
export type Stroke = (path: Path) => Change[];

/** Turns touches into edits that are felt, seen and heard as they are made. */
export interface Brush {
  /** Makes a whole edit at once, as a tap does. */
  dab: (stroke: Stroke, point: Point) => void;
  press: (stroke: Stroke, point: Point) => void;
  /** Returns the changes of all that was drawn since `press`. */
  move: (point: Point) => readonly Change[];
  /** Makes one edit of those changes, and returns them. */
  release: () => readonly Change[];
  cancel: () => void;
}

interface Dependencies {
  openSong: Pick<OpenSong, 'store' | 'draft' | 'edit'>;
  player: Pick<Player, 'audition'>;
  haptics: Haptics;
}

export function createBrush({ openSong, player, haptics }: Dependencies): Brush {
  let drawing: { stroke: Stroke; path: Path; changes: readonly Change[] } | null = null;

  function giveFeedback(changes: readonly Change[]): void {
    if (changes.length === 0) return;

    haptics.light();
    audition(changes);
  }

  function audition(changes: readonly Change[]): void {
    const { song } = openSong.store.getState();
    const places = changes.flatMap(({ entityId }) => parseNoteKey(entityId) ?? []);
    const notes = places.flatMap((place) => noteAt(song, place) ?? []);
    // A quick finger can reach several steps at once, and they must not pile up into one loud hit.
    const newest = notes.filter(({ step }) => step === notes.at(-1)?.step);
    if (newest.length > 0) player.audition(song, newest);
  }

  return {
    dab(stroke, point) {
      const changes = stroke([point]);
      if (changes.length > 0 && openSong.edit(changes).isOk()) giveFeedback(changes);
    },

    press(stroke, point) {
      drawing = { stroke, path: [point], changes: [] };
    },

    move(point) {
      if (!drawing) return [];

      const { stroke, changes: earlier } = drawing;
      const path: Path = [...drawing.path, point];
      const changes = stroke(path);
      drawing = { stroke, path, changes };
      if (isEqual(changes, earlier)) return changes;

      const reached = new Set(earlier.map(({ entityId }) => entityId));
      openSong.draft(changes);
      giveFeedback(changes.filter(({ entityId }) => !reached.has(entityId)));
      return changes;
    },

    release() {
      const changes = drawing?.changes ?? [];
      drawing = null;

      if (changes.length > 0) openSong.edit(changes);
      else openSong.draft(null);

      // A dragged velocity or length is known only now.
      if (changes.every(({ op }) => op === 'update')) audition(changes);
      return changes;
    },

    cancel() {
      drawing = null;
      openSong.draft(null);
    },
  };
}
