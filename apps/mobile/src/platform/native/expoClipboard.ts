import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../coreAdapters';

export const expoClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
