// Signs that text which the grammar accepts was nevertheless misread. `text` is the passage that holds the match.
import type { CoordinateMatch, TextSpan } from '../coordinates/parse/types';
import { DIGIT_LIKE_SPECKS } from './lookAlikes';

/** A short word directly before a partial grid may be its damaged zone. */
const ZONE_REMAINDER = /(?:^|\s)(?!vic|at|to)\S{2,3}\W{1,3}$|\d\S?$/;
const SPECK_BESIDE_DIGIT = new RegExp(`[${DIGIT_LIKE_SPECKS}]\\d|\\d[${DIGIT_LIKE_SPECKS}]`);

function hasUnequalDecimals({ text }: CoordinateMatch): boolean {
  const decimals = text.match(/\.\d+/g) ?? [];
  return decimals.length === 1 || (decimals.length === 2 && decimals[0].length !== decimals[1].length);
}

/** Whether the match is not written as a coordinate is printed, as in "lO91", "|7.57467" and "115 KD 951 419". */
export function isIrregular(match: CoordinateMatch, text: string): boolean {
  const { start, end } = match.span;
  if (match.format === 'maidenhead') return /^l[A-Z]/.test(text.slice(start, end));
  // The grammar takes the O for "Ost".
  if (match.format === 'utm' && /\sO\d/i.test(text.slice(start, end))) return true;
  const hasNoZone = match.completedPrefix !== undefined || match.format === 'bng';
  if (hasNoZone && ZONE_REMAINDER.test(text.slice(Math.max(0, start - 8), start))) return true;
  return hasUnequalDecimals(match) || SPECK_BESIDE_DIGIT.test(text.slice(Math.max(0, start - 1), end + 1));
}

export function endsInsideNumber({ end }: TextSpan, text: string): boolean {
  return /^[^\s\w,;/|-]{1,2}\d/.test(text.slice(end, end + 3));
}

/** Whether more digits follow that the match could not read, as in "BQ 9274 G#84" and "IM67or%8". */
export function isCutShort({ span, format, precisionDigits }: CoordinateMatch, text: string): boolean {
  const after = text.slice(span.end, span.end + 10);
  if (endsInsideNumber(span, text)) return true;
  if (precisionDigits > 2 || format === 'maidenhead') return false;
  const isSingleGroup = /[A-Z]{2}\s?\w{2,4}$/i.test(text.slice(span.start, span.end));
  return isSingleGroup && /^[ .|]{1,3}\S{0,3}\d\S/.test(after);
}
