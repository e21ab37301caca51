import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FlagsService } from '../services/flags';

export function createFlagsService(): FlagsService {
  return {
    isSet: async (name) => (await AsyncStorage.getItem(name)) !== null,
    set: (name) => AsyncStorage.setItem(name, 'true'),
  };
}
