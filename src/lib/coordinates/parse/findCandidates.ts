// Walks the text once and asks each reader, in order of precedence, at every index where a coordinate can start.
import type { Position } from '../../geodesy/types';
import type { PositionFormat } from '../types';
import { BARE_FRACTION } from './angle';
import { AXIS_WORD } from './angleComponent';
import type { Candidate, Reader, ReaderContext } from './candidate';
import { readGeoref, readMaidenhead } from './graticuleReaders';
import { HEMISPHERE_WORDS } from './hemispheres';
import { ANGLE_FORMATS, getLabelledFormats, isAnnounced } from './labels';
import { readLatitudeLongitude, readQuadrantAndPair } from './latitudeLongitudeReader';
import { LINK_OPENING, readLink } from './linkReader';
import { METRIC_AXIS_WORD } from './metricPair';
import { readMgrs, readMgrsWithFiveAsBand, readPolarMgrs } from './mgrsReader';
import { readBareGrid, readLetteredGrid } from './partialGridReader';
import { compilePattern, getMatchEnd, LETTERS, matchAt, WORD_END } from './patterns';
import { isNearAny } from './proximity';
import { readSpelledMgrs } from './spelledMgrsReader';
import type { ParseOptions } from './types';
import { readMetricGrid, readUps, readUtm } from './utmReader';

export type LocatedCandidate = Candidate & { start: number };

/** The token that a notation starts with: a number, up to four letters, or a word or sign that the notation knows. */
type Opening = 'number' | 'letters' | 'keyword';

type Notation = { read: Reader; formats: PositionFormat[]; openings: Opening[] };

const NOTATIONS: Notation[] = [
  { read: readLink, formats: ANGLE_FORMATS, openings: ['keyword'] },
  { read: readMgrs, formats: ['mgrs', 'usng'], openings: ['number'] },
  { read: readMgrsWithFiveAsBand, formats: ['mgrs', 'usng'], openings: ['number'] },
  { read: readSpelledMgrs, formats: ['mgrs', 'usng'], openings: ['number'] },
  { read: readUtm, formats: ['utm'], openings: ['number'] },
  { read: readUps, formats: ['utm'], openings: ['letters'] },
  { read: readMaidenhead, formats: ['maidenhead'], openings: ['letters'] },
  { read: readGeoref, formats: ['georef'], openings: ['letters'] },
  { read: readPolarMgrs, formats: ['mgrs', 'usng'], openings: ['letters'] },
  { read: readLetteredGrid, formats: ['mgrs', 'usng', 'bng'], openings: ['letters'] },
  { read: readBareGrid, formats: ['mgrs', 'usng'], openings: ['number'] },
  { read: readMetricGrid, formats: ['utm', 'local', 'bng'], openings: ['number', 'keyword'] },
  { read: readLatitudeLongitude, formats: ANGLE_FORMATS, openings: ['number', 'keyword'] },
  { read: readQuadrantAndPair, formats: ANGLE_FORMATS, openings: ['letters'] },
];

function listNotations(...openings: Opening[]): Notation[] {
  return NOTATIONS.filter((notation) => openings.some((opening) => notation.openings.includes(opening)));
}

const NUMBER_NOTATIONS = listNotations('number');
const LETTER_NOTATIONS = listNotations('letters');
const KEYWORD_NOTATIONS = listNotations('keyword');
const WORD_NOTATIONS = listNotations('letters', 'keyword');

const KEYWORD = compilePattern(
  `[-+.]|MINUS |${LINK_OPENING}|${METRIC_AXIS_WORD}|${AXIS_WORD}|(?:${HEMISPHERE_WORDS})${WORD_END}`,
);
const MAXIMUM_LETTER_COUNT = 4;

/** A word (with any apostrophe), a number (with any decimals or time fields), a sign, or a CJK or Hangul character. */
const TOKEN = new RegExp(`[${LETTERS}]+(?:'[A-Z]+)?|\\d+(?:[.:]\\d+)*|${BARE_FRACTION}|[-+\\u3400-\\uD7A3]`, 'g');
const WORD_CHARACTER = /[0-9A-Z]/;
/** The minutes or seconds of an angle that could not be read are not the start of another. */
const AFTER_ANGLE_MARK = compilePattern(/(?<=\d[°'"])/);
const SHORT_WORD = compilePattern(/[A-Z]{1,2} (?=[A-Z]{2})/);

/** A token that touches the one before it starts a coordinate only after a label, as in "MGRS18SUJ2306". */
function canStartAt(text: string, start: number): boolean {
  if (matchAt(AFTER_ANGLE_MARK, text, start)) return false;
  if (start === 0 || text[start] === '-' || text[start] === '+' || !WORD_CHARACTER.test(text[start - 1])) return true;
  return text[start - 1] >= 'A' && getLabelledFormats(text, start).length > 0;
}

function selectNotations(text: string, token: RegExpExecArray): Notation[] {
  if (!canStartAt(text, token.index)) return [];
  if (token[0][0] >= '0' && token[0][0] <= '9') return NUMBER_NOTATIONS;
  const isKeyword = matchAt(KEYWORD, text, token.index) !== null;
  if (token[0].length > MAXIMUM_LETTER_COUNT) return isKeyword ? KEYWORD_NOTATIONS : [];
  return isKeyword ? WORD_NOTATIONS : LETTER_NOTATIONS;
}

function hasNearbyReading({ readings }: Candidate, origins: Position[]): boolean {
  return readings.some(({ position }) => isNearAny(position, origins));
}

/** "a UJ 234 064" is also a polar reference and "PL KB 123 456" a GEOREF; a nearby partial grid is more likely. */
function isWordBeforePartialGrid(context: ReaderContext, start: number, candidate: Candidate): boolean {
  const word = matchAt(SHORT_WORD, context.text, start);
  if (!word || context.format || getLabelledFormats(context.text, start).length > 0) return false;
  const partialGrid = readLetteredGrid(context, getMatchEnd(word));
  return (
    partialGrid?.end === candidate.end &&
    hasNearbyReading(partialGrid, context.origins) &&
    !hasNearbyReading(candidate, context.origins)
  );
}

/** Of a valid and an invalid candidate at the same start, the valid one wins unless it reads less of the text. */
function readAt(context: ReaderContext, start: number, notations: Notation[]): Candidate | undefined {
  let refusal: Candidate | undefined;
  for (const notation of notations) {
    if (context.format && !notation.formats.includes(context.format)) continue;
    const candidate = notation.read(context, start);
    if (!candidate || (refusal && candidate.end < refusal.end)) continue;

    const isAccepted =
      candidate.evidence === 'strong' ||
      (candidate.evidence === 'plausible' && hasNearbyReading(candidate, context.origins)) ||
      isAnnounced(context, start, candidate.end, notation.formats);
    if (!isAccepted || isWordBeforePartialGrid(context, start, candidate)) continue;
    if (candidate.readings.length > 0) return candidate;
    if (!refusal || candidate.end > refusal.end) refusal = candidate;
  }
  return refusal;
}

/** Moves the readings near an origin to the front and otherwise keeps the notation's order. */
function preferNearbyReadings(candidate: Candidate, origins: Position[]): Candidate {
  if (candidate.readings.length < 2) return candidate;
  const nearby = candidate.readings.filter(({ position }) => isNearAny(position, origins));
  return { ...candidate, readings: [...new Set([...nearby, ...candidate.readings])] };
}

/** A message about a distant area completes its partial grids from its last complete coordinate. */
function listOrigins(referencePosition: Position | undefined, lastPosition: Position): Position[] {
  if (!referencePosition) return [lastPosition];
  return isNearAny(lastPosition, [referencePosition], 50_000)
    ? [referencePosition, lastPosition]
    : [lastPosition, referencePosition];
}

/** `text` is normalized. Returns valid and invalid candidates in order; they do not overlap. */
export function findCandidates(text: string, options: ParseOptions): LocatedCandidate[] {
  const { format, datum, localGrid, referencePosition } = options;

  const firstToken = matchAt(TOKEN, text, 0);
  const contentStart = options.isExcerpt ? undefined : firstToken?.index;
  const context = {
    text,
    contentStart,
    format,
    datum,
    localGrid,
    origins: referencePosition ? [referencePosition] : [],
  };
  const candidates: LocatedCandidate[] = [];

  let index = 0;

  for (let token = firstToken; token; token = matchAt(TOKEN, text, index)) {
    const start = token.index;
    const candidate = readAt(context, start, selectNotations(text, token));
    index = candidate?.end ?? getMatchEnd(token);

    if (!candidate) continue;
    const ordered = preferNearbyReadings(candidate, context.origins);
    candidates.push({ ...ordered, start });
    const [reading] = ordered.readings;
    if (reading && !reading.completedPrefix) context.origins = listOrigins(referencePosition, reading.position);
  }
  return candidates;
}
