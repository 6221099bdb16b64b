import { SAMPLE_RATE, sampleFramesUsed, voiceEndFrame, type Voice } from '@stepjam/core/music';

import { bookLane, type Lane } from '../graph/lanes.ts';
import { tailFrames, type Mix } from '../graph/mixer.ts';
import { BLOCK_FRAMES, MAX_GRAPH_CHANGES } from '../workarounds.ts';
import type { SlotVoice } from './songVoices.ts';

/** A voice takes a little time in every block before its own, so larger sections gain nothing. */
const MAX_SECTION_VOICES = 128;
const MAX_SPAN_FRAMES = 16 * SAMPLE_RATE;
/** Each voice holds a copy of the audio that it plays until the section is done. */
const MAX_SAMPLE_FRAMES = 120 * SAMPLE_RATE;

/** The nodes and connections of each part, at its largest. */
const GRAPH_CHANGES = { mixer: 370, chain: 6, source: 2 };

/** As many voices of one slot as a single offline context can render, with all that rings on. */
export interface Section {
  /** Where it belongs in the song. */
  startFrame: number;
  frames: number;
  /** Timed from the section's start, so that a repeat has equal voices. */
  voices: Voice[];
  sampleFrames: number;
}

interface Draft {
  slotIndex: number;
  firstFrame: number;
  voices: Voice[];
  lanesBySampler: Map<string, Lane[]>;
  graphChanges: number;
  sampleFrames: number;
}

export function* sectionsOf(mix: Mix, voices: Iterable<SlotVoice>): Generator<Section> {
  let draft: Draft | undefined;

  for (const next of voices) {
    if (!mix.samplers.has(next.voice.samplerId)) continue;

    if (draft && !hasRoomFor(draft, next)) {
      yield finish(mix, draft);
      draft = undefined;
    }

    draft ??= startDraft(next);
    add(draft, next.voice);
  }

  if (draft) yield finish(mix, draft);
}

function startDraft({ voice, slotIndex }: SlotVoice): Draft {
  return {
    slotIndex,
    firstFrame: voice.startFrame,
    voices: [],
    lanesBySampler: new Map(),
    graphChanges: GRAPH_CHANGES.mixer,
    sampleFrames: 0,
  };
}

function hasRoomFor(draft: Draft, { voice, slotIndex }: SlotVoice): boolean {
  return (
    slotIndex === draft.slotIndex &&
    draft.voices.length < MAX_SECTION_VOICES &&
    voice.startFrame - draft.firstFrame < MAX_SPAN_FRAMES &&
    draft.sampleFrames + sampleFramesUsed(voice) <= MAX_SAMPLE_FRAMES &&
    draft.graphChanges + GRAPH_CHANGES.chain + GRAPH_CHANGES.source <= MAX_GRAPH_CHANGES
  );
}

function add(draft: Draft, voice: Voice): void {
  const lanes = draft.lanesBySampler.get(voice.samplerId) ?? [];
  const laneCount = lanes.length;
  bookLane(lanes, voice, 0);
  draft.lanesBySampler.set(voice.samplerId, lanes);

  draft.voices.push(voice);
  draft.graphChanges += GRAPH_CHANGES.source + (lanes.length - laneCount) * GRAPH_CHANGES.chain;
  draft.sampleFrames += sampleFramesUsed(voice);
}

function finish(mix: Mix, { firstFrame, voices, sampleFrames }: Draft): Section {
  // A glide moves once a block, so it sounds as it does live only if the blocks fall as they do.
  const hasGlide = voices.some(({ glide }) => glide !== null);
  const startFrame = hasGlide ? firstFrame - (firstFrame % BLOCK_FRAMES) : firstFrame;
  const endFrames = voices.map((voice) => voiceEndFrame(voice) + tailFrames(mix, voice.samplerId));

  return {
    startFrame,
    frames: Math.max(...endFrames) - startFrame,
    voices: voices.map((voice) => ({ ...voice, startFrame: voice.startFrame - startFrame })),
    sampleFrames,
  };
}
