import type { QueryClient } from '@tanstack/react-query';

import type { Http } from '../api/http.ts';
import { createSpeaker, realTimer } from '../audio/live/speaker.ts';
import { createPlayer } from '../audio/player.ts';
import type { AudioPorts } from '../audio/ports.ts';
import { createMedia } from '../audio/samples/media.ts';
import { createSampleBank, type SampleBank } from '../audio/samples/sampleBank.ts';
import type { Player } from '../audio/types.ts';
import { findSample } from './sampleQueries.ts';

export interface AccountAudio {
  player: Player;
  samples: SampleBank;
}

interface AccountAudioDependencies {
  ports: AudioPorts;
  http: Http;
  serverUrl: string;
  token: string;
  queryClient: QueryClient;
  reportError: (error: unknown) => void;
}

export function createAccountAudio(dependencies: AccountAudioDependencies): AccountAudio {
  const { ports, http, serverUrl, token, queryClient, reportError } = dependencies;
  const { audioEngine: engine, audioFocus: focus, audioFiles: files } = ports;

  const speaker = createSpeaker({ engine, focus, timer: realTimer, reportError });
  const media = createMedia({ files, serverUrl, token });
  const samples = createSampleBank({
    engine,
    media,
    findSample: (sampleId) => findSample(queryClient, http, sampleId),
  });

  return { samples, player: createPlayer({ speaker, samples, media, reportError }) };
}
