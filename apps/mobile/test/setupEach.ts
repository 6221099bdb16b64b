import { configure } from '@testing-library/react-native';
import type { OggVorbisDecoder } from '@wasm-audio-decoders/ogg-vorbis';
import type * as WebAudio from 'node-web-audio-api';
import type { WebSocket } from 'ws';

declare global {
  /** Node's own modules, which `environment.js` brings into Jest's sandbox. */
  var node: {
    fetch: typeof fetch;
    WebSocket: typeof WebSocket;
    webAudio: typeof WebAudio;
    OggVorbisDecoder: typeof OggVorbisDecoder;
  };
  var IS_REACT_ACT_ENVIRONMENT: boolean | undefined;
}

// Expo's fetch is native, so its stand-in here is Node's.
globalThis.fetch = node.fetch;

configure({ asyncUtilTimeout: 30_000 });

// A real server answers when it likes, never inside `act`, so tests wait for what they expect.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
