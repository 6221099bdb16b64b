import { randomUUID } from 'node:crypto';
import {
  createNote,
  createSampler,
  DRUM_PITCH,
  setPatternLength,
  updateNote,
  updateSampler,
  updateSong,
  type Change,
} from '@stepjam/core/song';
import { arrange } from '@stepjam/core/test/arrange';
import { listKits } from '@stepjam/mobile/src/api/library.ts';
import { orThrow } from '@stepjam/mobile/src/api/orThrow.ts';
import type { Person } from '@stepjam/mobile/test/person.ts';

const VELOCITIES: Record<string, number | undefined> = { X: 124, x: 84, o: 48 };

type Part = (pattern: number) => Change[];
type Chord = [step: number, lengthSteps: number, ...pitches: number[]];

/** One character a step: loud, soft, ghost or rest. */
function hits(samplerId: string, rhythm: string): Part {
  return (pattern) =>
    [...rhythm].flatMap((mark, step) => {
      const velocity = VELOCITIES[mark];
      const place = { pattern, samplerId, step, pitch: DRUM_PITCH };

      return velocity === undefined ? [] : createNote(place, { velocity });
    });
}

function notes(samplerId: string, ...chords: Chord[]): Part {
  return (pattern) =>
    chords.flatMap(([step, lengthSteps, ...pitches]) =>
      pitches.map((pitch) =>
        createNote({ pattern, samplerId, step, pitch }, { lengthSteps, velocity: 127 }),
      ),
    );
}

/** Two people make a boom-bap song, a gesture at a time. Returns its id. */
export async function makeBeat(drummer: Person, bassist: Person): Promise<string> {
  const { id } = await drummer.createSong({ title: 'Night Bus' });
  await drummer.bringIn(id, bassist);

  const kits = await orThrow(listKits(drummer.http));
  const sounds = kits.filter((kit) => kit.id === 'boom-bap').flatMap((kit) => kit.samplers);
  const tracks = sounds.map((sound) => createSampler(randomUUID(), sound));
  const [kick = '', snare = '', hat = '', openHat = '', tambourine = '', bass = '', piano = ''] =
    tracks.map(({ entityId }) => entityId);

  const kicks = hits(kick, 'X.....x.X.X.....X.....x...X..x..');
  const snares = hits(snare, '....X..o....X.......X..o....X..o');
  const hats = hits(hat, 'X.x.X.x.X.x.X.oxX.x.X.x.X.x.X.x.');
  const openHats = hits(openHat, '..........x...................x.');
  const shakes = hits(tambourine, '.o.x.o.x.o.x.o.x.o.x.o.x.o.x.o.x');
  const bassLine = notes(
    bass,
    [0, 3, 36],
    [3, 1, 43],
    [4, 2, 46],
    [6, 2, 39],
    [10, 3, 41],
    [16, 6, 44],
  );
  const chords = notes(piano, [0, 8, 60, 63, 67, 70], [10, 6, 65, 68, 72], [16, 14, 56, 60, 63]);

  const groove = [kicks, snares, hats, openHats, shakes, bassLine, chords];
  const fill = (pattern: number, parts: Part[]): Change[] => [
    setPatternLength(pattern, 2),
    ...parts.flatMap((part) => part(pattern)),
  ];
  const lastHat = { pattern: 2, samplerId: hat, step: 15, pitch: DRUM_PITCH };

  await drummer.edit(id, tracks);
  await drummer.edit(id, [updateSong(id, { swing: 32 })]);
  await bassist.edit(id, fill(1, [hats, chords]));
  await drummer.edit(id, fill(2, [kicks, snares, hats, openHats, shakes]));
  await drummer.edit(id, fill(4, [kicks, snares, bassLine]));
  await drummer.edit(id, [updateSampler(snare, { pan: 0.24, delaySend: 0.18 })]);
  await drummer.edit(id, [updateSong(id, { bpm: 92 })]);
  await bassist.edit(id, chords(2));
  await bassist.edit(id, bassLine(2));
  await drummer.edit(id, fill(3, groove));
  await drummer.edit(id, [updateNote(lastHat, { roll: 3 })]);
  await bassist.edit(id, arrange(1, 1, 2, 2, 2, 3, 4, 4, 0, 1, 2, 3, 4, 1));
  await drummer.edit(id, [updateSampler(snare, { reverbSend: 0.4 })]);

  return id;
}
