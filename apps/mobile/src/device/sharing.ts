import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import type { Sharing } from '../services/services.ts';
import { shareFile } from './shareFile.ts';

export const sharing: Sharing = {
  async shareLink({ url, title }) {
    // Android ignores `url`, and iOS would share the link twice if it were in `message` too.
    await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, {
      subject: title,
    });
  },

  shareFile,

  async copyText(text) {
    await setStringAsync(text);
  },
};
