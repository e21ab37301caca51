const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three digits after a space, an apostrophe, or a comma or full stop that is not the decimal separator. */
const GROUPED_DECIMAL = /^[+-]?[1-9]\d{0,2}([ '’.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
const SINGLE_GROUP = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

function normalizeNumberText(text: string): string {
  return (
    text
      .normalize('NFKC')
      // Both ranges of digits start at a multiple of 16.
      .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(MINUS_SIGNS, '-')
      .replace(ARABIC_DECIMAL_SEPARATOR, '.')
      .trim()
  );
}

/** Reads a typed number in any locale, or returns null. A single comma or full stop is the decimal separator. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeNumberText(text);
  if (DECIMAL.test(normalizedText)) return Number(normalizedText.replace(',', '.'));
  const groupSeparator = GROUPED_DECIMAL.exec(normalizedText)?.[1];
  return groupSeparator ? Number(normalizedText.replaceAll(groupSeparator, '').replace(',', '.')) : null;
}

/** Whether text such as "500,000" reads both as a decimal and as thousands. */
export function hasAmbiguousSeparator(text: string): boolean {
  return SINGLE_GROUP.test(normalizeNumberText(text));
}
