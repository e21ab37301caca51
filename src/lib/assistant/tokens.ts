import type { Lexicon, Meanings } from './lexicon';
import type { Concept } from './vocabulary/types';
import { splitWords, type Word } from './words';

/** `digits` keeps leading zeros. `value` is null for a figure that is no single number, such as "51.5,0.12". */
export type Figure = { digits: string; value: number | null };

/** A term, a number or an unknown word. */
export type Token = Word & Meanings & { isTerm: boolean; figure?: Figure };

const MIN_STEM_LENGTH = 2;

export function hasConcept(token: Token | undefined, concept: Concept): boolean {
  return token?.concepts?.includes(concept) ?? false;
}

/** Splits a word that consists of prefixes and one term. */
function splitPrefixes(key: string, lexicon: Lexicon): string[] | undefined {
  if (lexicon.terms.has(key)) return [key];
  for (const prefix of lexicon.prefixes) {
    const rest = key.startsWith(prefix) ? splitPrefixes(key.slice(prefix.length), lexicon) : undefined;
    if (rest) return [prefix, ...rest];
  }
  return undefined;
}

function splitSuffix(key: string, { suffixes }: Lexicon): string[] | undefined {
  const suffix = suffixes.find((ending) => key.endsWith(ending) && key.length - ending.length >= MIN_STEM_LENGTH);
  return suffix === undefined ? undefined : [key.slice(0, -suffix.length), suffix];
}

function splitAffixes(word: Word, lexicon: Lexicon): Word[] {
  const keys = splitPrefixes(word.key, lexicon) ?? splitSuffix(word.key, lexicon) ?? [word.key];
  let start = word.start;
  return keys.map((key, index) => {
    const end = index === keys.length - 1 ? word.end : Math.min(start + key.length, word.end);
    const part = { key, start, end, isAfterPause: index === 0 && word.isAfterPause };
    start = end;
    return part;
  });
}

/** Returns the longest term that starts at `words[index]`, with its word count. */
function matchTerm(words: Word[], index: number, lexicon: Lexicon): { token: Token; wordCount: number } | undefined {
  let match;
  let key = '';
  for (let wordCount = 1; wordCount <= lexicon.maxTermWordCount; wordCount++) {
    const word = words[index + wordCount - 1];
    if (!word || word.isQuoted || (wordCount > 1 && word.isAfterPause)) break;
    key = wordCount === 1 ? word.key : `${key} ${word.key}`;
    const meanings = lexicon.terms.get(key);
    if (meanings) match = { token: { ...words[index], ...meanings, key, end: word.end, isTerm: true }, wordCount };
  }
  return match;
}

export function tokenize(text: string, lexicon: Lexicon): Token[] {
  const words = splitWords(text);
  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    if (!words[index].isQuoted && !matchTerm(words, index, lexicon)) {
      words.splice(index, 1, ...splitAffixes(words[index], lexicon));
    }
    const match = matchTerm(words, index, lexicon);
    tokens.push(match?.token ?? { ...words[index], isTerm: false });
    index += match?.wordCount ?? 1;
  }
  return tokens;
}
