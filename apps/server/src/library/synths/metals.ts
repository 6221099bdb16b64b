import { type Control, decay } from '../signal/curves.ts';
import { filter } from '../signal/filter.ts';
import { noise, oscillator } from '../signal/oscillators.ts';
import { amplify, mix, normalise, type Signal } from '../signal/signal.ts';
import type { Source } from '../sources/source.ts';
import { synthesised } from '../sources/synthesised.ts';

/** The TR-808 makes its cymbals from six clashing square waves, and its cowbell from two. */
const COWBELL_HZ = [540, 800];
const CYMBAL_HZ = [205.3, 304.4, 369.6, 522.7, ...COWBELL_HZ];

function squares(frequenciesHz: number[], seconds: number): Signal {
  return mix(...frequenciesHz.map((hz) => oscillator('square', hz, seconds, hz % 1)));
}

interface Cymbal {
  seconds: number;
  /** Where the sound is brightest. Nothing much below it is left. */
  hz: Control;
  /** Multiplies the frequencies of the squares. */
  tuning?: number;
  noiseGain?: number;
}

export function cymbal({ seconds, hz, tuning = 1, noiseGain = 0 }: Cymbal): Source {
  function brighten(signal: Signal): Signal {
    return normalise(filter(filter(signal, 'band', hz, 1.5), 'high', hz));
  }

  return synthesised(() => {
    const tunedHz = CYMBAL_HZ.map((squareHz) => squareHz * tuning);
    const metal = brighten(squares(tunedHz, seconds));
    const sizzle = amplify(brighten(noise(seconds)), noiseGain);
    return amplify(mix(metal, sizzle), decay(seconds));
  });
}

export function cowbell(seconds: number): Source {
  return synthesised(() => {
    const tone = filter(squares(COWBELL_HZ, seconds), 'band', 900, 2);
    const strike = amplify(tone, decay(0.07));
    return mix(strike, amplify(amplify(tone, decay(seconds)), 0.4));
  });
}
