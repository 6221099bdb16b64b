import { randomUUID } from 'node:crypto';
import { createSampler, DRUM_PITCH, type Change } from '@stepjam/core/song';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { listKits } from '../src/api/library.ts';
import { orThrow } from '../src/api/orThrow.ts';
import type { Path } from '../src/features/editor/patterns/strokes/grid.ts';
import { createPerson } from './person.ts';
import { launchApp } from './phone.tsx';
import { songLink } from './server.ts';
import { CELL } from './strokes.ts';

const ROW_COUNTS = { 'drum-grid': 2, 'piano-roll': 8 };

type Kit = ReturnType<typeof nameTracks>;

function nameTracks(ids: string[]) {
  const [kickId = '', snareId = ''] = ids;
  const [bassId = '', pianoId = ''] = ids.slice(-2);

  return {
    kickId,
    snareId,
    bassId,
    pianoId,
    kickAt: (step: number, pattern = 1) => ({
      pattern,
      samplerId: kickId,
      step,
      pitch: DRUM_PITCH,
    }),
    snareAt: (step: number) => ({ pattern: 1, samplerId: snareId, step, pitch: DRUM_PITCH }),
    bassAt: (step: number, pitch: number) => ({ pattern: 1, samplerId: bassId, step, pitch }),
  };
}

/** Opens the editor, as the creator, on a public song with the Boom Bap kit and these changes. */
export async function openBeat(prepare: (kit: Kit) => Change[] = () => []) {
  const creator = await createPerson('Creator');
  const { id: songId } = await creator.createSong({ visibility: 'public' });

  const kits = await orThrow(listKits(creator.http));
  const samplers = kits.filter(({ id }) => id === 'boom-bap').flatMap((kit) => kit.samplers);
  const creates = samplers.map((sampler) => createSampler(randomUUID(), sampler));
  const kit = nameTracks(creates.map(({ entityId }) => entityId));
  await creator.edit(songId, [...creates, ...prepare(kit)]);

  const phone = launchApp({ signedInAs: creator, link: songLink(songId) });
  await screen.findByRole('button', { name: 'Dusty Kick' });
  // Each track goes by its kind until the name of its sound arrives.
  await waitFor(() => expect(screen.queryAllByText(/^(Drum|Instrument)$/)).toHaveLength(0));

  const savedSong = () => creator.readSong(songId);
  const savedNotes = async () => (await savedSong()).notes;

  return { ...kit, creator, phone, songId, savedSong, savedNotes };
}

/** Puts a finger on a grid, which is first laid out so that `at(column, row)` finds its cells. */
export async function touch(
  grid: keyof typeof ROW_COUNTS,
  gesture: 'tap' | 'hold' | 'drag',
  path: Path,
  endState: State = State.END,
) {
  const layout = { x: 0, y: 0, width: 8 * CELL, height: ROW_COUNTS[grid] * CELL };
  const view = await screen.findByTestId(grid);
  // A gesture takes up its new callbacks a moment after a render.
  await act(() => Promise.resolve(fireEvent(view, 'layout', { nativeEvent: { layout } })));
  await act(() => new Promise(setImmediate));

  act(() =>
    fireGestureHandler(getByGestureTestId(`${grid}-${gesture}`), [
      { state: State.BEGAN, ...path[0] },
      ...path.slice(gesture === 'drag' ? 1 : 0).map((point) => ({ state: State.ACTIVE, ...point })),
      { state: endState, ...path.at(-1) },
    ]),
  );
}

export function findCell(name: string, state: { checked?: boolean } = {}) {
  return screen.findByRole('checkbox', { name, ...state });
}
