import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '../services/clipboard';

export function createClipboardService(): ClipboardService {
  return {
    getText: () => getStringAsync(),
    setText: async (text) => {
      await setStringAsync(text);
    },
  };
}
