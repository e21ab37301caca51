import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareService } from '../services/share';

export function createShareService(): ShareService {
  return {
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  };
}
