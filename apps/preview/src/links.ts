import type { Links } from '@stepjam/mobile/src/services/services.ts';

/** A link is opened by putting it after a `#` at the end of the preview's own address. */
function takeLink(): string {
  const link = location.hash.slice(1);
  history.replaceState(null, '', location.pathname + location.search);

  return link;
}

export const links: Links = {
  getInitialUrl: () => takeLink() || null,

  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener('hashchange', () => listener(takeLink()), {
      signal: subscription.signal,
    });

    return () => subscription.abort();
  },
};
