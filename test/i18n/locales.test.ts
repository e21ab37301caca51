import { createI18n } from '../../src/i18n/createI18n';
import { en } from '../../src/i18n/locales/en';
import { TRANSLATION_LOADERS, type TranslatedLanguage } from '../../src/i18n/translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(value: unknown, path: string[] = []): [string, string][] {
  if (typeof value === 'string') return [[path.join('.'), value]];
  return Object.entries(value as object).flatMap(([key, child]) => flattenStrings(child, [...path, key]));
}

function getPluralCategories(language: string) {
  return new Intl.PluralRules(language).resolvedOptions().pluralCategories;
}

const englishStrings = new Map(flattenStrings(en));

/** The English keys, with each plural expanded to the forms of `language`. */
function listExpectedKeys(language: string) {
  const keys = [...englishStrings.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? getPluralCategories(language).map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );
  return [...new Set(keys)];
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/\{\{[^}]+\}\}/g))].sort();
}

/** A plural form that stands for one number only, such as the Arabic dual, may leave the count out. */
function canOmitCount(language: string, key: string) {
  const rules = new Intl.PluralRules(language);
  const counts = Array.from({ length: 200 }, (_, count) => count);
  return PLURAL_SUFFIX.test(key) && counts.filter((count) => key.endsWith(`_${rules.select(count)}`)).length === 1;
}

function hasEnglishPlaceholders(language: string, [key, text]: [string, string]) {
  const englishText = englishStrings.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
  const isRequired = (placeholder: string) => !(placeholder.startsWith('{{count') && canOmitCount(language, key));
  return listPlaceholders(text).filter(isRequired).join() === listPlaceholders(englishText).filter(isRequired).join();
}

describe.each(Object.keys(TRANSLATION_LOADERS) as TranslatedLanguage[])('locale %s', (language) => {
  const strings = new Map(flattenStrings(TRANSLATION_LOADERS[language]()));
  const expectedKeys = listExpectedKeys(language);

  it('has every English key, in each plural form of the language', () => {
    expect(expectedKeys.filter((key) => !strings.get(key))).toEqual([]);
  });

  it('has no other keys', () => {
    expect([...strings.keys()].filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  it('keeps the placeholders of each string', () => {
    expect([...strings].filter((entry) => !hasEnglishPlaceholders(language, entry))).toEqual([]);
  });

  it('applies as soon as the language changes', () => {
    const i18n = createI18n();
    void i18n.changeLanguage(language);
    expect(i18n.t('shell:welcome.start')).toBe(strings.get('shell.welcome.start'));
  });
});
