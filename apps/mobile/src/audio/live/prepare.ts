import type { PlayRange } from '@stepjam/core/music';

import type { LiveContext } from '../ports.ts';
import type { Media } from '../samples/media.ts';
import type { SampleBank } from '../samples/sampleBank.ts';
import { createSongSounds } from '../samples/songSounds.ts';
import type { HeardStep, Playable } from '../types.ts';
import { createHeardSong, type Listening } from './heardSong.ts';
import type { Playback } from './playback.ts';
import { playRender, type RenderPlaybackListener } from './playRender.ts';
import { playSample } from './playSample.ts';
import { createScheduler } from './scheduler.ts';

interface PlaybackListener extends RenderPlaybackListener {
  onStep: (step: HeardStep) => void;
}

/** Starts what has been loaded. Only a song has anywhere to move to. */
export type Start = (
  context: LiveContext,
  listener: PlaybackListener,
) => Playback & { moveTo?: (range: PlayRange) => void };

export interface PrepareDependencies {
  samples: SampleBank;
  media: Media;
  getListening: () => Listening;
}

/** Loads what a playable needs. A song goes ahead without the samples that fail. */
export async function prepare(
  playable: Playable,
  { samples, media, getListening }: PrepareDependencies,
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

      return (context, { onEnd }) => playSample(context, sound.value.buffer, onEnd);
    }

    case 'render': {
      const { file } = playable;
      const isLocal = 'uri' in file;
      const uri = isLocal ? file.uri : await media.obtain(file, signal);
      const ogg = await media.read(uri);

      return (context, listener) =>
        playRender(context, ogg, {
          ...listener,
          onFailure() {
            // What was downloaded is not audio. The next try downloads again.
            if (!isLocal) media.remove(uri);
            listener.onFailure();
          },
        });
    }
  }
}
