import { addEventListener, getLinkingURL } from 'expo-linking';

import type { Links } from '../services/services.ts';

export const links: Links = {
  getInitialUrl: getLinkingURL,

  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
