import { UNITS_PER_TURN } from '../bearing';
import { findNeighbour, getPhraseText, selectPhrases, type Phrase, type PhraseKind, type Sentence } from './phrase';
import type { Bearing, Offset, Refusal } from './types';

/** The offset of a command, and the phrases that are not part of it. A `length` marks where it stood. */
export type OffsetSplit = { offset: Offset | null; phrases: Phrase[] };

const LINK_KINDS: PhraseKind[] = ['filler', 'of', 'at', 'to'];
const OFFSET_KINDS: PhraseKind[] = ['angle', 'compassPoint', 'number', 'north', 'distance', 'bearing'];
/** Degrees are given with three digits and mils with four. */
const DEGREE_DIGIT_COUNT = 3;

function listNeighbours(phrases: Phrase[], phrase: Phrase, skippedKinds: PhraseKind[]): (Phrase | undefined)[] {
  return [findNeighbour(phrases, phrase, -1, skippedKinds), findNeighbour(phrases, phrase, 1, skippedKinds)];
}

/** "Bearing 45", "45 true" and "at 045" are bearings. Any other number needs a unit. */
function isUnitlessBearing(phrases: Phrase[], phrase: Phrase & { kind: 'number' }): boolean {
  const isLabelled = listNeighbours(phrases, phrase, LINK_KINDS).some(
    (neighbour) => neighbour?.kind === 'bearing' || neighbour?.kind === 'north',
  );
  const isAfterAt = findNeighbour(phrases, phrase, -1, [])?.kind === 'at';
  return isLabelled || (isAfterAt && phrase.figure.digits.length >= DEGREE_DIGIT_COUNT);
}

/** In "60 degrees magnetic north", "north" only completes the name of the reference. */
function listDirections(phrases: Phrase[]): Phrase[] {
  const directions = selectPhrases(phrases, 'angle', 'compassPoint', 'number');
  const isReferenceName = (phrase: Phrase): boolean =>
    phrase.kind === 'compassPoint' &&
    phrase.bearingDeg === 0 &&
    listNeighbours(phrases, phrase, []).some((neighbour) => neighbour?.kind === 'north');
  const hasAngle = directions.some(({ kind }) => kind === 'angle');
  return hasAngle ? directions.filter((phrase) => !isReferenceName(phrase)) : directions;
}

function readBearing(sentence: Sentence, phrases: Phrase[], direction: Phrase): Bearing | Refusal {
  const [reference, ...otherReferences] = selectPhrases(phrases, 'north');
  const skippedKinds: PhraseKind[] = [
    ...LINK_KINDS,
    'bearing',
    ...(direction.kind === 'angle' ? ['compassPoint' as const] : []),
  ];
  const isDetached = reference && !listNeighbours(phrases, reference, skippedKinds).includes(direction);
  if (isDetached || otherReferences.length > 0) return { problem: { code: 'unclear' } };
  const north = reference?.north ?? null;
  if (direction.kind === 'compassPoint') return { value: direction.bearingDeg, unit: 'deg', north };

  const text = getPhraseText(sentence, [direction]);
  const figure = direction.kind === 'number' ? direction.figure : undefined;
  const { value, unit } = direction.kind === 'angle' ? direction : { value: figure?.value ?? null, unit: null };
  const couldBeDegrees = figure && sentence.angleUnit === 'mil' && figure.digits.length <= DEGREE_DIGIT_COUNT;
  if (value === null || couldBeDegrees) return { problem: { code: 'missingUnit', text } };
  if (value > UNITS_PER_TURN[unit ?? sentence.angleUnit]) return { problem: { code: 'invalidBearing', text } };
  return { value, unit, north };
}

export function splitOffset(sentence: Sentence, phrases: Phrase[]): OffsetSplit | Refusal {
  const strayNumber = selectPhrases(phrases, 'number').find((phrase) => !isUnitlessBearing(phrases, phrase));
  if (strayNumber) return { problem: { code: 'missingUnit', text: getPhraseText(sentence, [strayNumber]) } };
  const lengths = selectPhrases(phrases, 'length');
  const directions = listDirections(phrases);
  if (lengths.length === 0 && directions.length === 0) return { offset: null, phrases };
  if (lengths.length > 1 || directions.length > 1) return { problem: { code: 'unclear' } };
  if (lengths.length === 0) return { problem: { code: 'missingDistance' } };
  if (directions.length === 0) return { problem: { code: 'missingDirection' } };

  const [length] = lengths;
  if (length.distance.value <= 0) return { problem: { code: 'invalidDistance' } };
  const bearing = readBearing(sentence, phrases, directions[0]);
  if ('problem' in bearing) return bearing;
  return {
    offset: { distance: length.distance, bearing },
    phrases: phrases.map((phrase) => (OFFSET_KINDS.includes(phrase.kind) ? { ...phrase, ...length } : phrase)),
  };
}
