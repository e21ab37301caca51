/** Each language's name in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  ar: 'العربية',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  ja: '日本語',
  ko: '한국어',
  pl: 'Polski',
  pt: 'Português',
  ru: 'Русский',
  tr: 'Türkçe',
  uk: 'Українська',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export function isRightToLeftLanguage(language: string): boolean {
  return language === 'ar';
}

/** Resolves the language setting. `systemLanguageTags` are BCP 47 tags, most preferred first. */
export function resolveLanguage(setting: Language | 'system', systemLanguageTags: string[]): Language {
  if (setting !== 'system') return setting;
  const systemLanguages = systemLanguageTags.map((tag) => tag.split('-')[0].toLowerCase());
  return systemLanguages.find((code): code is Language => code in LANGUAGE_NAMES) ?? 'en';
}
