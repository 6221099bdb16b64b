import { SAMPLE_RATE } from '@stepjam/core/music';
import {
  AudioContext,
  AudioScheduledSourceNode,
  decodeAudioData,
  DelayNode,
  GainNode,
  OfflineAudioContext,
} from 'react-native-audio-api';

import { createEngine } from '../audio/createEngine.ts';
import type { AudioEngine, FilePlayback } from '../audio/ports.ts';

const STUCK_SECONDS = 2;

export function createAudioEngine(): AudioEngine {
  return createEngine({
    classes: { GainNode, DelayNode },
    createLiveContext: () => new AudioContext({ sampleRate: SAMPLE_RATE }),
    createOfflineContext: (frames: number) => new OfflineAudioContext(2, frames, SAMPLE_RATE),
    decode: (file) => decodeAudioData(file, SAMPLE_RATE),
    playFile,
  });
}

/**
 * Uses the node behind the library's `<Audio>` tag, which is the only one that decodes a file as it
 * plays. Decoded whole, the longest song would take 1.2 GB.
 */
function playFile(context: AudioContext, ogg: ArrayBuffer): FilePlayback {
  // It also takes a path, but then a damaged file crashes the app with a double free.
  const file = context.context.createFileSource({ source: ogg, preservesPitch: true });
  if (!file) throw new Error('The file is in a format that needs FFmpeg');

  const source = new AudioScheduledSourceNode(context, file);
  const startSeconds = context.currentTime;
  let hasEnded = false;

  source.onEnded = () => (hasEnded = true);
  // It connects itself to the destination.
  source.start(startSeconds);

  return {
    status() {
      // The only sign of a file that could not be opened is that it never gets going.
      const isStuck = file.currentTime === 0 && context.currentTime > startSeconds + STUCK_SECONDS;
      if (isStuck) return 'failed';
      return hasEnded ? 'ended' : 'playing';
    },

    stop() {
      source.onEnded = null;
      // The engine frees a file only while it is paused: not once it is stopped, or has ended.
      file.pause();
    },
  };
}
