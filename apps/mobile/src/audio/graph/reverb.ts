import { msToFrames } from '@stepjam/core/music';
import type { SongSettings } from '@stepjam/core/song';

import type { AudioNode, Context } from '../webAudio.ts';
import { createBus, createDelayBus, createJunction } from '../workarounds.ts';
import type { Effect } from './effect.ts';
import { createKnob } from './knob.ts';

// Each stage doubles the number of reflections, and these delays spread all 4,096 of them evenly.
const DECAYING_STAGES_MS = [701, 379, 199, 103, 53, 26.3];
/** Too short for sound to fade noticeably on its way through. */
const DIFFUSING_STAGES_MS = [0.41, 6.1, 0.83, 3.1, 1.7, 11.9];

const DAMPING_HZ = 6000;
/** How long the smallest and the largest room take to fall by 60 dB. */
const DECAY_MS = { min: 300, max: 2400 };

export const REVERB_TAIL_FRAMES = [...DECAYING_STAGES_MS, ...DIFFUSING_STAGES_MS]
  .map(msToFrames)
  .reduce((sum, frames) => sum + frames);

/** The ladder's two signals. The right one is the sum of its nodes. */
interface Rails {
  left: AudioNode;
  right: AudioNode[];
}

/** A ladder of delays with no feedback, which costs the phone far less than a convolver. */
export function createReverb(context: Context, output: AudioNode, settings: SongSettings): Effect {
  const input = createBus(context, inputGain(settings), 1);
  const inputLevel = createKnob(context, input.gain, inputGain(settings));

  const damped = damp(context, input);
  let rails: Rails = { left: damped, right: [damped] };

  const decays = DECAYING_STAGES_MS.map((ms) => {
    const reflection = createBus(context, decayOver(ms, settings), 1);
    delay(context, rails.right, ms).connect(reflection);
    rails = sumAndDifference(context, rails.left, reflection);

    return { ms, level: createKnob(context, reflection.gain, decayOver(ms, settings)) };
  });

  for (const ms of DIFFUSING_STAGES_MS) {
    rails = sumAndDifference(context, rails.left, delay(context, rails.right, ms));
  }

  placeAt(context, [rails.left], -1).connect(output);
  placeAt(context, rails.right, 1).connect(output);

  return {
    input,
    update(next) {
      inputLevel.turnTo(inputGain(next));
      for (const { ms, level } of decays) level.turnTo(decayOver(ms, next));
    },
  };
}

function damp(context: Context, input: AudioNode): AudioNode {
  const lowPass = context.createBiquadFilter();
  lowPass.frequency.value = DAMPING_HZ;
  lowPass.Q.value = -6;

  return feed(createJunction(context), [feed(lowPass, [input])]);
}

function delay(context: Context, inputs: AudioNode[], ms: number): AudioNode {
  return feed(createDelayBus(context, { frames: msToFrames(ms), channelCount: 1 }), inputs);
}

function sumAndDifference(context: Context, direct: AudioNode, reflection: AudioNode): Rails {
  const inverted = feed(createBus(context, -1, 1), [reflection]);
  return { left: feed(createJunction(context), [direct, reflection]), right: [direct, inverted] };
}

function placeAt(context: Context, inputs: AudioNode[], pan: number): AudioNode {
  const panner = context.createStereoPanner();
  panner.pan.value = pan;

  return feed(panner, [feed(createJunction(context), inputs)]);
}

function feed(node: AudioNode, inputs: AudioNode[]): AudioNode {
  for (const input of inputs) input.connect(node);
  return node;
}

function decayOver(ms: number, { reverbSize }: SongSettings): number {
  const decayMs = DECAY_MS.min + (DECAY_MS.max - DECAY_MS.min) * reverbSize;
  return 0.001 ** (ms / decayMs);
}

/** Makes a full send as loud as the dry sound, in a room of any size. */
function inputGain(settings: SongSettings): number {
  const energy = DECAYING_STAGES_MS.reduce(
    (total, ms) => total * (1 + decayOver(ms, settings) ** 2),
    2 ** DIFFUSING_STAGES_MS.length,
  );
  return 1 / Math.sqrt(energy);
}
