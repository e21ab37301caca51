import { findNeighbour, getPhraseText, selectPhrases, type Phrase, type PhraseKind, type Sentence } from './phrase';

/** The name that a command gives to a new waypoint, and the phrases that are not part of it. */
export type NameSplit = { name: string | null; phrases: Phrase[] };

const NAME_KINDS: PhraseKind[] = ['unknown', 'number', 'compassPoint', 'waypoint', 'track', 'start', 'stop'];
const NEVER_NAME_KINDS: PhraseKind[] = ['length', 'angle', 'negation', 'mention', 'invalidCoordinate'];
/** More digits may be a grid. */
const MAX_NAME_DIGIT_COUNT = 4;
/** More words may be a description of the place. Longer names need quotation marks. */
const MAX_NAME_WORD_COUNT = 3;

/** An unquoted name ends at a pause or at the first phrase that can be part of a place. */
function takeNamePhrases(sentence: Sentence, phrases: Phrase[]): Phrase[] {
  const namePhrases: Phrase[] = [];
  let digitCount = 0;
  for (const phrase of phrases) {
    const previous = namePhrases.at(-1);
    const isAfterPause = previous && sentence.tokens[Math.max(previous.startIndex, phrase.startIndex)].isAfterPause;
    if (phrase.kind === 'number') digitCount += phrase.figure.digits.length;
    const isAllowed = previous ? NAME_KINDS.includes(phrase.kind) : !NEVER_NAME_KINDS.includes(phrase.kind);
    const isOffsetWithoutUnit = previous?.kind === 'number' && phrase.kind === 'compassPoint';
    if (!isAllowed || isOffsetWithoutUnit || isAfterPause || digitCount > MAX_NAME_DIGIT_COUNT) break;
    if (getPhraseText(sentence, [...namePhrases, phrase]).split(/\s+/).length > MAX_NAME_WORD_COUNT) break;
    namePhrases.push(phrase);
  }
  return namePhrases;
}

export function splitNewName(sentence: Sentence, phrases: Phrase[]): NameSplit {
  const [marker] = selectPhrases(phrases, 'named');
  const [quotation] = selectPhrases(phrases, 'quotation');
  const isQuotedOrigin = quotation && ['from', 'of'].includes(findNeighbour(phrases, quotation, -1, [])?.kind ?? '');

  let namePhrases: Phrase[] = [];
  if (quotation && !isQuotedOrigin) namePhrases = [quotation];
  else if (marker) namePhrases = takeNamePhrases(sentence, phrases.slice(phrases.indexOf(marker) + 1));
  if (namePhrases.length === 0) return { name: null, phrases };
  return {
    name: getPhraseText(sentence, namePhrases).trim(),
    phrases: phrases.filter((phrase) => phrase !== marker && !namePhrases.includes(phrase)),
  };
}
