import { SAMPLE_RATE } from '@stepjam/core/music';
import { createEngine } from '@stepjam/mobile/src/audio/createEngine.ts';
import type { AudioEngine } from '@stepjam/mobile/src/audio/ports.ts';

export const audioEngine: AudioEngine = createEngine({
  classes: { GainNode, DelayNode },
  createLiveContext: () => new AudioContext({ sampleRate: SAMPLE_RATE }),
  createOfflineContext: (frames: number) => new OfflineAudioContext(2, frames, SAMPLE_RATE),
  decode: (file) => new OfflineAudioContext(2, 1, SAMPLE_RATE).decodeAudioData(file),

  playFile(_context, ogg) {
    const audio = new Audio(URL.createObjectURL(new Blob([ogg], { type: 'audio/ogg' })));
    audio.autoplay = true;

    return {
      status() {
        if (audio.error) return 'failed';
        return audio.ended ? 'ended' : 'playing';
      },
      stop() {
        audio.pause();
        URL.revokeObjectURL(audio.src);
      },
    };
  },
});
