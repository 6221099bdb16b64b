import { decay, settle } from '../signal/curves.ts';
import { saturate } from '../signal/effects.ts';
import { filter } from '../signal/filter.ts';
import { noise, oscillator } from '../signal/oscillators.ts';
import { amplify, delay, mix, normalise, type Signal } from '../signal/signal.ts';
import type { Source } from '../sources/source.ts';
import { synthesised } from '../sources/synthesised.ts';

const CLICK_SECONDS = 0.02;
const CLICK_HZ = 3200;
/** The second way in which a drum head rings, as a multiple of the first. */
const SECOND_MODE = 1.83;

function click(gain: number): Signal {
  const burst = amplify(filter(noise(CLICK_SECONDS), 'band', CLICK_HZ), decay(CLICK_SECONDS));
  return amplify(normalise(burst), gain);
}

interface Membrane {
  /** The pitch falls from the first frequency to the second, within `dropSeconds`. */
  hz: [from: number, to: number];
  dropSeconds: number;
  holdSeconds?: number;
  ringSeconds: number;
  clickGain?: number;
  drive: number;
}

/** A falling sine, which is how a drum machine makes its kicks, toms and congas. */
export function membrane(drum: Membrane): Source {
  const { hz, dropSeconds, holdSeconds = 0, ringSeconds, clickGain = 0.1, drive } = drum;

  return synthesised(() => {
    const tone = oscillator('sine', settle(...hz, dropSeconds), holdSeconds + ringSeconds);
    const body = amplify(tone, decay(ringSeconds, holdSeconds));
    return saturate(drive)(mix(body, click(clickGain)));
  });
}

interface Snare {
  shell: { hz: number; seconds: number };
  wires: { hz: [from: number, to: number]; seconds: number; gain: number };
}

/** A ringing shell under a band of noise. */
export function snare({ shell, wires }: Snare): Source {
  function mode(hz: number, seconds: number): Signal {
    return amplify(oscillator('sine', settle(1.6 * hz, hz, 0.04), seconds), decay(seconds));
  }

  return synthesised(() => {
    const [lowHz, highHz] = wires.hz;
    const hiss = normalise(filter(filter(noise(wires.seconds), 'high', lowHz), 'low', highHz));
    const rattle = amplify(amplify(hiss, decay(wires.seconds, 0.015)), wires.gain);
    const overtone = amplify(mode(SECOND_MODE * shell.hz, 0.6 * shell.seconds), 0.5);

    return saturate(1.8)(mix(mode(shell.hz, shell.seconds), overtone, rattle));
  });
}

interface Clap {
  hz: number;
  q: number;
  hands: number;
  spacingSeconds: number;
  tailSeconds: number;
}

/** Bursts of noise in quick succession, the last of which rings on. */
export function clap({ hz, q, hands, spacingSeconds, tailSeconds }: Clap): Source {
  function burst(hand: number, seconds: number): Signal {
    return delay(amplify(noise(seconds, hz + hand), decay(seconds)), hand * spacingSeconds);
  }

  return synthesised(() => {
    const slaps = Array.from({ length: hands }, (_, hand) => burst(hand, 3 * spacingSeconds));
    const tail = amplify(burst(hands - 1, tailSeconds), 0.6);
    const voiced = filter(filter(mix(...slaps, tail), 'band', hz, q), 'high', hz / 2);
    return saturate(1.6)(voiced);
  });
}

type Resonance = [hz: number, gain: number, seconds: number];

/** Something hard, struck once: a rim, a clave or a block, given as the tones at which it rings. */
export function struck(...resonances: Resonance[]): Source {
  return synthesised(() => {
    const tones = resonances.map(([hz, gain, seconds]) =>
      amplify(amplify(oscillator('sine', hz, seconds), decay(seconds)), gain),
    );
    return mix(...tones, click(0.3));
  });
}
