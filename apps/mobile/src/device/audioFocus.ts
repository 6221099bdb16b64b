import { AudioManager } from 'react-native-audio-api';

import type { AudioFocus } from '../audio/ports.ts';

export const audioFocus: AudioFocus = {
  async acquire() {
    // In any other category, the iPhone's silent switch would mute the app.
    AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
    // On Android, this is also the request for the focus.
    AudioManager.observeAudioInterruptions(true);
    await AudioManager.setAudioSessionActivity(true);
  },

  async release() {
    AudioManager.observeAudioInterruptions(false);
    await AudioManager.setAudioSessionActivity(false);
  },

  onLost(listener) {
    const subscriptions = [
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') listener();
      }),
      // Unplugged headphones. Only iOS reports them.
      AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
        if (reason === 'OldDeviceUnavailable') listener();
      }),
    ];

    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
