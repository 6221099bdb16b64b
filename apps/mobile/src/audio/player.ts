import { createActor, fromCallback } from 'xstate';
import { createStore } from 'zustand/vanilla';

import { createAudition } from './live/audition.ts';
import type { Listening } from './live/heardSong.ts';
import { createOverlay } from './live/overlay.ts';
import { startRun } from './live/run.ts';
import type { Speaker } from './live/speaker.ts';
import type { Media } from './samples/media.ts';
import type { SampleBank } from './samples/sampleBank.ts';
import { transportMachine, type MoveEvent } from './transportMachine.ts';
import type { Playable, Player, PlayerState } from './types.ts';

interface PlayerDependencies {
  speaker: Speaker;
  samples: SampleBank;
  media: Media;
  reportError: (error: unknown) => void;
}

const INITIAL_STATE: PlayerState = {
  status: 'stopped',
  playable: null,
  failedId: null,
  heardStep: null,
  elapsedSeconds: 0,
  trackAlone: null,
  triedSound: null,
};

export function createPlayer(dependencies: PlayerDependencies): Player {
  const { speaker, samples } = dependencies;
  const store = createStore(() => INITIAL_STATE);
  const audition = createAudition(speaker, samples);
  const soundOver = createOverlay(speaker, samples);

  const run = fromCallback<MoveEvent, Playable>(({ input, sendBack, receive }) => {
    function getListening(): Listening {
      const { trackAlone, triedSound } = store.getState();
      const aloneSamplerId = trackAlone?.playableId === input.id ? trackAlone.samplerId : null;
      return { aloneSamplerId, triedSound };
    }

    const running = startRun(input, { ...dependencies, getListening }, sendBack);
    receive(({ range }) => running.moveTo(range));
    return () => running.abandon();
  });

  const transport = createActor(transportMachine.provide({ actors: { run } }));
  transport.subscribe(({ value, context }) => {
    store.setState({ ...context, status: value === 'stopped' ? value : value.active });
  });
  transport.start();

  function silence(): void {
    audition.cancel();
    void soundOver(null);
    speaker.stop();
  }

  function stop(): void {
    silence();
    transport.send({ type: 'STOP' });
  }

  return {
    store,
    stop,
    moveTo: (range) => transport.send({ type: 'MOVE', range }),
    listenAlone: (trackAlone) => store.setState({ trackAlone }),

    play(playable) {
      silence();
      transport.send({ type: 'PLAY', playable });
    },

    interrupt() {
      speaker.close();
      stop();
    },

    audition(song, notes) {
      if (store.getState().status === 'stopped') audition.play(song, notes).catch(staySilent);
    },

    soundOver(sample) {
      soundOver(sample).catch(staySilent);
    },

    trySound(triedSound) {
      if (triedSound) void samples.load(triedSound.sample.id, triedSound.sample);
      store.setState({ triedSound });
    },
  };
}

/** The speaker refuses during a phone call. A tap still does its job, and needs no apology. */
function staySilent(): void {}
