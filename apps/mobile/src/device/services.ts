import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { fetch } from 'expo/fetch';

import type { OpenPage } from '../services/openPage.ts';
import type { Services } from '../services/services.ts';
import { appSignals } from './appSignals.ts';
import { createAudioEngine } from './audioEngine.ts';
import { audioFiles } from './audioFiles.ts';
import { audioFocus } from './audioFocus.ts';
import { exportFiles } from './exportFiles.ts';
import { haptics } from './haptics.ts';
import { keepAwake } from './keepAwake.ts';
import { openKeyValueStore } from './keyValueStore.ts';
import { links } from './links.ts';
import { reportError } from './monitoring.ts';
import { openSocket } from './openSocket.ts';
import { pickFile } from './pickFile.ts';
import { secureStore } from './secureStore.ts';
import { sharing } from './sharing.ts';

export function createServices(serverUrl: string, openPage: OpenPage): Services {
  return {
    serverUrl,
    fetch,
    openSocket,
    appSignals,
    keyValueStore: openKeyValueStore(),
    secureStore,
    createId: randomUUID,
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    links,
    haptics,
    sharing,
    pickFile,
    exportFiles,
    openPage,
    keepAwake,
    reportError,
    audioEngine: createAudioEngine(),
    audioFocus,
    audioFiles,
  };
}
