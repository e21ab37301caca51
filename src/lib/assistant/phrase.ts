import type { ParseError, ParseOptions, PrecisionDigits } from '../coordinates';
import type { AngleUnit, NorthReference } from '../settings';
import type { Lexicon } from './lexicon';
import type { NameIndex } from './nameIndex';
import type { Figure, Token } from './tokens';
import type { Distance, DistanceUnit, Mention } from './types';
import type { Concept } from './vocabulary/types';

export type PhraseContent =
  | { kind: Concept | 'unknown' | 'quotation' }
  | { kind: 'number'; figure: Figure }
  | { kind: 'length'; distance: Distance }
  | { kind: 'angle'; value: number; unit: AngleUnit }
  | { kind: 'precision'; precisionDigits: PrecisionDigits }
  | { kind: 'compassPoint'; bearingDeg: number }
  | { kind: 'north'; north: NorthReference }
  | { kind: 'distanceUnit'; unit: DistanceUnit }
  | { kind: 'angleUnit'; unit: AngleUnit }
  | { kind: 'mention'; mention: Mention; isPartial: boolean }
  | { kind: 'invalidCoordinate'; error: ParseError };

/** One meaning of the tokens from `startIndex` up to `endIndex`, which is exclusive. */
export type Phrase = PhraseContent & { startIndex: number; endIndex: number };
export type PhraseKind = Phrase['kind'];

export type Sentence = {
  text: string;
  tokens: Token[];
  lexicon: Lexicon;
  nameIndex: NameIndex;
  coordinateOptions: ParseOptions;
  /** The unit of a bearing that has none. */
  angleUnit: AngleUnit;
};

export function getSourceText({ text, tokens }: Sentence, startIndex: number, endIndex: number): string {
  return text.slice(tokens[startIndex].start, tokens[endIndex - 1].end);
}

/** The text from the first to the last of `phrases`, which may be in either order. */
export function getPhraseText(sentence: Sentence, phrases: Phrase[]): string {
  const startIndex = Math.min(...phrases.map((phrase) => phrase.startIndex));
  return getSourceText(sentence, startIndex, Math.max(...phrases.map((phrase) => phrase.endIndex)));
}

export function selectPhrases<Kind extends PhraseKind>(
  phrases: Phrase[],
  ...kinds: Kind[]
): (Phrase & { kind: Kind })[] {
  return phrases.filter((phrase): phrase is Phrase & { kind: Kind } => kinds.includes(phrase.kind as Kind));
}

export function hasPhrase(phrases: Phrase[], ...kinds: PhraseKind[]): boolean {
  return phrases.some(({ kind }) => kinds.includes(kind));
}

/** Returns the nearest phrase after (`step` 1) or before (`step` -1) `phrase` whose kind is not in `skippedKinds`. */
export function findNeighbour(
  phrases: Phrase[],
  phrase: Phrase,
  step: 1 | -1,
  skippedKinds: PhraseKind[],
): Phrase | undefined {
  let index = phrases.indexOf(phrase) + step;
  while (phrases[index] && skippedKinds.includes(phrases[index].kind)) index += step;
  return phrases[index];
}

/** Whether the text has a phrase of `nextKind` directly after `phrase`. */
export function isFollowedBy(phrases: Phrase[], phrase: Phrase, nextKind: PhraseKind): boolean {
  return phrases.some(({ kind, startIndex }) => kind === nextKind && startIndex === phrase.endIndex);
}
