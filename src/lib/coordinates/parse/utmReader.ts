// UTM and UPS with the zone before or after the numbers, and bare numbers on a local grid or in the user's zone.
import { getLatitudeBand, UPS_ZONE } from '../../geodesy/gridZones';
import { BRITISH_NATIONAL_GRID } from '../../geodesy/localGridPresets';
import type { Datum, Hemisphere, LocalGrid } from '../../geodesy/types';
import { decodeLocalGrid } from '../localGridReference';
import { getPolarBand } from '../mgrsLettering';
import { decodeUtm, formatGridZone } from '../utm';
import {
  addInterpretation,
  createCandidate,
  createRefusal,
  type Attempt,
  type Candidate,
  type ReaderContext,
} from './candidate';
import { listNearbyZones } from './gridCompletion';
import { isOnlyFormat } from './labels';
import { countWholeDigits, readMetricPair, readUnseparatedPair, swapAxes, type MetricPair } from './metricPair';
import { compilePattern, getMatchEnd, matchAt, TOKEN_END, WORD_END } from './patterns';
import { isNearAny, sortByDistance } from './proximity';

/** `letter` is a band, N or S, or a hemisphere's name. `zone` is null for UPS. */
type WrittenZone = { zone: number | null; letter?: string };

const HEMISPHERE_NAME = /(?:NORTH|SOUTH)(?:ERN)?(?: HEMISPHERE)?|NORD|NORTE|S[UÜ]D|SU[RL]/.source;
/** Tildes stand for the name of a datum. */
const SEPARATOR = /\)?(?:,? \(?~+\)?)?\s?[-,;:/]?\s?/;
const ZONE_WITH_LETTER = compilePattern(
  /(\d\d?),? ?\(?/,
  `(?:(?:BAND|HEMISPHERE):? )?(${HEMISPHERE_NAME}|[A-Z])`,
  SEPARATOR,
);
const ZONE_ALONE = compilePattern(/(\d\d?)(?!\d)/, SEPARATOR);
const POLAR_ZONE = compilePattern(`(?:UPS:? ?(${HEMISPHERE_NAME}|[NS])|([ABYZ]))`, WORD_END, SEPARATOR);
const TRAILING_ZONE = compilePattern(
  /[\s,;(]{1,3}(?:UTM,? )?(?:ZONE:? ?)?(\d\d?) ?/,
  `(${HEMISPHERE_NAME}|[C-X])`,
  TOKEN_END,
);
/** In "18 E 500000 N 4500000" the E is an axis and not a band. */
const ZONE_BEFORE_AXES = compilePattern(/\d\d?,? E:? ?[\d.,]{6,12}[ ,;M]{0,4}N/);
const ZONE_LABEL = /(?:UTM|ZONE|ZONA|FUSEAU|HUSO)[\s:=]{0,3}$/;
const LONGEST_ZONE_LABEL = 10;
const EASTING_LIMIT_M = 1_000_000;

/** These two only rule out most text early. */
const SIX_DIGITS = /(?:\d{1,2}[,. '])?\d{3}[,. ']?\d{3}/;
const LONG_NUMBER = compilePattern(/\D{0,16}/, SIX_DIGITS);
const LONG_NUMBER_AFTER_ZONE = compilePattern(/\d\d?\D{1,64}/, SIX_DIGITS);

/** Without a zone, "155.160 155.235" has decimal points and not thousands separators. */
const DECIMAL_PAIR = /^\D*\d{3}[.,]\d{3}\D+\d{3}[.,]\d{3}\D*$/;

/** An easting has six digits and a northing up to seven, with fewer only within 100 km north of the equator. */
function hasUtmShape({ eastingText, northingText }: MetricPair): boolean {
  return countWholeDigits(eastingText) >= 6 && countWholeDigits(northingText) >= 6;
}

function attemptBand(zone: number | null, band: string, pair: MetricPair, datum?: Datum): Attempt {
  return {
    result: decodeUtm({ zone, band, eastingM: pair.eastingM, northingM: pair.northingM }, datum),
    format: 'utm',
    text: `${formatGridZone(zone, band)} ${pair.eastingText} ${pair.northingText}`,
    precisionDigits: 5,
  };
}

/** The text of the reading has the band, so that it cannot be read in the other hemisphere. */
function attemptHemisphere(zone: number | null, hemisphere: Hemisphere, pair: MetricPair, datum?: Datum): Attempt {
  const point = { hemisphere, eastingM: pair.eastingM, northingM: pair.northingM };
  const result = decodeUtm({ ...point, zone }, datum);
  const band =
    zone === null ? getPolarBand({ ...point, zone: UPS_ZONE }) : getLatitudeBand(result.position?.latitude ?? 0);
  const text = `${formatGridZone(zone, band)} ${pair.eastingText} ${pair.northingText}`;
  return { result, format: 'utm', text, precisionDigits: 5 };
}

function listAttempts({ zone, letter }: WrittenZone, pair: MetricPair, datum?: Datum): Attempt[] {
  if (letter === undefined) {
    return [attemptHemisphere(zone, 'N', pair, datum), attemptHemisphere(zone, 'S', pair, datum)];
  }
  const initial = letter[0];
  if (initial !== 'N' && initial !== 'S') return [attemptBand(zone, letter, pair, datum)];
  const hemisphereAttempt = attemptHemisphere(zone, initial, pair, datum);
  if (letter.length > 1 || zone === null || initial === 'N') return [hemisphereAttempt];
  // Band S is in the northern hemisphere.
  return [
    { ...attemptBand(zone, letter, pair, datum), interpretation: 'latitudeBand' },
    { ...hemisphereAttempt, interpretation: 'hemisphere' },
  ];
}

/** German surveys repeat the zone before the easting: "32U 32512345 5256789". */
function removeZonePrefix(pair: MetricPair, { zone }: WrittenZone): MetricPair {
  if (countWholeDigits(pair.eastingText) !== 8 || Math.floor(pair.eastingM / EASTING_LIMIT_M) !== zone) return pair;
  const eastingText = pair.eastingText.slice(2);
  return { ...pair, eastingText, eastingM: Number(eastingText) };
}

function createUtmCandidate(zone: WrittenZone, written: MetricPair, end: number, context: ReaderContext): Candidate {
  const pair = removeZonePrefix(written, zone);
  const attempts = listAttempts(zone, pair, context.datum);
  const canBeSwapped = !pair.isLabelled && zone.letter !== undefined && zone.zone !== null;
  if (canBeSwapped && pair.eastingM >= EASTING_LIMIT_M && pair.northingM < EASTING_LIMIT_M) {
    attempts.push(...addInterpretation(listAttempts(zone, swapAxes(pair), context.datum), 'northingFirst'));
  }
  return createCandidate(end, hasUtmShape(pair) ? 'strong' : 'weak', attempts);
}

function readPairAfter(zoneMatch: RegExpExecArray | null, text: string): MetricPair | undefined {
  if (!zoneMatch) return undefined;
  const pair = readMetricPair(text, getMatchEnd(zoneMatch)) ?? readUnseparatedPair(text, getMatchEnd(zoneMatch));
  return pair && countWholeDigits(pair.eastingText) >= 6 ? pair : undefined;
}

export function readUtm(context: ReaderContext, start: number): Candidate | undefined {
  const { text } = context;
  const zoneAlone = matchAt(LONG_NUMBER_AFTER_ZONE, text, start) && matchAt(ZONE_ALONE, text, start);
  if (!zoneAlone) return undefined;
  const zone = Number(zoneAlone[1]);
  const withLetter = matchAt(ZONE_BEFORE_AXES, text, start) ? null : matchAt(ZONE_WITH_LETTER, text, start);
  const pairAfterLetter = readPairAfter(withLetter, text);
  if (withLetter && pairAfterLetter) {
    return createUtmCandidate({ zone, letter: withLetter[2] }, pairAfterLetter, pairAfterLetter.end, context);
  }

  const pair = readPairAfter(zoneAlone, text);
  if (!pair || !hasUtmShape(pair)) return undefined;
  const candidate = createUtmCandidate({ zone }, pair, pair.end, context);
  const isLabelled = ZONE_LABEL.test(text.slice(Math.max(0, start - LONGEST_ZONE_LABEL), start));
  return { ...candidate, evidence: isLabelled ? 'strong' : 'plausible' };
}

export function readUps(context: ReaderContext, start: number): Candidate | undefined {
  const match = matchAt(POLAR_ZONE, context.text, start);
  const pair = readPairAfter(match, context.text);
  if (!match || !pair || !hasUtmShape(pair)) return undefined;
  const [, hemisphere, band] = match;
  const candidate = createUtmCandidate({ zone: null, letter: hemisphere ?? band }, pair, pair.end, context);
  // A lone letter before invalid numbers may be a word, or the axis in "Y 500123 X 4512345".
  return candidate.error && band !== undefined ? { ...candidate, evidence: 'weak' } : candidate;
}

function attemptLocalGrid(pair: MetricPair, localGrid: LocalGrid): Attempt {
  const text = `E ${pair.eastingText} N ${pair.northingText}`;
  return { result: decodeLocalGrid(pair, localGrid), format: 'local', text, precisionDigits: 5, localGrid };
}

function listLocalGridAttempts(pair: MetricPair, localGrid: LocalGrid): Attempt[] {
  const attempts = [attemptLocalGrid(pair, localGrid)];
  if (!pair.isLabelled)
    attempts.push({ ...attemptLocalGrid(swapAxes(pair), localGrid), interpretation: 'northingFirst' });
  return attempts;
}

/** Returns the readings in the zones around the origins that are near one of them, nearest first. */
function listZoneCompletions(pair: MetricPair, { origins, datum }: ReaderContext): Attempt[] {
  if (origins.length === 0) return [];
  const completions = listNearbyZones(origins[0]).flatMap(({ zone, hemisphere }) => {
    const attempt = attemptHemisphere(zone === UPS_ZONE ? null : zone, hemisphere, pair, datum);
    const { position } = attempt.result;
    return position && isNearAny(position, origins) ? [{ attempt, position }] : [];
  });
  return sortByDistance(completions, origins[0]).map(({ attempt }) => ({
    ...attempt,
    completedPrefix: attempt.text.split(' ')[0],
  }));
}

/** Reads an easting and a northing that no zone precedes. */
export function readMetricGrid(context: ReaderContext, start: number): Candidate | undefined {
  if (context.format !== 'local' && !matchAt(LONG_NUMBER, context.text, start)) return undefined;
  const pair = readMetricPair(context.text, start);
  if (!pair) return undefined;
  if (context.format === 'local') {
    const { localGrid } = context;
    return localGrid && createCandidate(pair.end, 'weak', listLocalGridAttempts(pair, localGrid));
  }
  if (!hasUtmShape(pair) || DECIMAL_PAIR.test(context.text.slice(start, pair.end))) return undefined;
  if (isOnlyFormat(context, start, 'bng')) {
    return createCandidate(pair.end, 'weak', [attemptLocalGrid(pair, BRITISH_NATIONAL_GRID)]);
  }

  const zoneMatch = matchAt(TRAILING_ZONE, context.text, pair.end);
  if (zoneMatch) {
    const zone = { zone: Number(zoneMatch[1]), letter: zoneMatch[2] };
    return createUtmCandidate(zone, pair, getMatchEnd(zoneMatch), context);
  }

  const british = attemptLocalGrid(pair, BRITISH_NATIONAL_GRID);
  const isBritish = british.result.position && isNearAny(british.result.position, context.origins);
  const attempts = [
    ...(context.localGrid && !context.format ? listLocalGridAttempts(pair, context.localGrid) : []),
    ...listZoneCompletions(pair, context),
    ...(isBritish && !context.format ? [british] : []),
  ];
  if (attempts.length > 0) return createCandidate(pair.end, 'plausible', attempts);
  return createRefusal(pair.end, pair.isLabelled ? 'strong' : 'weak', { code: 'needsReferencePosition', values: {} });
}
