// Turns a pair of angles into its readings: which one is the latitude, and which sign each has.
import { decodeLatitudeLongitude, type AngleFormat } from '../latitudeLongitude';
import type { AngleFields } from '../types';
import type { Angle } from './angle';
import type { AngleComponent } from './angleComponent';
import { judgePair, readAnglePair, type AnglePair } from './anglePair';
import { addInterpretation, createCandidate, createRefusal, getPrecisionDigits } from './candidate';
import type { Attempt, Candidate, ReaderContext } from './candidate';
import { getCertainDirection, isLatitudeDirection, listDirectionPairs, type Direction } from './hemispheres';
import { compilePattern, matchAt } from './patterns';
import { isNearAny } from './proximity';

type DirectedAngle = { angle: Angle; direction: Direction };

/** Where the text of a reading puts the hemispheres. It follows the input, to be easy to compare with it. */
type Spelling = 'prefix' | 'suffix' | 'sign';

const FORMATS: AngleFormat[] = ['dd', 'ddm', 'dms'];
const MARKS = ['°', '′', '″'];
const METRES_PER_DEGREE = 111_120;

const LONGITUDE_FIRST_HEADING = /(?:LON|LONG|LNG|LONGITUDE) ?[/,]? ?LAT(?:ITUDE)?/.source;
/** Well-known text, KML, and a heading such as "Lon/Lat:". */
const LONGITUDE_FIRST_CONTEXT = new RegExp(
  `(?:POINT ?[ZM]{0,2} ?\\(|<COORDINATES>|${LONGITUDE_FIRST_HEADING}\\)? ?[:=]? ?\\(?)\\s?$`,
);
/** A heading that another number follows belongs to that number. */
const LONGITUDE_FIRST_NOTE = compilePattern(/\)? ?\(?/, LONGITUDE_FIRST_HEADING, /(?![A-Z]|\W{0,5}\d)/);
/** GeoJSON arrays have the longitude first, and those of map libraries often the latitude. */
const ARRAY_CONTEXT = /\[\s?$/;
const GEOJSON_CONTEXT = /COORDINATES": ?\[\s?$/;
const CONTEXT_LENGTH = 24;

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
  const before = context.text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const hasNote = matchAt(LONGITUDE_FIRST_NOTE, context.text, pair.second.end) !== null;
  if (hasNote || LONGITUDE_FIRST_CONTEXT.test(before) || GEOJSON_CONTEXT.test(before))
    return listAttempts(pair, ['E', 'N'], context);

  const isNear = ({ result }: Attempt): boolean => !!result.position && isNearAny(result.position, context.origins);
  const attempts = listAttempts(pair, ['N', 'E'], context);
  const isArray = ARRAY_CONTEXT.test(before);
  if (!isArray && (context.origins.length === 0 || attempts.some(isNear))) return attempts;
  const swappedAttempts = addInterpretation(listAttempts(pair, ['E', 'N'], context), 'longitudeFirst');
  return [...attempts, ...(isArray ? swappedAttempts : swappedAttempts.filter(isNear))];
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
  return createCandidate(second.end, evidence, attempts);
}
