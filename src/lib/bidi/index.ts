/** Unicode bidirectional controls (UAX #9) that keep figures in order inside Arabic text. */
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200F';

const ARABIC_LETTER = /[\u0621-\u064A]/;

export function hasArabicLetters(text: string): boolean {
  return ARABIC_LETTER.test(text);
}

/** Keeps `text` left to right, whatever surrounds it. */
export function isolateLeftToRight(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** Lays out `items` from right to left. Each item keeps its own direction and exchanges no digits with its neighbours. */
export function joinRightToLeft(items: readonly string[], separator: string): string {
  return (
    RIGHT_TO_LEFT_MARK + items.map((item) => FIRST_STRONG_ISOLATE + item + POP_DIRECTIONAL_ISOLATE).join(separator)
  );
}
