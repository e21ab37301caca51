// Turns a pair of angles into its readings: which one is the latitude, and which sign each has.
import { decodeLatitudeLongitude, type AngleFormat } from '../latitudeLongitude';
import type { AngleFields } from '../types';
import type { Angle } from './angle';
import type { AngleComponent } from './angleComponent';
import { judgePair, readAnglePair, type AnglePair } from './anglePair';
import { addInterpretation, createCandidate, createRefusal, getPrecisionDigits } from './candidate';
import type { Attempt, Candidate, ReaderContext } from './candidate';
import { getCertainDirection, isLatitudeDirection, listDirectionPairs, type Direction } from './hemispheres';
import { findForeignLetterEnd, getOrderHint, readLeadingQuadrant, readQuadrant } from './pairContext';
import { isNearAny } from './proximity';

type DirectedAngle = { angle: Angle; direction: Direction };

/** Where the text of a reading puts the hemispheres. It follows the input, to be easy to compare with it. */
type Spelling = 'prefix' | 'suffix' | 'sign';

const FORMATS: AngleFormat[] = ['dd', 'ddm', 'dms'];
const MARKS = ['°', '′', '″'];
const METRES_PER_DEGREE = 111_120;

function isNegative(direction: Direction): boolean {
  return direction === 'S' || direction === 'W';
}

function formatAngle({ angle: { fields }, direction }: DirectedAngle, spelling: Spelling): string {
  const marked = fields.map((field, index) => field + MARKS[index]).join('');
  if (spelling === 'sign') return (isNegative(direction) ? '-' : '') + (fields.length === 1 ? fields[0] : marked);
  return spelling === 'prefix' ? direction + marked : marked + direction;
}

function getAngleFields({ angle, direction }: DirectedAngle): AngleFields {
  const [degrees, minutes, seconds] = angle.fields.map(Number);
  return { isNegative: isNegative(direction), degrees, minutes, seconds };
}

function getStepM({ fields, decimalCount }: Angle): number {
  return METRES_PER_DEGREE / 60 ** (fields.length - 1) / 10 ** decimalCount;
}

function attemptPair(angles: DirectedAngle[], spelling: Spelling, context: ReaderContext): Attempt {
  const [latitude, longitude] = isLatitudeDirection(angles[0].direction) ? angles : [angles[1], angles[0]];
  const fields = { latitude: getAngleFields(latitude), longitude: getAngleFields(longitude) };
  const written = (spelling === 'sign' ? [latitude, longitude] : angles).map((angle) => formatAngle(angle, spelling));
  return {
    result: decodeLatitudeLongitude(fields, context.datum),
    format: FORMATS[Math.max(latitude.angle.fields.length, longitude.angle.fields.length) - 1],
    text: written.join(spelling === 'sign' ? ', ' : ' '),
    precisionDigits: getPrecisionDigits(Math.min(getStepM(latitude.angle), getStepM(longitude.angle))),
  };
}

/** A minus sign makes the angle south or west, whatever its hemisphere: "-74 E" and "-74 W" are both in use. */
function listDirections({ sign, hemisphere }: AngleComponent, direction: Direction): Direction[] {
  const negative = isLatitudeDirection(direction) ? 'S' : 'W';
  if (sign === 'minus') return [negative];
  return sign === 'dash' && hemisphere === undefined ? [direction, negative] : [direction];
}

function listAttempts(pair: AnglePair, directions: Direction[], context: ReaderContext): Attempt[] {
  const { first, second } = pair;
  const hasHemispheres = first.hemisphere !== undefined && second.hemisphere !== undefined;
  const spelling = !hasHemispheres ? 'sign' : first.suffixStart === undefined ? 'prefix' : 'suffix';
  return listDirections(first, directions[0]).flatMap((firstDirection) =>
    listDirections(second, directions[1]).map((secondDirection) => {
      const angles = [
        { angle: first.angle, direction: firstDirection },
        { angle: second.angle, direction: secondDirection },
      ];
      return attemptPair(angles, spelling, context);
    }),
  );
}

/** Reads "58.51N 20.41E" as 58°51'N 20°41'E, as gazetteers and log books write it. */
function reinterpretAsMinutes(pair: AnglePair): AnglePair | undefined {
  const [first, second] = [pair.first, pair.second].map((component) => {
    const { fields, decimalCount, style } = component.angle;
    if (style !== 'spaces' || fields.length > 1 || decimalCount !== 2) return undefined;
    return { ...component, angle: { ...component.angle, fields: fields[0].split('.'), decimalCount: 0 } };
  });
  return first && second && { ...pair, first, second };
}

function listHemisphereAttempts(pair: AnglePair, context: ReaderContext): Attempt[] {
  const directionPairs = listDirectionPairs(pair.first.hemisphere!, pair.second.hemisphere!);
  const attempts = directionPairs.flatMap((directions) => listAttempts(pair, directions, context));
  const minutesPair = reinterpretAsMinutes(pair);
  if (!minutesPair) return attempts;
  const minutesAttempts = directionPairs.flatMap((directions) => listAttempts(minutesPair, directions, context));
  return [...attempts, ...addInterpretation(minutesAttempts, 'degreesAndMinutes')];
}

/** An unlabelled pair has its latitude first; the other order is offered where its context or position suggests it. */
function listSignedAttempts(pair: AnglePair, context: ReaderContext, start: number): Attempt[] {
  const hint = getOrderHint(context, start, pair.second.end);
  if (hint === 'longitudeFirst') return listAttempts(pair, ['E', 'N'], context);

  const isNear = ({ result }: Attempt): boolean => !!result.position && isNearAny(result.position, context.origins);
  const attempts = listAttempts(pair, ['N', 'E'], context);
  if (hint === 'none' && (context.origins.length === 0 || attempts.some(isNear))) return attempts;
  const swappedAttempts = addInterpretation(listAttempts(pair, ['E', 'N'], context), 'longitudeFirst');
  if (hint === 'xFirst' || hint === 'earlierHeading') return [...swappedAttempts, ...attempts];
  return [...attempts, ...(hint === 'array' ? swappedAttempts : swappedAttempts.filter(isNear))];
}

/** The readings with `directions` as the hemispheres, without those whose text is in `others`. */
function listQuadrantAttempts(
  pair: AnglePair,
  directions: Direction[],
  others: { text: string }[],
  context: ReaderContext,
): Attempt[] {
  const attempts = listAttempts(pair, directions, context);
  const newAttempts = attempts.filter(({ text }) => !others.some((other) => other.text === text));
  return addInterpretation(newAttempts, 'hemisphere');
}

/** Adds the reading of the letters after the pair: "33.8, 70.6 SW" is also 33.8°S 70.6°W. */
function readTrailingLetters(pair: AnglePair, attempts: Attempt[], context: ReaderContext): Candidate | undefined {
  const evidence = judgePair(pair);
  const letterEnd = findForeignLetterEnd(context.text, pair.second.end);
  if (letterEnd !== undefined) return createRefusal(letterEnd, evidence, { code: 'missingHemisphere', values: {} });

  const quadrant = readQuadrant(context.text, pair.second.end);
  if (!quadrant) return undefined;
  const directions = pair.first.axis === 'longitude' ? [...quadrant.directions].reverse() : quadrant.directions;
  return createCandidate(quadrant.end, evidence, [
    ...listQuadrantAttempts(pair, directions, attempts, context),
    ...attempts,
  ]);
}

function getWrittenDirection({ hemisphere, axis }: AngleComponent, fallback: Direction): Direction {
  return (hemisphere && getCertainDirection(hemisphere)) || (axis ? (axis === 'latitude' ? 'N' : 'E') : fallback);
}

export function readLatitudeLongitude(context: ReaderContext, start: number): Candidate | undefined {
  const pair = readAnglePair(context.text, start);
  if (!pair) return undefined;
  const { first, second } = pair;
  const evidence = judgePair(pair);
  const undirected = [first, second].filter(({ hemisphere }) => hemisphere === undefined);

  let attempts: Attempt[];
  if (undirected.length === 0) {
    attempts = listHemisphereAttempts(pair, context);
  } else if (undirected.length === 1 && undirected[0].sign === 'none') {
    return createRefusal(second.end, evidence, { code: 'missingHemisphere', values: {} });
  } else if (undirected.length === 2 && first.axis === undefined) {
    attempts = listSignedAttempts(pair, context, start);
  } else {
    const directions = [getWrittenDirection(first, 'N'), getWrittenDirection(second, 'E')];
    const hasBothAxes = isLatitudeDirection(directions[0]) !== isLatitudeDirection(directions[1]);
    attempts = hasBothAxes ? listAttempts(pair, directions, context) : [];
  }
  if (attempts.length === 0) return createRefusal(second.end, evidence, { code: 'sameAxisTwice', values: {} });

  const canHaveLetters = undirected.length === 2 && second.sign === 'none';
  const letteredCandidate = canHaveLetters ? readTrailingLetters(pair, attempts, context) : undefined;
  return letteredCandidate ?? createCandidate(second.end, evidence, attempts);
}

/** Reads an unsigned pair after two letters: "SW 33.8, 70.6" is 33.8°S 70.6°W or 33.8°N 70.6°E. */
export function readQuadrantAndPair(context: ReaderContext, start: number): Candidate | undefined {
  const quadrant = readLeadingQuadrant(context.text, start);
  if (!quadrant) return undefined;
  const pair = readAnglePair(context.text, quadrant.end);
  if (!pair || [pair.first, pair.second].some(({ hemisphere, sign }) => hemisphere || sign !== 'none'))
    return undefined;
  // Before whole numbers, as in "SW 12 34", the letters are the square of a grid.
  if (pair.first.angle.decimalCount === 0 && pair.first.angle.style !== 'marks') return undefined;
  const candidate = readLatitudeLongitude(context, quadrant.end);
  if (!candidate || candidate.error) return undefined;

  const attempts = listQuadrantAttempts(pair, quadrant.directions, candidate.readings, context);
  const readings = attempts.length > 0 ? createCandidate(candidate.end, candidate.evidence, attempts).readings : [];
  return { ...candidate, readings: [...readings, ...candidate.readings] };
}
