import type { Phrase, PhraseContent, Sentence } from './phrase';
import { hasConcept, type Token } from './tokens';
import type { Concept } from './vocabulary/types';

const PRECISIONS = [1, 2, 3, 4, 5] as const;
const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
/** These qualify a word and are no phrase by themselves. */
const MARKER_CONCEPTS: Concept[] = ['decimalPoint', 'digitHomophone', 'along'];

/** Reads "1 200" as one number in the languages that write it so, unless the first part can end a new name. */
function readGroupedValue({ text, tokens, lexicon }: Sentence, index: number): number | undefined {
  const [thousands, rest] = tokens.slice(index);
  if (lexicon.decimalSeparator !== ',' || !rest || tokens[index - 1]?.isTerm === false) return undefined;
  const figure = text.slice(thousands.start, rest.end);
  return /^[1-9]\d? \d{3}$/.test(figure) ? Number(figure.replace(' ', '')) : undefined;
}

function readQuantity(sentence: Sentence, startIndex: number): Phrase | undefined {
  const { tokens } = sentence;
  const first = tokens[startIndex];
  const groupedValue = readGroupedValue(sentence, startIndex);
  const value = groupedValue ?? first.figure?.value ?? (hasConcept(first, 'article') ? 1 : null);
  const unitIndex = startIndex + (groupedValue === undefined ? 1 : 2);
  const unit: Token | undefined = tokens[unitIndex];
  if (value === null || !unit || unit.isAfterPause) return undefined;
  const span = { startIndex, endIndex: unitIndex + 1 };
  if (unit.angleUnit) return { kind: 'angle', value, unit: unit.angleUnit, ...span };
  const precisionDigits = hasConcept(unit, 'figures') && PRECISIONS.find((digits) => digits * 2 === value);
  if (precisionDigits) return { kind: 'precision', precisionDigits, ...span };
  // "060 M" is a magnetic bearing, not 60 metres.
  const isBearing = unit.north !== undefined && /^0\d/.test(first.figure?.digits ?? '');
  if (!unit.distanceUnit || isBearing) return undefined;

  // "A mile and a half".
  const halfIndex = span.endIndex + (hasConcept(tokens[span.endIndex], 'and') ? 1 : 0);
  const hasHalf = tokens[halfIndex]?.numeral === 0.5 && !tokens[halfIndex + 1]?.distanceUnit;
  const distance = { value: hasHalf ? value + 0.5 : value, unit: unit.distanceUnit };
  return { kind: 'length', distance, startIndex, endIndex: hasHalf ? halfIndex + 1 : span.endIndex };
}

/** Returns "north", "north north" and "north north east", where each is one of the 16 points. */
function listCompassPoints(tokens: Token[], startIndex: number): Phrase[] {
  const phrases: Phrase[] = [];
  let letters = '';
  for (let index = startIndex; tokens[index]?.compassPoint; index++) {
    if (index > startIndex && tokens[index].isAfterPause) break;
    letters += tokens[index].compassPoint;
    const pointIndex = COMPASS_POINTS.indexOf(letters);
    const bearingDeg = (pointIndex * 360) / COMPASS_POINTS.length;
    if (pointIndex >= 0) phrases.unshift({ kind: 'compassPoint', bearingDeg, startIndex, endIndex: index + 1 });
  }
  return phrases;
}

function listTokenMeanings(token: Token): PhraseContent[] {
  if (token.isQuoted) return [{ kind: 'quotation' }];
  const contents: PhraseContent[] = (token.concepts ?? [])
    .filter((concept) => !MARKER_CONCEPTS.includes(concept))
    .map((concept) => ({ kind: concept === 'and' || concept === 'article' ? 'filler' : concept }));
  // "Grid" is a north wherever it can be one.
  if (token.north) contents.unshift({ kind: 'north', north: token.north });
  if (token.distanceUnit) contents.push({ kind: 'distanceUnit', unit: token.distanceUnit });
  if (token.angleUnit) contents.push({ kind: 'angleUnit', unit: token.angleUnit });
  if (token.figure) contents.push({ kind: 'number', figure: token.figure });
  return contents;
}

/** Returns the phrases from `startIndex` that need neither the waypoints nor the coordinate grammar. */
export function listPlainPhrases(sentence: Sentence, startIndex: number): Phrase[] {
  const token = sentence.tokens[startIndex];
  const quantity = readQuantity(sentence, startIndex);
  if (quantity && token.figure) return [quantity];
  const span = { startIndex, endIndex: startIndex + 1 };
  const phrases = [
    ...(quantity ? [quantity] : []),
    ...listCompassPoints(sentence.tokens, startIndex),
    ...listTokenMeanings(token).map((content) => ({ ...content, ...span })),
  ];
  return phrases.length > 0 ? phrases : [{ kind: 'unknown', ...span }];
}
