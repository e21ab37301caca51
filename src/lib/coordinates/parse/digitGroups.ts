// The digits after the letters of a grid reference: "234064", "234 064", "23487 E 06483 N".
import type { SquareDigits } from '../types';
import { compilePattern, getMatchEnd, matchAt, TOKEN_END } from './patterns';

/** `isSplit` tells whether easting and northing were written apart. */
export type DigitGroups = SquareDigits & { end: number; isSplit: boolean };

const SEPARATOR = /\s?[-/,_]?\s?/;
const FIRST_GROUP = compilePattern(SEPARATOR, /(?:E(?:ASTING)?:?\s?)?(\d+)/);
const SECOND_GROUP = compilePattern(/(?:\s?M?E)?/, SEPARATOR, /(?:N(?:ORTHING)?:?\s?)?(\d+)(?:\s?M?N)?/, TOKEN_END);
const SECOND_GROUP_AFTER_POINT = compilePattern(/\.(\d{4,5})/, TOKEN_END);
const FOUR_GROUPS = compilePattern(
  /\s?(\d{2,3} \d\d|\d\d \d{3}) (\d{2,3} \d\d|\d\d \d{3})/,
  TOKEN_END,
  /(?! ?[0-9A-Z])/,
);
const GROUP_END = compilePattern(TOKEN_END);
const FOLLOWING_WORD = compilePattern(/ ?[A-Z]/);

/** A group of this many digits already holds both axes. */
const COMPLETE_GROUP_LENGTH = 6;

function splitGroup(digits: string, end: number): DigitGroups {
  const eastingLength = Math.ceil(digits.length / 2);
  return { easting: digits.slice(0, eastingLength), northing: digits.slice(eastingLength), end, isSplit: false };
}

/** Reads "23 48 06 48", "23 487 06 483" and "234 87 064 83". */
function readFourGroups(text: string, index: number): DigitGroups | undefined {
  const match = matchAt(FOUR_GROUPS, text, index);
  if (!match || match[1].length !== match[2].length || match[1].indexOf(' ') !== match[2].indexOf(' '))
    return undefined;
  return {
    easting: match[1].replace(' ', ''),
    northing: match[2].replace(' ', ''),
    end: getMatchEnd(match),
    isSplit: true,
  };
}

/** Whether the number after an even group is a count or the next line's text, as in "2306 2 pax". */
function isUnrelatedNumber(first: string, second: RegExpExecArray): boolean {
  const lengthDifference = Math.abs(first.length - second[1].length);
  if (first.length > COMPLETE_GROUP_LENGTH) return true;
  // A full UTM easting and northing after the square must not be read as a six-figure reference.
  if (first.length === COMPLETE_GROUP_LENGTH && second[1].length > COMPLETE_GROUP_LENGTH) return false;
  if (first.length % 2 === 1 || lengthDifference === 0) return false;
  if (first.length === COMPLETE_GROUP_LENGTH || /^[,\n]/.test(second[0])) return true;
  return lengthDifference >= 2 && matchAt(FOLLOWING_WORD, second.input, getMatchEnd(second)) !== null;
}

/** The axes can differ in length; the decoders refuse that. */
export function readDigitGroups(text: string, index: number): DigitGroups | undefined {
  const firstMatch = matchAt(FIRST_GROUP, text, index);
  if (!firstMatch) return undefined;
  const first = firstMatch[1];
  const firstEnd = getMatchEnd(firstMatch);

  const fourGroups = first.length <= 3 ? readFourGroups(text, index) : undefined;
  if (fourGroups) return fourGroups;
  const second =
    matchAt(SECOND_GROUP, text, firstEnd) ??
    (first.length >= 4 ? matchAt(SECOND_GROUP_AFTER_POINT, text, firstEnd) : null);
  if (second && !isUnrelatedNumber(first, second)) {
    return { easting: first, northing: second[1], end: getMatchEnd(second), isSplit: true };
  }
  return matchAt(GROUP_END, text, firstEnd) ? splitGroup(first, firstEnd) : undefined;
}

export function countDigits({ easting, northing }: SquareDigits): number {
  return easting.length + northing.length;
}
