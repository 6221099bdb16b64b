import type { AudioFiles } from '@stepjam/mobile/src/audio/ports.ts';

/** The browser's own HTTP cache stands in for the phone's folder. */
export const audioFiles: AudioFiles = {
  async obtain({ url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`The server answered ${response.status}`);

    return URL.createObjectURL(await response.blob());
  },

  read: async (uri) => (await fetch(uri)).arrayBuffer(),
  remove: (uri) => URL.revokeObjectURL(uri),
  // A page has no way to empty that cache.
  clear() {},
};
