import type { ResourceLanguage } from 'i18next';

import type { Language } from '../lib/settings';

export type TranslatedLanguage = Exclude<Language, 'en'>;

/** Each file holds every namespace of one language. Only the language in use is evaluated. */
export const TRANSLATION_LOADERS: Record<TranslatedLanguage, () => ResourceLanguage> = {
  ar: () => require('./locales/ar.json'),
  de: () => require('./locales/de.json'),
  es: () => require('./locales/es.json'),
  fr: () => require('./locales/fr.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  pl: () => require('./locales/pl.json'),
  pt: () => require('./locales/pt.json'),
  ru: () => require('./locales/ru.json'),
  tr: () => require('./locales/tr.json'),
  uk: () => require('./locales/uk.json'),
};
