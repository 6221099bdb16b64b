import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { Links } from '../services/services.ts';

// Expo remembers the last link for as long as the process lives, and Android can mount the app
// again within it. So each link is cleared once it has been handed over.
export const links: Links = {
  getInitialUrl() {
    const url = getLinkingURL();
    clearInitialURL();

    return url;
  },

  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      clearInitialURL();
      listener(url);
    });

    return () => subscription.remove();
  },
};
