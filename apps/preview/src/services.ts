import type { Services } from '@stepjam/mobile/src/services/services.ts';

import { appSignals } from './appSignals.ts';
import { audioEngine } from './audioEngine.ts';
import { audioFiles } from './audioFiles.ts';
import { audioFocus } from './audioFocus.ts';
import { createExportFiles } from './exportFiles.ts';
import { keyValueStore } from './keyValueStore.ts';
import { links } from './links.ts';
import { openPage } from './openPage.ts';
import { openSocket } from './openSocket.ts';
import { pickFile } from './pickFile.ts';
import { shareFile } from './shareFile.ts';

/** `?server=` points the preview at another server than the one that it was built for. */
const serverUrl =
  new URLSearchParams(location.search).get('server') ?? String(process.env.EXPO_PUBLIC_SERVER_URL);

export const services: Services = {
  serverUrl,
  fetch: (url, options) => fetch(url, options),
  openSocket,
  appSignals,
  keyValueStore,
  secureStore: {
    getItem: (key) => localStorage.getItem(key),
    setItemAsync: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
    deleteItemAsync: (key) => Promise.resolve(localStorage.removeItem(key)),
  },
  createId: () => crypto.randomUUID(),
  languageTags: navigator.languages,
  links,
  haptics: { light: () => {}, firm: () => {} },
  sharing: {
    shareLink: ({ url, title }) => Promise.resolve(void prompt(title, url)),
    shareFile,
    copyText: (text) => navigator.clipboard.writeText(text),
  },
  pickFile,
  exportFiles: createExportFiles(),
  openPage,
  keepAwake: () => () => {},
  reportError: console.error,
  audioEngine,
  audioFocus,
  audioFiles,
};
