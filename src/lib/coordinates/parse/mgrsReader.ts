// Complete MGRS and USNG references: "18S UJ 23487 06483", and "Z AH 00000 00000" on the polar caps.
import type { Datum } from '../../geodesy/types';
import { decodeMgrs } from '../mgrs';
import type { MgrsFormat } from '../mgrsLettering';
import type { MgrsFields, PrecisionDigits } from '../types';
import { formatGridZone } from '../utm';
import { createCandidate, createRefusal, type Attempt, type Candidate, type ReaderContext } from './candidate';
import { countDigits, readDigitGroups, type DigitGroups } from './digitGroups';
import { isOnlyFormat } from './labels';
import { compilePattern, getMatchEnd, matchAt, WORD_END } from './patterns';
import type { CoordinateMatch } from './types';

const SEPARATOR = /(\s?[-/,_]?\s?(?:SQUARE:? )?|\.)/;
const ZONE_AND_SQUARE = compilePattern(/(\d\d?)[ -]?([A-Z])/, SEPARATOR, /([A-Z]{2})/);
const ZONE_WITH_FIVE = compilePattern(/(\d\d)5 ?([A-Z]{2})/);
const POLAR_SQUARE = compilePattern(/([ABYZ])[ -]?([A-Z]{2})/, WORD_END);
const LETTERS_END = compilePattern(WORD_END);

const MONTH = /^(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)$/;
const ABBREVIATION = /^(?:DTG|UTC|GMT|NLT|NET|PLT|HRS|MHZ|KHZ|PAX|NSN|TEL|REF|MIN|SEC|KTS|LBS|USD|EUR|GBP)$/;
const YEAR = /^(?:19|20)?\d\d$/;

/** The whole input in standard spelling, with or without its spaces. */
const STANDARD_REFERENCE = /^(\d\d?)?([A-Z]) ?([A-Z]{2}) ?(\d{1,10})(?: (\d{1,5}))?$/;

export function getMgrsFormat(context: ReaderContext, start: number): MgrsFormat {
  return isOnlyFormat(context, start, 'usng') ? 'usng' : 'mgrs';
}

function formatReference({ zone, band, square, easting, northing }: MgrsFields): string {
  return `${formatGridZone(zone, band)} ${square} ${easting} ${northing}`;
}

export function attemptMgrs(fields: MgrsFields, format: MgrsFormat, datum: Datum | undefined): Attempt {
  return {
    result: decodeMgrs(fields, format, datum),
    format,
    text: formatReference(fields),
    precisionDigits: fields.easting.length as PrecisionDigits,
  };
}

/** "19MAR2026" and "19 MAR 26 1430" have the shape of a reference in zone 19M. */
function isDate(letters: string, { easting, isSplit }: DigitGroups): boolean {
  return MONTH.test(letters) && (isSplit ? YEAR.test(easting) : easting.length <= 2);
}

export function readMgrs(context: ReaderContext, start: number): Candidate | undefined {
  const match = matchAt(ZONE_AND_SQUARE, context.text, start);
  if (!match) return undefined;
  const [written, zoneText, band, separator, square] = match;
  const zone = Number(zoneText);
  const lettersEnd = getMatchEnd(match);
  const isPointSeparated = separator === '.' && context.text[lettersEnd] === '.';
  const digits = readDigitGroups(context.text, isPointSeparated ? lettersEnd + 1 : lettersEnd);
  if (!digits) {
    if (!matchAt(LETTERS_END, context.text, lettersEnd)) return undefined;
    return createRefusal(lettersEnd, 'weak', { code: 'missingDigits', values: { square } });
  }
  if (separator === '' && !context.format && isDate(band + square, digits)) return undefined;

  // "2 PLT 1609" is an abbreviation between two numbers more often than a reference.
  const isAbbreviation = separator === '' && !digits.isSplit && /\s/.test(context.text.slice(start, digits.end));
  const isDistinctive = countDigits(digits) >= (isAbbreviation ? 6 : 4) || (digits.isSplit && written.includes(' '));
  const isKnownWord = separator === '' && written.includes(' ') && ABBREVIATION.test(band + square);
  const fields = { zone, band, square, easting: digits.easting, northing: digits.northing };
  const attempt = attemptMgrs(fields, getMgrsFormat(context, start), context.datum);
  return createCandidate(digits.end, isDistinctive && !isKnownWord ? 'strong' : 'plausible', [attempt]);
}

/** Reads "115PA 723 118", copied from handwriting, as band S. A scanned page has its own repairs, which it marks. */
export function readMgrsWithFiveAsBand(context: ReaderContext, start: number): Candidate | undefined {
  const match = context.contentStart === undefined ? null : matchAt(ZONE_WITH_FIVE, context.text, start);
  const digits = match && readDigitGroups(context.text, getMatchEnd(match));
  if (!digits) return undefined;
  const { easting, northing } = digits;
  const fields = { zone: Number(match[1]), band: 'S', square: match[2], easting, northing };
  const attempt = attemptMgrs(fields, getMgrsFormat(context, start), context.datum);
  return createCandidate(digits.end, 'plausible', [{ ...attempt, interpretation: 'fiveAsBandS' }]);
}

/** Three letters and digits are also a product code, or a word and a partial grid, so the shape alone is weak. */
export function readPolarMgrs(context: ReaderContext, start: number): Candidate | undefined {
  const match = matchAt(POLAR_SQUARE, context.text, start);
  const digits = match && readDigitGroups(context.text, getMatchEnd(match));
  if (!digits) return undefined;
  const fields = { zone: null, band: match[1], square: match[2], easting: digits.easting, northing: digits.northing };
  const attempt = attemptMgrs(fields, getMgrsFormat(context, start), context.datum);
  const isDistinctive = attempt.result.position !== undefined && countDigits(digits) === 10 && match[1] !== 'A';
  return createCandidate(digits.end, isDistinctive ? 'strong' : 'plausible', [attempt]);
}

/** Reads an input that is one valid reference in standard spelling, without normalizing or searching it. */
export function readStandardMgrs(text: string, format: MgrsFormat, datum?: Datum): CoordinateMatch | undefined {
  const match = STANDARD_REFERENCE.exec(text);
  if (!match) return undefined;
  const firstGroup = match[4];
  const eastingLength = match[5] === undefined ? firstGroup.length >> 1 : firstGroup.length;
  const fields = {
    zone: match[1] === undefined ? null : Number(match[1]),
    band: match[2],
    square: match[3],
    easting: firstGroup.slice(0, eastingLength),
    northing: match[5] ?? firstGroup.slice(eastingLength),
  };
  const { position } = decodeMgrs(fields, format, datum);
  if (!position) return undefined;
  return {
    format,
    position,
    text: formatReference(fields),
    precisionDigits: eastingLength as PrecisionDigits,
    span: { start: 0, end: text.length },
    alternatives: [],
  };
}
