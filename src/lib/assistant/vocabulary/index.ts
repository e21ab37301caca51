/* eslint-disable @typescript-eslint/no-require-imports -- A vocabulary is evaluated only when its language is used. */
import type { Language } from '../../settings';
import type { Vocabulary } from './types';

const LOADERS: Record<Language, () => { vocabulary: Vocabulary }> = {
  ar: () => require('./ar'),
  de: () => require('./de'),
  en: () => require('./en'),
  es: () => require('./es'),
  fr: () => require('./fr'),
  ja: () => require('./ja'),
  ko: () => require('./ko'),
  pl: () => require('./pl'),
  pt: () => require('./pt'),
  ru: () => require('./ru'),
  tr: () => require('./tr'),
  uk: () => require('./uk'),
};

export function loadVocabulary(language: Language): Vocabulary {
  return LOADERS[language]().vocabulary;
}
