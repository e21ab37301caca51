// References without a zone: "UJ 234 064", "GR 234064", "234 064", and the British "TQ 306 795".
import type { Position } from '../../geodesy/types';
import { decodeBritishGrid } from '../britishGrid';
import { checkSquareDigits } from '../squareDigits';
import type { PrecisionDigits } from '../types';
import { createCandidate, createRefusal, type Candidate, type Evidence, type ReaderContext } from './candidate';
import { countDigits, readDigitGroups, type DigitGroups } from './digitGroups';
import { completeSquare, completeZone, type CompletionOptions } from './gridCompletion';
import { getLabelledFormats, isAnnounced, isOnlyFormat } from './labels';
import { getMgrsFormat } from './mgrsReader';
import { compilePattern, getMatchEnd, matchAt } from './patterns';
import { isNearAny, removeDuplicatePositions } from './proximity';
import type { CoordinateReading, ParseError } from './types';

const SQUARE = compilePattern(/[A-Z]{2}/);
const BARE_DIGITS = compilePattern(/\d\d\D{0,4}\d\D{0,4}\d/);
const MGRS_SQUARE = /^[A-HJ-NP-Z]{2}$/;

/** "Grid reference". It is also a valid pair of square letters. */
const GRID_REFERENCE_LABEL = 'GR';

/** From this close to Great Britain, two letters and digits are as likely a British reference as a partial MGRS. */
const BRITISH_GRID_REACH_M = 1_000_000;

const NEEDS_POSITION: ParseError = { code: 'needsReferencePosition', values: {} };

type Completer = (options: CompletionOptions) => CoordinateReading[];

/** Returns the readings around the first origin that has any. */
function completeFromOrigins(context: ReaderContext, start: number, complete: Completer): CoordinateReading[] {
  const format = getMgrsFormat(context, start);
  for (const origin of context.origins) {
    const readings = complete({ origin, format, datum: context.datum });
    if (readings.length > 0) return readings;
  }
  return [];
}

function readBritishSquare(square: string, digits: DigitGroups, evidence: Evidence): Candidate {
  const { easting, northing } = digits;
  return createCandidate(digits.end, evidence, [
    {
      result: decodeBritishGrid({ square, easting, northing }),
      format: 'bng',
      text: `${square} ${easting} ${northing}`,
      precisionDigits: easting.length as PrecisionDigits,
    },
  ]);
}

/** The British reading is left out where a partial MGRS fits and the origins are far from Great Britain. */
function listBritishReadings(british: Candidate, hasMgrsReading: boolean, origins: Position[]): CoordinateReading[] {
  return british.readings.filter(
    ({ position }) => !hasMgrsReading || isNearAny(position, origins, BRITISH_GRID_REACH_M),
  );
}

function isInReach({ position }: CoordinateReading, origins: Position[]): boolean {
  return origins.length === 0 || isNearAny(position, origins, BRITISH_GRID_REACH_M);
}

/** Whether the digits are grouped as only a grid reference is, so that a failure to complete it is worth reporting. */
function hasGridShape(digits: DigitGroups, written: string): boolean {
  if (written.includes('-')) return false;
  return countDigits(digits) >= (digits.isSplit ? 6 : 8);
}

export function readLetteredGrid(context: ReaderContext, start: number): Candidate | undefined {
  const match = matchAt(SQUARE, context.text, start);
  const digits = match && readDigitGroups(context.text, getMatchEnd(match));
  if (!digits) return undefined;
  const [square] = match;
  const isLabel = square === GRID_REFERENCE_LABEL && countDigits(digits) >= 4;
  const evidence = isLabel ? 'strong' : countDigits(digits) >= 6 ? 'plausible' : 'weak';
  if (evidence === 'weak' && !isAnnounced(context, start, digits.end, ['mgrs', 'usng', 'bng'])) return undefined;
  if (isOnlyFormat(context, start, 'bng')) return readBritishSquare(square, digits, evidence);

  const digitError = checkSquareDigits(digits);
  if (digitError) return MGRS_SQUARE.test(square) ? createRefusal(digits.end, evidence, digitError) : undefined;

  const readings = removeDuplicatePositions([
    ...(isLabel ? completeFromOrigins(context, start, (options) => completeSquare(digits, options)) : []),
    ...completeFromOrigins(context, start, (options) => completeZone(square, digits, options)),
  ]);
  const isGridShape = hasGridShape(digits, context.text.slice(start, digits.end));
  const isMgrsOnly = isOnlyFormat(context, start, 'mgrs') || isOnlyFormat(context, start, 'usng');
  const british = readBritishSquare(square, digits, evidence);
  if (!isMgrsOnly) readings.push(...listBritishReadings(british, readings.length > 0, context.origins));
  if (readings.length > 0) {
    const isDistinctive = digits.isSplit && isGridShape && isInReach(readings[0], context.origins);
    return { end: digits.end, evidence: isDistinctive ? 'strong' : evidence, readings };
  }

  if (!MGRS_SQUARE.test(square)) return undefined;
  const error: ParseError =
    context.origins.length > 0 ? { code: 'squareNotNearby', values: { square } } : NEEDS_POSITION;
  return createRefusal(digits.end, isGridShape ? 'strong' : evidence, error);
}

export function readBareGrid(context: ReaderContext, start: number): Candidate | undefined {
  const digits = matchAt(BARE_DIGITS, context.text, start) && readDigitGroups(context.text, start);
  if (!digits || countDigits(digits) < 4 || countDigits(digits) > 10) return undefined;
  if (!isAnnounced(context, start, digits.end, ['mgrs', 'usng'])) return undefined;
  const isLabelled = context.format !== undefined || getLabelledFormats(context.text, start).length > 0;
  // Unlabelled, "45 26" is a latitude and longitude, and "555-0123" is a telephone number.
  if (!isLabelled && (countDigits(digits) < 6 || /[^\d\s]/.test(context.text.slice(start, digits.end)))) {
    return undefined;
  }
  const digitError = checkSquareDigits(digits);
  if (digitError) return isLabelled ? createRefusal(digits.end, 'weak', digitError) : undefined;

  const readings = completeFromOrigins(context, start, (options) => completeSquare(digits, options));
  return { end: digits.end, evidence: 'weak', readings, error: readings.length > 0 ? undefined : NEEDS_POSITION };
}
