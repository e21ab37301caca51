export type DecimalSeparator = '.' | ',';

/** On Hermes, `toLocaleString` calls into the platform, which is too slow for every row of a list. */
const separatorsByLanguage: Partial<Record<string, DecimalSeparator>> = {};

export function getDecimalSeparator(language: string): DecimalSeparator {
  return (separatorsByLanguage[language] ??= (1.5).toLocaleString(language).includes(',') ? ',' : '.');
}

/**
 * Figures use Latin digits in every language, as map margins do. They have no digit grouping, because "1.360"
 * reads as two different distances in English and in German.
 */
export function formatDecimal(value: number, fractionDigits: number, separator: DecimalSeparator): string {
  return value.toFixed(fractionDigits).replace('.', separator).replace('-', '−');
}

/** Arabic-Indic, Persian and full-width digits. In each block the digit's value is the code's last hexadecimal place. */
const NON_LATIN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Reads a number as typed on any keyboard, with a decimal point or comma. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text
    .trim()
    .replace(NON_LATIN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[,\u066b\uff0e]/, '.')
    .replace(/^[−–]/, '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
