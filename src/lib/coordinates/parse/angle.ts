// One angle without its hemisphere: "38.8895", "38° 53.370'", "38 53 22.2", "38:53:22", "385322".
import { compilePattern, getMatchEnd, matchAt, WORD_END } from './patterns';

/**
 * What separates the fields.
 * - `marks`: a degree mark or word.
 * - `spaces`: also an angle of one field.
 * - `punctuation`: colons, hyphens or points, as in times and dates.
 * - `compact`: nothing, as in aviation and NMEA.
 */
export type AngleStyle = 'marks' | 'spaces' | 'punctuation' | 'compact';

export type Angle = {
  /** Degrees, then minutes and seconds, as written but with a decimal point. */
  fields: string[];
  decimalCount: number;
  style: AngleStyle;
  /** Whether a mark or a fraction shows that the last field belongs to the angle. */
  isClosed: boolean;
  end: number;
};

/** Degrees without the leading zero, as in "51.5, -.12". In "38 .8895" the point belongs to the number before it. */
export const BARE_FRACTION = /\.(?<=(?:^|[-+,;:=(\n]|[,;:=(A-Z] |\.\d{1,12} )\.)\d+(?![\d.]|[A-Z] ?[A-Z])/.source;

const DEGREES_FRACTION = compilePattern(BARE_FRACTION, /°?/);
const NUMBER = compilePattern(/(\d+)(?:[.,](\d+))?(?!\.?\d)/);
const FRACTION_AFTER_MARK = compilePattern(/\.(\d+)(?!\.?\d)/);
const POINT_SEPARATED = compilePattern(/(\d{1,3})\.(\d\d)\.(\d{2,4})(?:[.,](\d+))?(?!\.?\d)/);
const FIELD_SEPARATOR = compilePattern(/ ?:|-| /);
const ANY_MARK = compilePattern(/ ?[°'"]/);

/** The marks of degrees, minutes and seconds. A letter is a mark only where it cannot be a hemisphere. */
const MARKS = [
  compilePattern(` ?(?:[°*^]|(?:DEGREES?|DEGS?|GRAD(?:OS)?)${WORD_END}\\.?|[DO](?= ?\\d\\d?(?:[.,]\\d+)? ?['M]))`),
  compilePattern(` ?(?:'|(?:MINUTES?|MINS?)${WORD_END}\\.?|M(?![A-DF-MP-RT-VX-Z]))`),
  compilePattern(`(?: ?(?:["']|(?:SECONDS?|SECS?)${WORD_END}\\.?)|(?<=M ?[\\d.,]{1,9} ?)S)`),
];

const MAXIMUM_DEGREE_DIGITS = 3;
const MAXIMUM_COMPACT_DIGITS = 7;

function joinDecimal(whole: string, fraction: string | undefined): string {
  return fraction === undefined ? whole : `${whole}.${fraction}`;
}

/** Splits DDMM, DDDMM, DDMMSS or DDDMMSS. */
function splitCompactAngle(match: RegExpExecArray): Angle {
  const [, whole, fraction] = match;
  const degreeLength = 2 + (whole.length % 2);
  const fields = [whole.slice(0, degreeLength), ...whole.slice(degreeLength).match(/../g)!];
  fields.push(joinDecimal(fields.pop()!, fraction));
  return { fields, decimalCount: fraction?.length ?? 0, style: 'compact', isClosed: true, end: getMatchEnd(match) };
}

/** Reads "52.49.46" as degrees, minutes and seconds, and "52.49.766" as degrees and decimal minutes. */
function readPointSeparatedAngles(text: string, index: number): Angle[] {
  const match = matchAt(POINT_SEPARATED, text, index);
  if (!match) return [];
  const [, degrees, minutes, third, fraction] = match;
  const hasSeconds = third.length === 2;
  if (!hasSeconds && fraction !== undefined) return [];
  const fields = hasSeconds ? [degrees, minutes, joinDecimal(third, fraction)] : [degrees, joinDecimal(minutes, third)];
  const decimalCount = hasSeconds ? (fraction?.length ?? 0) : third.length;
  return [{ fields, decimalCount, style: 'punctuation', isClosed: true, end: getMatchEnd(match) }];
}

function readBareFractions(text: string, index: number): Angle[] {
  const match = matchAt(DEGREES_FRACTION, text, index);
  if (!match) return [];
  const fraction = match[0].replace(/\D/g, '');
  const style = match[0].endsWith('°') ? 'marks' : 'spaces';
  return [{ fields: [`0.${fraction}`], decimalCount: fraction.length, style, isClosed: true, end: getMatchEnd(match) }];
}

/** Adds the number to `previous` as its next field; undefined when the number has the mark of another field. */
function appendField(previous: Angle | undefined, number: RegExpExecArray, separator: string): Angle | undefined {
  const text = number.input;
  const fields = previous?.fields ?? [];
  const mark = matchAt(MARKS[fields.length], text, getMatchEnd(number));
  let fraction: string | undefined = number[2];
  let end = getMatchEnd(mark ?? number);
  if (!mark && previous && number[1].length > 2) return undefined;
  // In "52 29'" after the degrees, the mark says minutes: a decimal point is missing.
  if (fields.length === 2 && !previous!.isClosed && mark?.[0].endsWith("'")) return undefined;
  // A quotation mark may close a decimal number in JSON.
  const isQuotable = !previous && fraction !== undefined && text[end] === '"';
  if (!mark && !isQuotable && matchAt(ANY_MARK, text, end)) return undefined;

  // Nautical charts put the mark before the decimal point: 49'.766.
  const lateFraction = mark && fraction === undefined ? matchAt(FRACTION_AFTER_MARK, text, end) : null;
  if (lateFraction) [fraction, end] = [lateFraction[1], getMatchEnd(lateFraction)];

  const isMarked = previous ? previous.style === 'marks' : mark !== null;
  return {
    fields: [...fields, joinDecimal(number[1], fraction)],
    decimalCount: fraction?.length ?? 0,
    style: isMarked ? 'marks' : /[:-]/.test(separator) ? 'punctuation' : 'spaces',
    isClosed: mark !== null || fraction !== undefined,
    end,
  };
}

/** Returns every angle that starts at `index`, longest first: "52 40" is one angle or the first of two. */
export function readAngles(text: string, index: number): Angle[] {
  if (text[index] === '.') return readBareFractions(text, index);
  const degrees = matchAt(NUMBER, text, index);
  if (!degrees) return readPointSeparatedAngles(text, index);
  if (degrees[1].length > MAXIMUM_DEGREE_DIGITS) {
    return degrees[1].length <= MAXIMUM_COMPACT_DIGITS ? [splitCompactAngle(degrees)] : [];
  }

  const angles: Angle[] = [];
  let angle = appendField(undefined, degrees, '');
  while (angle) {
    angles.unshift(angle);
    if (angle.decimalCount > 0 || angle.fields.length === MARKS.length) break;
    const separator: string = matchAt(FIELD_SEPARATOR, text, angle.end)?.[0] ?? '';
    const number: RegExpExecArray | null = matchAt(NUMBER, text, angle.end + separator.length);
    angle = number ? appendField(angle, number, separator) : undefined;
  }
  return angles;
}
