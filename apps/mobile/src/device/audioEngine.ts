import { SAMPLE_RATE } from '@stepjam/core/music';
import {
  AudioContext,
  decodeAudioData,
  DelayNode,
  GainNode,
  OfflineAudioContext,
} from 'react-native-audio-api';

import { createEngine } from '../audio/createEngine.ts';
import type { AudioEngine, FilePlayback } from '../audio/ports.ts';

export function createAudioEngine(): AudioEngine {
  return createEngine({
    classes: { GainNode, DelayNode },
    createLiveContext: () => new AudioContext({ sampleRate: SAMPLE_RATE }),
    createOfflineContext: (frames) => new OfflineAudioContext(2, frames, SAMPLE_RATE),
    decode: (file) => decodeAudioData(file, SAMPLE_RATE),
    playFile,
  });
}

/**
 * Uses the node behind the library's `<Audio>` tag, which is the only one that decodes a file as it
 * plays. Decoded whole, the longest song would take 1.2 GB.
 */
function playFile(context: AudioContext, uri: string): FilePlayback {
  const path = decodeURIComponent(uri.replace(/^file:\/\//, ''));
  const source = context.context.createFileSource({ source: path, preservesPitch: true });
  if (!source?.duration) throw new Error('The file is not playable audio');

  // It connects itself to the destination.
  source.start(context.currentTime);

  return {
    hasEnded: () => source.currentTime >= source.duration,
    stop: () => source.stop(context.currentTime),
    close: () => source.disconnect(),
  };
}
