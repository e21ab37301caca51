// The notations that letter cells of latitude and longitude: GEOREF ("GJNJ 5753") and Maidenhead ("FM18lv").
import { decodeGeoref } from '../georef';
import { decodeMaidenhead } from '../maidenhead';
import { createCandidate, getPrecisionDigits, type Candidate, type ReaderContext } from './candidate';
import { countDigits, readDigitGroups } from './digitGroups';
import { isOnlyFormat } from './labels';
import { compilePattern, getMatchEnd, matchAt, TOKEN_END } from './patterns';

const GEOREF_LETTERS = compilePattern(/([A-Z]{2})[ -]?([A-Z]{2})/);
const LOCATOR = compilePattern(/[A-Z]{2}\d\d(?:[A-Z]{2}(?:\d\d(?:[A-Z]{2})?)?)?/, TOKEN_END);
/** It must end its sentence: in "QTH IO91 at noon" the next word is not a subsquare. */
const SPACED_LOCATOR = compilePattern(/[A-R]{2} ?\d\d(?: ?[A-X]{2}(?: ?\d\d)?)?/, TOKEN_END, /(?! [0-9A-Z])/);

const DAMAGED_LOCATOR = compilePattern(/[A-Z]{1,4}\d[0-9A-Z]{1,9}/, TOKEN_END);

const METRES_PER_MINUTE = 1852;

/** The height of a locator's cell, by its number of pairs. */
const LOCATOR_HEIGHTS_M = [0, 1_111_200, 111_120, 4630, 463, 19.3];

export function readGeoref(context: ReaderContext, start: number): Candidate | undefined {
  const match = matchAt(GEOREF_LETTERS, context.text, start);
  const digits = match && readDigitGroups(context.text, getMatchEnd(match));
  if (!digits) return undefined;
  const { easting, northing } = digits;
  const letters = match[1] + match[2];
  const result = decodeGeoref({ letters, easting, northing });
  // Any four letters have this shape, such as "grid 234064" and "at UJ 234 064".
  if (result.refusal?.code === 'invalidGeoref' && !isOnlyFormat(context, start, 'georef')) return undefined;

  // "TEAM 1234" is valid too, so only a longer reference without spaces is distinctive.
  const isCompact = digits.end - start === letters.length + countDigits(digits);
  const isDistinctive = result.position !== undefined && isCompact && countDigits(digits) >= 6;
  const precisionDigits = getPrecisionDigits(METRES_PER_MINUTE / 10 ** (easting.length - 2));
  return createCandidate(digits.end, isDistinctive ? 'strong' : 'plausible', [
    { result, format: 'georef', text: `${letters} ${easting} ${northing}`, precisionDigits },
  ]);
}

export function readMaidenhead(context: ReaderContext, start: number): Candidate | undefined {
  const spacedMatch = matchAt(SPACED_LOCATOR, context.text, start);
  const compactMatch = matchAt(LOCATOR, context.text, start);
  const damagedMatch = matchAt(DAMAGED_LOCATOR, context.text, start);
  const isAnnounced = (spacedMatch ?? damagedMatch) !== null && isOnlyFormat(context, start, 'maidenhead');
  const match = isAnnounced ? (spacedMatch ?? compactMatch ?? damagedMatch) : compactMatch;
  if (!match) return undefined;

  const written = match[0].replace(/ /g, '');
  const text = written.slice(0, 2) + written.slice(2).toLowerCase();
  const result = decodeMaidenhead(text);
  if (result.refusal && !isAnnounced) return undefined;
  const precisionDigits = getPrecisionDigits(LOCATOR_HEIGHTS_M[text.length >> 1]);
  return createCandidate(getMatchEnd(match), text.length > 4 ? 'strong' : 'weak', [
    { result, format: 'maidenhead', text, precisionDigits },
  ]);
}
