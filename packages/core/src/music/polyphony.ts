import type { Song } from '../song/index.ts';
import { withGlide } from './glide.ts';
import { msToFrames, SAMPLE_RATE } from './timing.ts';
import { sampleFramesUsed, voiceEndFrame, type Voice } from './voice.ts';

export const MAX_VOICES = 64;
/** A voice holds its own copy of the audio, so it counts once for each stretch of this length. */
const SAMPLE_FRAMES_PER_VOICE = 5 * SAMPLE_RATE;

interface SoundingVoice {
  voice: Voice;
  endFrame: number;
  chokeGroup: number;
  weight: number;
}

/** The voices that have started and not been cut, oldest first. */
export type Sounding = readonly SoundingVoice[];

/** A voice coming in, and the earlier ones that fade out as it does. */
export interface Entrance {
  voice: Voice;
  cuts: Voice[];
}

/** Lets voices in one by one, by the rules of choke groups, mono, glide and the voice limit. */
export function admitVoices(
  song: Pick<Song, 'samplers'>,
  alreadySounding: Sounding,
  voices: readonly Voice[],
): { entrances: Entrance[]; sounding: Sounding } {
  const entrances: Entrance[] = [];
  let sounding = alreadySounding;

  for (const candidate of voices) {
    const sampler = song.samplers.get(candidate.samplerId);
    if (!sampler) continue;

    const ringing = sounding.filter(({ endFrame }) => endFrame > candidate.startFrame);
    const replaced = sampler.mono ? ringing.filter((other) => isOn(sampler.id, other)) : [];
    const voice = withGlide(candidate, replaced.at(-1)?.voice, msToFrames(sampler.glide));

    const newcomer = toSounding(voice, sampler.chokeGroup);
    const spared = ringing.filter((other) => !replaced.includes(other) && !chokes(newcomer, other));
    const kept = makeRoom(spared, MAX_VOICES - newcomer.weight);

    const cut =
      kept.length === ringing.length ? [] : ringing.filter((other) => !kept.includes(other));
    entrances.push({ voice, cuts: cut.map((other) => other.voice) });
    sounding = [...kept, newcomer];
  }

  return { entrances, sounding };
}

function toSounding(voice: Voice, chokeGroup: number): SoundingVoice {
  const weight = Math.ceil(sampleFramesUsed(voice) / SAMPLE_FRAMES_PER_VOICE);
  return { voice, endFrame: voiceEndFrame(voice), chokeGroup, weight };
}

function isOn(samplerId: string, { voice }: SoundingVoice): boolean {
  return voice.samplerId === samplerId;
}

/** Voices that start together leave each other alone, as the notes of a chord must. */
function chokes(newcomer: SoundingVoice, other: SoundingVoice): boolean {
  const isSameGroup = newcomer.chokeGroup !== 0 && newcomer.chokeGroup === other.chokeGroup;
  return isSameGroup && other.voice.startFrame < newcomer.voice.startFrame;
}

/** The busiest track gives up its oldest voice, so that a wash of cymbals cannot stop a pad. */
function makeRoom(voices: Sounding, room: number): Sounding {
  if (voices.reduce((sum, { weight }) => sum + weight, 0) <= room) return voices;

  const loads = new Map<string, number>();
  for (const { voice, weight } of voices) {
    loads.set(voice.samplerId, (loads.get(voice.samplerId) ?? 0) + weight);
  }

  const heaviestLoad = Math.max(...loads.values());
  const stolen = voices.find(({ voice }) => loads.get(voice.samplerId) === heaviestLoad);
  const others = voices.filter((other) => other !== stolen);
  return makeRoom(others, room);
}
