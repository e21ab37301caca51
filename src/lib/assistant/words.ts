import { foldText } from '../waypoints/search';

/** `key` is the folded text. `start` and `end` are offsets into the normalized command. */
export type Word = { key: string; start: number; end: number; isAfterPause: boolean; isQuoted?: boolean };

const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DIRECTION_MARKS = /[\u200b-\u200f\u061c\u2066-\u2069]/g;
const ARABIC_SPELLING_VARIANTS: Record<string, string> = { ة: 'ه', ى: 'ي', ـ: '' };

const FIGURE = /(?:(?<![^\s])\.)?\d+(?:[.,]\d+)*(?:[/⁄]\d+)?/;
const MINUS_SIGN = /(?<![^\s,;:(])[-–](?=\d)/;
const LATIN_WORD = /[a-zA-Z\u00c0-\u024f\u0300-\u036f]+(?:['’]s(?![a-z\u00c0-\u024f]))?/;
const GREEK_OR_CYRILLIC_WORD = /[\u0370-\u052f]+/;
const ARABIC_WORD = /[\u0620-\u065f\u0670-\u06d3]+/;
/** Includes each kana, kanji and hangul syllable, so terms in those scripts match with or without spaces. */
const OTHER_CHARACTER = /[^\s,.;:!?¿¡'’‘ʼ`′"“”„«»「」()、。・،؛؟‐–—-]/;
const WORD = new RegExp(
  [FIGURE, MINUS_SIGN, LATIN_WORD, GREEK_OR_CYRILLIC_WORD, ARABIC_WORD, OTHER_CHARACTER]
    .map(({ source }) => source)
    .join('|'),
  'g',
);
const PAUSE = /[,.;!?、。،؛؟]/;
/** After a digit or a prime, a quotation mark is the sign for seconds. */
const QUOTATION = /(?:(?<![\d'′])["“„]|[«「])([^"“”»」]+)["“”»」]/;

export function normalizeCommand(text: string): string {
  return (
    text
      .replace(/[º˚]/g, '°')
      // NFKC alone would turn "1½" into "11⁄2".
      .replace(/(\d)([¼½¾])/g, '$1 $2')
      .normalize('NFKC')
      .replace(DIRECTION_MARKS, '')
      // Both ranges of digits start at a multiple of 16.
      .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066b/g, '.')
      .replace(/\u066c/g, '')
  );
}

function foldWord(word: string): string {
  if (/^[a-zA-Z\d]+$/.test(word)) return word.toLowerCase();
  return foldText(word)
    .normalize('NFC')
    .replace(/['’]s$/, '')
    .replace(/[ةىـ]/g, (letter) => ARABIC_SPELLING_VARIANTS[letter]);
}

/** Returns the folded words of a term or a name. */
export function listWordKeys(text: string): string[] {
  return (normalizeCommand(text).match(WORD) ?? []).map(foldWord);
}

function splitRange(text: string, rangeStart: number, rangeEnd: number): Word[] {
  let previousEnd = rangeStart;
  return [...text.slice(rangeStart, rangeEnd).matchAll(WORD)].map((match) => {
    const start = rangeStart + match.index;
    const isAfterPause = PAUSE.test(text.slice(previousEnd, start));
    previousEnd = start + match[0].length;
    return { key: foldWord(match[0]), start, end: previousEnd, isAfterPause };
  });
}

/** Splits a normalized command. The first quotation is one word. */
export function splitWords(text: string): Word[] {
  const quotation = QUOTATION.exec(text);
  if (!quotation) return splitRange(text, 0, text.length);
  const start = quotation.index + 1;
  const end = start + quotation[1].length;
  const quotedWord = { key: quotation[1], start, end, isAfterPause: false, isQuoted: true };
  return [...splitRange(text, 0, start), quotedWord, ...splitRange(text, end, text.length)];
}
