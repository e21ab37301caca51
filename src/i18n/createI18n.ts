import 'intl-pluralrules';

import { createInstance, type BackendModule, type i18n } from 'i18next';

import { en } from './locales/en';
import { TRANSLATION_LOADERS, type TranslatedLanguage } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const bundledTranslations: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, namespace, onRead) => onRead(null, TRANSLATION_LOADERS[language as TranslatedLanguage]()[namespace]),
};

export function createI18n(): i18n {
  const instance = createInstance().use(bundledTranslations);
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    ns: Object.keys(en),
    resources: { en },
    partialBundledLanguages: true,
    initAsync: false,
    // React Native renders text as text. The route card escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
