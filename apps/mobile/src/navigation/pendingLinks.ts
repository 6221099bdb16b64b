import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/services.ts';
import { createFolder } from '../sync/folder.ts';
import { useProvided } from '../ui/useProvided.ts';
import { type Link, parseLink } from './parseLink.ts';

interface PendingLinksState {
  signInLink: Link | null;
  /** A song or an invitation. It is stored, as the app may be closed while its mail is read. */
  destination: Link | null;
}

/** Links that were opened, and wait for the app to be ready for them. */
export interface PendingLinks {
  readonly store: StoreApi<PendingLinksState>;
  receive(url: string): void;
  clear(which: keyof PendingLinksState): void;
}

export function createPendingLinks({ links, keyValueStore, serverUrl }: Services): PendingLinks {
  const folder = createFolder(keyValueStore, 'links.v1');
  const store = createStore<PendingLinksState>(() => ({ signInLink: null, destination: null }));

  function receive(url: string): void {
    const link = parseLink(url, serverUrl);
    if (!link) return;
    if (link.name === 'RedeemLink') return store.setState({ signInLink: link });

    void folder.write('destination', url);
    store.setState({ destination: link });
  }

  for (const url of [folder.read<string>('destination'), links.getInitialUrl()]) {
    if (url) receive(url);
  }

  return {
    store,
    receive,
    clear(which) {
      folder.remove(which);
      store.setState({ [which]: null });
    },
  };
}

export const PendingLinksContext = createContext<PendingLinks | null>(null);

export function usePendingLinks(): PendingLinks {
  return useProvided(PendingLinksContext, 'App');
}
