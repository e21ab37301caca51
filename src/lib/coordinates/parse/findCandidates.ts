// Walks the text once and asks each reader, in order of precedence, at every place where a coordinate can start.
import type { Position } from '../../geodesy/types';
import type { PositionFormat } from '../types';
import type { Candidate, Reader, ReaderContext } from './candidate';
import { readGeoref, readMaidenhead } from './graticuleReaders';
import { getLabelledFormats } from './labels';
import { readLatitudeLongitude } from './latitudeLongitudeReader';
import { readLink } from './linkReader';
import { readMgrs, readPolarMgrs } from './mgrsReader';
import { readBareGrid, readLetteredGrid } from './partialGridReader';
import { compilePattern, getMatchEnd, LETTERS, matchAt } from './patterns';
import { isNearAny } from './proximity';
import type { ParseOptions } from './types';
import { readMetricGrid, readUps, readUtm } from './utmReader';

export type LocatedCandidate = Candidate & { start: number };

type Notation = {
  read: Reader;
  formats: PositionFormat[];
  startsWith: 'digit' | 'letter' | 'any';
  /** Its evidence is always weak and its readings are costly, so it is only read where weak evidence is enough. */
  needsAnnouncement?: boolean;
};

const ANGLE_FORMATS: PositionFormat[] = ['dd', 'ddm', 'dms'];

const NOTATIONS: Notation[] = [
  { read: readLink, formats: ANGLE_FORMATS, startsWith: 'letter' },
  { read: readMgrs, formats: ['mgrs', 'usng'], startsWith: 'digit' },
  { read: readUtm, formats: ['utm'], startsWith: 'digit' },
  { read: readUps, formats: ['utm'], startsWith: 'letter' },
  { read: readMaidenhead, formats: ['maidenhead'], startsWith: 'letter' },
  { read: readGeoref, formats: ['georef'], startsWith: 'letter' },
  { read: readPolarMgrs, formats: ['mgrs', 'usng'], startsWith: 'letter' },
  { read: readLetteredGrid, formats: ['mgrs', 'usng', 'bng'], startsWith: 'letter' },
  { read: readBareGrid, formats: ['mgrs', 'usng'], startsWith: 'digit', needsAnnouncement: true },
  { read: readMetricGrid, formats: ['utm', 'local', 'bng'], startsWith: 'any' },
  { read: readLatitudeLongitude, formats: ANGLE_FORMATS, startsWith: 'any' },
];

/** A word (with any apostrophe), a number (with any decimals or time fields), a sign, or a CJK or Hangul character. */
const TOKEN = new RegExp(`[${LETTERS}]+(?:'[A-Z]+)?|\\d+(?:[.:]\\d+)*|[-+\\u3400-\\uD7A3]`, 'g');
const WORD_CHARACTER = /[0-9A-Z]/;
/** Every notation has a digit within its first few words, except a link. */
const DIGIT_OR_LINK_AHEAD = compilePattern(/\D{0,24}\d|[A-Z]{2,20}(?::|\.[A-Z])/);
const SHORT_WORD = compilePattern(/[A-Z]{1,2} (?=[A-Z]{2})/);
const CONTENT_CHARACTER = new RegExp(`[0-9${LETTERS}]`, 'g');

function hasContentFrom(text: string, index: number): boolean {
  CONTENT_CHARACTER.lastIndex = index;
  return CONTENT_CHARACTER.test(text);
}

/** A token that touches the one before it starts a coordinate only after a label, as in "MGRS18SUJ2306". */
function canStartAt(text: string, start: number): boolean {
  if (!matchAt(DIGIT_OR_LINK_AHEAD, text, start)) return false;
  if (start === 0 || !WORD_CHARACTER.test(text[start - 1])) return true;
  if (text[start] === '-' || text[start] === '+') return true;
  return text[start - 1] >= 'A' && getLabelledFormats(text, start).length > 0;
}

function isAnnounced(context: ReaderContext, start: number, { formats }: Notation): boolean {
  if (context.format !== undefined) return true;
  return getLabelledFormats(context.text, start).some((format) => formats.includes(format));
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
function readAt(context: ReaderContext, start: number, notations: Notation[], isFirst: boolean): Candidate | undefined {
  const startsWith = context.text[start] >= '0' && context.text[start] <= '9' ? 'digit' : 'letter';
  let refusal: Candidate | undefined;
  for (const notation of notations) {
    if (notation.startsWith !== 'any' && notation.startsWith !== startsWith) continue;
    if (notation.needsAnnouncement && !isFirst && !isAnnounced(context, start, notation)) continue;
    const candidate = notation.read(context, start);
    if (!candidate || (refusal && candidate.end < refusal.end)) continue;

    const isAccepted =
      candidate.evidence === 'strong' ||
      (isFirst && !hasContentFrom(context.text, candidate.end)) ||
      (candidate.evidence === 'plausible' && hasNearbyReading(candidate, context.origins)) ||
      isAnnounced(context, start, notation);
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
  const notations = format ? NOTATIONS.filter(({ formats }) => formats.includes(format)) : NOTATIONS;
  const context = { text, format, datum, localGrid, origins: referencePosition ? [referencePosition] : [] };
  const candidates: LocatedCandidate[] = [];
  let isFirst = !options.isExcerpt;
  let index = 0;

  for (let token = matchAt(TOKEN, text, 0); token; token = matchAt(TOKEN, text, index)) {
    const start = token.index;
    const candidate = canStartAt(text, start) ? readAt(context, start, notations, isFirst) : undefined;
    index = candidate?.end ?? getMatchEnd(token);
    isFirst = false;
    if (!candidate) continue;
    const ordered = preferNearbyReadings(candidate, context.origins);
    candidates.push({ ...ordered, start });
    const [reading] = ordered.readings;
    if (reading && !reading.completedPrefix) context.origins = listOrigins(referencePosition, reading.position);
  }
  return candidates;
}
