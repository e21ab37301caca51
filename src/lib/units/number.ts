export type DecimalSeparator = '.' | ',';

/** On Hermes, `toLocaleString` calls into the platform, which is too slow for every row of a list. */
const separatorsByLanguage: Partial<Record<string, DecimalSeparator>> = {};

export function getDecimalSeparator(language: string): DecimalSeparator {
  return (separatorsByLanguage[language] ??= (1.5).toLocaleString(language).includes(',') ? ',' : '.');
}

/** The locale for `Intl` and `toLocaleString`. Without the extension, some systems give Arabic its own digits. */
export function getFormatLocale(language: string): string {
  return `${language}-u-nu-latn`;
}

/**
 * Figures use Latin digits in every language, as map margins do. They have no digit grouping, because "1.360"
 * reads as two different distances in English and in German.
 */
export function formatDecimal(value: number, fractionDigits: number, separator: DecimalSeparator): string {
  return value.toFixed(fractionDigits).replace('.', separator).replace('-', '−');
}
