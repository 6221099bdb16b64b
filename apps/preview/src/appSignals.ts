import type { AppSignals } from '@stepjam/mobile/src/sync/ports.ts';

export const appSignals: AppSignals = {
  subscribe(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;

    window.addEventListener('online', () => listener('network'), { signal });
    document.addEventListener(
      'visibilitychange',
      () => listener(document.hidden ? 'background' : 'foreground'),
      { signal },
    );

    return () => subscription.abort();
  },
};
