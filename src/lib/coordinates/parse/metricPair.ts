// A full easting and northing in metres: "323487 4306483", "E 323,487 N 4,306,483", "323487mE 4306483mN".
import type { GridPoint } from '../../geodesy/types';
import { compilePattern, getMatchEnd, matchAt } from './patterns';

export type MetricPair = GridPoint & {
  end: number;
  /** The two numbers as written, without thousands separators. */
  eastingText: string;
  northingText: string;
  /** Whether E and N, or their names, fix the order of the axes. */
  isLabelled: boolean;
};

type Axis = 'E' | 'N';
type MetricValue = { text: string; end: number; axis?: Axis };

export const METRIC_AXIS_WORD = /(?:EASTING|NORTHING|EAST|NORTH|OST|NORD|RECHTSWERT|HOCHWERT|[ENOXY])(?![A-Z])/.source;
const AXIS_PREFIX = `${METRIC_AXIS_WORD}\\s?[:=]?\\s?`;
const AXIS_SUFFIX = /(?: ?(EAST(?:ING)?|NORTH(?:ING)?|[EN]))?(?![A-Z])/;
const MILLIONS = /\d{1,2}[,. ']\d{3}[,. ']\d{3}/.source;
const THOUSANDS = /\d{3}[, ']\d{3}|\d{3}\.\d{3}(?![.,]?\d{4})/.source;
const WHOLE_METRES = `(?:${MILLIONS}|${THOUSANDS}|\\d{1,8})`;
const FRACTION = /(?:\.(\d+)|,(\d{1,3})(?![,.']?\d))?(?!\d)/;
const UNIT = /(?: ?M(?![A-DF-MO-Z]))?/;

/** Only a local grid has negative values, and they are written with their axis. */
const PREFIXED_VALUE = compilePattern(AXIS_PREFIX, `((?:(?<= )-)?${WHOLE_METRES})`, FRACTION, UNIT);
const SUFFIXED_VALUE = compilePattern(`(${WHOLE_METRES})`, FRACTION, UNIT, AXIS_SUFFIX);
const UNSEPARATED_PAIR = compilePattern(/(\d{6,7})(\d{7})(?![0-9A-Z])/);
/** Garmin receivers show "UTM" at the start of the northing's line. */
const SEPARATOR = compilePattern(/\s?(?:[-,;/]|UTM)?\s?/);

/** By initial. X and Y are absent: X is the easting in most countries, and the northing on Gauss-Krüger maps. */
const AXES: Record<string, Axis | undefined> = { E: 'E', O: 'E', R: 'E', N: 'N', H: 'N' };

function readValue(text: string, index: number): MetricValue | undefined {
  const match = matchAt(PREFIXED_VALUE, text, index) ?? matchAt(SUFFIXED_VALUE, text, index);
  if (!match) return undefined;
  const [written, wholeMetres, pointFraction, commaFraction, suffix] = match;
  const fraction = pointFraction ?? commaFraction;
  return {
    text: wholeMetres.replace(/[^-\d]/g, '') + (fraction === undefined ? '' : `.${fraction}`),
    end: getMatchEnd(match),
    axis: AXES[(suffix ?? written)[0]],
  };
}

function createPair(eastingText: string, northingText: string, end: number, isLabelled: boolean): MetricPair {
  return { eastingM: Number(eastingText), northingM: Number(northingText), eastingText, northingText, end, isLabelled };
}

/** Reads "03234874306483", which is only distinctive directly after a zone. */
export function readUnseparatedPair(text: string, index: number): MetricPair | undefined {
  const match = matchAt(UNSEPARATED_PAIR, text, index);
  return match ? createPair(match[1], match[2], getMatchEnd(match), false) : undefined;
}

export function readMetricPair(text: string, index: number): MetricPair | undefined {
  const first = readValue(text, index);
  const second = first && readValue(text, getMatchEnd(matchAt(SEPARATOR, text, first.end)!));
  if (!second || (first.axis !== undefined && first.axis === second.axis)) return undefined;
  const [easting, northing] = first.axis === 'N' || second.axis === 'E' ? [second, first] : [first, second];
  return createPair(easting.text, northing.text, second.end, (first.axis ?? second.axis) !== undefined);
}

/** Counts the digits before the decimal point. */
export function countWholeDigits(numberText: string): number {
  const pointIndex = numberText.indexOf('.');
  return pointIndex < 0 ? numberText.length : pointIndex;
}

export function swapAxes({ eastingText, northingText, end, isLabelled }: MetricPair): MetricPair {
  return createPair(northingText, eastingText, end, isLabelled);
}
