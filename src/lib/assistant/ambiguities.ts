import { findNeighbour, isFollowedBy, selectPhrases, type Phrase, type PhraseKind, type Sentence } from './phrase';
import { hasConcept } from './tokens';

const DIRECTION_KINDS: PhraseKind[] = ['angle', 'number', 'bearing', 'north', 'compassPoint'];

/** In "waypoint point five km" the second noun is a decimal point without its zero. */
function hasRepeatedNoun(phrases: Phrase[]): boolean {
  return phrases.some(({ kind }, index) => kind === 'waypoint' && phrases[index + 1]?.kind === 'waypoint');
}

/** "Mark point five km north" is 0.5 km or 5 km. An article settles it: "mark a point five km north". */
function hasBareDecimalPoint({ tokens }: Sentence, phrases: Phrase[]): boolean {
  return selectPhrases(phrases, 'waypoint').some((noun) => {
    const digit = tokens[noun.endIndex]?.numeral;
    const isBeforeDigitWord = digit !== undefined && digit >= 1 && digit <= 9 && isFollowedBy(phrases, noun, 'length');
    const hasArticle = hasConcept(tokens[noun.startIndex - 1], 'article');
    return isBeforeDigitWord && !hasArticle && hasConcept(tokens[noun.startIndex], 'decimalPoint');
  });
}

/** In "bearing to grid 712 479", "grid" labels the coordinate and names no north. */
function hasNorthAsLabel(phrases: Phrase[]): boolean {
  const coordinates = selectPhrases(phrases, 'mention').filter(({ mention }) => mention.candidates[0].reading);
  return selectPhrases(phrases, 'north').some(
    ({ north, endIndex }) => north === 'grid' && coordinates.some(({ startIndex }) => startIndex === endIndex),
  );
}

/** "To fifty metres" may be a misheard "two fifty metres". A figure of another length does not combine with a digit. */
function hasMisheardDigit({ tokens }: Sentence, phrases: Phrase[]): boolean {
  return selectPhrases(phrases, 'length', 'angle', 'number').some(
    ({ startIndex }) =>
      hasConcept(tokens[startIndex - 1], 'digitHomophone') && /^\d\d$/.test(tokens[startIndex].figure?.digits ?? ''),
  );
}

/** "Along Cairn" names neither a destination nor an origin. */
function hasAlongWithoutDirection({ tokens }: Sentence, phrases: Phrase[]): boolean {
  return selectPhrases(phrases, 'at').some((adposition) => {
    const noun = findNeighbour(phrases, adposition, 1, ['filler']);
    return hasConcept(tokens[adposition.startIndex], 'along') && !(noun && DIRECTION_KINDS.includes(noun.kind));
  });
}

/** Whether `phrases` gives a word a meaning that its neighbours make doubtful. */
export function isAmbiguousReading(sentence: Sentence, phrases: Phrase[]): boolean {
  return (
    hasRepeatedNoun(phrases) ||
    hasBareDecimalPoint(sentence, phrases) ||
    hasNorthAsLabel(phrases) ||
    hasMisheardDigit(sentence, phrases) ||
    hasAlongWithoutDirection(sentence, phrases)
  );
}
