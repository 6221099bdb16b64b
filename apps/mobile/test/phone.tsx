import { randomUUID } from 'node:crypto';
import { act, render, screen } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { createSession, type SignIn } from '../src/account/session.ts';
import { App } from '../src/app/App.tsx';
import type { Services } from '../src/services/services.ts';
import { createEmitter } from '../src/sync/emitter.ts';
import { createAudioEngine } from './audioEngine.ts';
import { createAudioFiles } from './audioFiles.ts';
import { createAudioFocus } from './audioFocus.ts';
import { createExportFiles } from './exportFiles.ts';
import { createKeyValueStore } from './keyValueStore.ts';
import { createNetwork } from './network.ts';
import { openPage } from './openPage.ts';
import { createSecureStore } from './secureStore.ts';
import { serverUrl } from './server.ts';

// Toasts outlive the app that showed them.
afterEach(() => void toast.dismiss());

interface Launch {
  signedInAs?: SignIn;
  /** The link that starts the app. */
  link?: string;
  /** In place of the usual stand-ins. */
  services?: Partial<Services>;
}

/** Starts the real app against the real server, on a phone of Node's stand-ins. */
export function launchApp({ signedInAs, link, services: overrides }: Launch = {}) {
  const { goOffline, goOnline, ...network } = createNetwork(node);
  const links = createEmitter<string>();
  let initialUrl = link;

  const standIns = {
    ...network,
    serverUrl,
    keyValueStore: createKeyValueStore(),
    secureStore: createSecureStore(),
    createId: randomUUID,
    languageTags: ['en-GB'],
    links: { getInitialUrl: () => initialUrl ?? null, subscribe: links.subscribe },
    haptics: { light: jest.fn(), firm: jest.fn() },
    sharing: {
      shareLink: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
      copyText: jest.fn().mockResolvedValue(undefined),
    },
    pickFile: () => Promise.resolve(null),
    exportFiles: createExportFiles(),
    openPage: jest.fn(openPage),
    keepAwake: jest.fn(() => () => {}),
    reportError: jest.fn(),
    audioEngine: createAudioEngine(node.webAudio),
    audioFocus: createAudioFocus(),
    audioFiles: createAudioFiles(network.fetch),
  };
  const services: Services = { ...standIns, ...overrides };

  if (signedInAs) createSession(services).begin(signedInAs);
  render(<App services={services} />);

  return {
    ...standIns,
    goOffline,
    goOnline,

    openLink(url: string) {
      act(() => links.emit(url));
    },

    /** Closes the app and starts it again, with only what it had stored. */
    restart(nextLink?: string) {
      screen.unmount();
      initialUrl = nextLink;
      render(<App services={services} />);
    },
  };
}
