import { msToFrames } from '@stepjam/core/music';
import type { SongSettings } from '@stepjam/core/song';

import type { AudioNode, Context } from '../webAudio.ts';
import { createBus, createDelayBus, createJunction } from '../workarounds.ts';
import type { Effect } from './effect.ts';
import { createKnob, type Knob } from './knob.ts';

/** Each stage doubles the number of reflections, and these spread all 4,096 of them evenly. */
const STAGE_DELAYS_MS = [701, 379, 199, 103, 53, 11.9, 0.41, 6.1, 0.83, 3.1, 1.7, 26.3];
const DAMPING_HZ = 6000;
/** How long the smallest and the largest room take to fall by 60 dB. */
const DECAY_MS = { min: 300, max: 2400 };

export const REVERB_TAIL_FRAMES = STAGE_DELAYS_MS.reduce((sum, ms) => sum + msToFrames(ms), 0);

/** Two signals, each the sum of its nodes. */
interface Rails {
  direct: AudioNode;
  delayed: AudioNode[];
}

/** A ladder of delays with no feedback. It takes a tenth of the time that a convolver does. */
export function createReverb(context: Context, output: AudioNode, settings: SongSettings): Effect {
  const input = createBus(context, inputGain(settings), 1);
  const inputLevel = createKnob(context, input.gain, inputGain(settings));

  const damper = context.createBiquadFilter();
  damper.frequency.value = DAMPING_HZ;
  damper.Q.value = -6;
  const damped = createJunction(context);
  input.connect(damper);
  damper.connect(damped);

  let rails: Rails = { direct: damped, delayed: [damped] };
  const stages = STAGE_DELAYS_MS.map((delayMs) => {
    const stage = createStage(context, rails, delayMs, decayOver(delayMs, settings));
    rails = stage.rails;
    return { delayMs, decay: stage.decay };
  });

  placeAt(context, -1, [rails.direct]).connect(output);
  placeAt(context, 1, rails.delayed).connect(output);

  return {
    input,
    update(next) {
      inputLevel.turnTo(inputGain(next));
      for (const { delayMs, decay } of stages) decay.turnTo(decayOver(delayMs, next));
    },
  };
}

/** Delays and decays one rail, then passes on its sum with the other rail, and their difference. */
function createStage(
  context: Context,
  { direct, delayed }: Rails,
  delayMs: number,
  decay: number,
): { rails: Rails; decay: Knob } {
  const line = createDelayBus(context, { frames: msToFrames(delayMs), channelCount: 1 });
  const reflection = createBus(context, decay, 1);
  const inverted = createBus(context, -1, 1);
  const sum = createJunction(context);

  for (const node of delayed) node.connect(line);
  line.connect(reflection);
  reflection.connect(inverted);
  reflection.connect(sum);
  direct.connect(sum);

  return {
    rails: { direct: sum, delayed: [direct, inverted] },
    decay: createKnob(context, reflection.gain, decay),
  };
}

function placeAt(context: Context, pan: number, nodes: AudioNode[]): AudioNode {
  const sum = createJunction(context);
  const panner = context.createStereoPanner();
  panner.pan.value = pan;

  for (const node of nodes) node.connect(sum);
  sum.connect(panner);
  return panner;
}

function decayOver(ms: number, { reverbSize }: SongSettings): number {
  const decayMs = DECAY_MS.min + (DECAY_MS.max - DECAY_MS.min) * reverbSize;
  return 0.001 ** (ms / decayMs);
}

/** Makes a full send as loud as the dry sound, in a room of any size. */
function inputGain(settings: SongSettings): number {
  const energy = STAGE_DELAYS_MS.reduce(
    (total, ms) => total * (1 + decayOver(ms, settings) ** 2),
    1,
  );
  return 1 / Math.sqrt(energy);
}
