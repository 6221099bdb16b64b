import type { AudioNode, Context } from '../webAudio.ts';
import { createBus } from '../workarounds.ts';
import { createKnob, type Knob } from './knob.ts';

export interface StripLevels {
  volume: number;
  pan: number;
  delaySend: number;
  reverbSend: number;
}

/** Where a strip leads. An effect is asked for only once something is sent to it. */
export interface StripOutputs {
  mix: AudioNode;
  delay: () => AudioNode;
  reverb: () => AudioNode;
}

export interface Strip {
  input: AudioNode;
  update(levels: StripLevels): void;
}

/** One track of the mixer: fader, then panner, then the mix and both sends. */
export function createStrip(context: Context, outputs: StripOutputs, levels: StripLevels): Strip {
  const fader = createBus(context, faderGain(levels));
  const panner = context.createStereoPanner();
  panner.pan.value = levels.pan;
  fader.connect(panner);
  panner.connect(outputs.mix);

  function createSend(effect: () => AudioNode, initialLevel: number): (level: number) => void {
    function connect(): Knob {
      const send = createBus(context, initialLevel);
      panner.connect(send);
      send.connect(effect());
      return createKnob(context, send.gain, initialLevel);
    }

    let knob = initialLevel > 0 ? connect() : undefined;
    return (level) => {
      if (level > 0) knob ??= connect();
      knob?.turnTo(level);
    };
  }

  const volume = createKnob(context, fader.gain, faderGain(levels));
  const pan = createKnob(context, panner.pan, levels.pan);
  const setDelaySend = createSend(outputs.delay, levels.delaySend);
  const setReverbSend = createSend(outputs.reverb, levels.reverbSend);

  return {
    input: fader,
    update(next) {
      volume.turnTo(faderGain(next));
      pan.turnTo(next.pan);
      setDelaySend(next.delaySend);
      setReverbSend(next.reverbSend);
    },
  };
}

/**
 * A stereo panner folds one side into the other, which makes the sound louder. Making up for that
 * gives equal power at every position, for mono and stereo samples alike.
 */
function faderGain({ volume, pan }: StripLevels): number {
  const foldedPower = 2 + 2 * Math.sin((Math.abs(pan) * Math.PI) / 2);
  return volume / Math.sqrt(foldedPower);
}
