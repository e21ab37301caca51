import { Linking } from 'react-native';

import type { LinksService } from '../services/links';

export function createLinksService(): LinksService {
  return {
    getLaunchUrl: async () => (await Linking.getInitialURL()) ?? null,
    subscribe: (listener) => {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
