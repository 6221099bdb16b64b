import type { PlayRange } from '@stepjam/core/music';

import type { ObtainMedia } from '../samples/obtainMedia.ts';
import type { SampleBank } from '../samples/sampleBank.ts';
import { createSongSounds } from '../samples/songSounds.ts';
import type { LiveContext } from '../ports.ts';
import type { HeardStep, Playable } from '../types.ts';
import { createHeardSong, type Listening } from './heardSong.ts';
import type { Playback } from './playback.ts';
import { playRender, playSample, type RecordingListener } from './recordings.ts';
import { createScheduler } from './scheduler.ts';

interface PlaybackListener extends RecordingListener {
  onStep: (step: HeardStep) => void;
}

/** Starts what has been loaded. Only a song has anywhere to move to. */
export type Start = (
  context: LiveContext,
  listener: PlaybackListener,
) => Playback & { moveTo?: (range: PlayRange) => void };

export interface PrepareDependencies {
  samples: SampleBank;
  obtainMedia: ObtainMedia;
  getListening: () => Listening;
}

/** Loads what a playable needs. A song goes ahead without the samples that fail. */
export async function prepare(
  playable: Playable,
  { samples, obtainMedia, getListening }: PrepareDependencies,
  signal: AbortSignal,
): Promise<Start> {
  switch (playable.kind) {
    case 'song': {
      const getSong = createHeardSong(playable.getSong, getListening);
      const sounds = createSongSounds(samples);
      await sounds.follow(getSong());

      return (context, { onStep, onEnd }) =>
        createScheduler({ context, sounds, getSong, range: playable.range, onStep, onEnd });
    }

    case 'sample': {
      const sound = await samples.load(playable.sample.id, playable.sample);
      if (sound.isErr()) throw new Error('The sample could not be loaded');

      return (context, listener) => playSample(context, sound.value.buffer, listener);
    }

    case 'render': {
      const { file } = playable;
      const uri = 'uri' in file ? file.uri : await obtainMedia(file.storagePath, signal);

      return (context, listener) => playRender(context, uri, listener);
    }
  }
}
