import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { LocaleService } from '../services/locale';

export function createLocaleService(): LocaleService {
  return {
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    isRightToLeft: () => I18nManager.isRTL,
    setRightToLeft: (isRightToLeft) => {
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
    },
    restartApp: () => reloadAppAsync('The layout direction changed.'),
  };
}
