// Patterns run on normalized text: upper case, ASCII digits and marks, and single spaces or line breaks.

/** The contents of a character class for the letters of scripts that separate words with spaces. */
export const LETTERS = 'A-Z\\u00C0-\\u024F\\u0370-\\u06FF\\u0900-\\u097F';

export const WORD_END = `(?![${LETTERS}])`;

/** Fails inside a word, a decimal number or a time of day. */
export const TOKEN_END = '(?![0-9A-Z]|[.:]\\d)';

/** Joins the parts into one pattern for `matchAt`. */
export function compilePattern(...parts: (RegExp | string)[]): RegExp {
  return new RegExp(parts.map((part) => (typeof part === 'string' ? part : part.source)).join(''), 'y');
}

/** Matches a pattern from `compilePattern` at exactly `index`. */
export function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

export function getMatchEnd(match: RegExpExecArray): number {
  return match.index + match[0].length;
}

/** Builds an alternation that prefers the longest word. A space in a word is optional. */
export function joinWords(words: readonly string[]): string {
  return [...new Set(words)]
    .sort((first, second) => second.length - first.length)
    .map((word) => word.replace(/\./g, '\\.').replace(/ /g, ' ?'))
    .join('|');
}
