import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en },
    initAsync: false,
    // React Native renders text as text. The route card escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
