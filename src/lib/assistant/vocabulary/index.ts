/* eslint-disable @typescript-eslint/no-require-imports -- A vocabulary is evaluated only when its language is used. */
import type { Language } from '../../settings';
import type { Vocabulary } from './types';

const LOADERS: Record<Language, () => { vocabulary: Vocabulary }> = {
  en: () => require('./en'),
} as Record<Language, () => { vocabulary: Vocabulary }>;

export function loadVocabulary(language: Language): Vocabulary {
  return (LOADERS[language] ?? LOADERS.en)().vocabulary;
}
