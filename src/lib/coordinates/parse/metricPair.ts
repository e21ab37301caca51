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

const PREFIX = /(?:(EASTING|NORTHING|EAST|NORTH|RECHTSWERT|HOCHWERT|[ENXY])\s?[:=]?\s?)/;
const WHOLE_METRES = /(\d{1,2}[,. ']\d{3}[,. ']\d{3}|\d{3}[, ']\d{3}|\d{3}\.\d{3}(?![.,]?\d{4})|\d{1,8})/;
const FRACTION = /(?:\.(\d+)|,(\d{1,3})(?![,.']?\d))?(?!\d)/;
const UNIT = /(?: ?M(?![A-DF-MO-Z]))?/;

const PREFIXED_VALUE = compilePattern(PREFIX, WHOLE_METRES, FRACTION, UNIT);
const SUFFIXED_VALUE = compilePattern(
  '()',
  WHOLE_METRES,
  FRACTION,
  UNIT,
  /(?: ?(EAST(?:ING)?|NORTH(?:ING)?|[EN]))?(?![A-Z])/,
);
const SEPARATOR = compilePattern(/\s?[-,;/]?\s?/);

/** X and Y are absent: they mean easting and northing in most countries, and the reverse on Gauss-Krüger maps. */
const AXES: Record<string, Axis | undefined> = { E: 'E', R: 'E', N: 'N', H: 'N' };

function readValue(text: string, index: number): MetricValue | undefined {
  const match = matchAt(PREFIXED_VALUE, text, index) ?? matchAt(SUFFIXED_VALUE, text, index);
  if (!match) return undefined;
  const [, prefix, wholeMetres, pointFraction, commaFraction, suffix] = match;
  const fraction = pointFraction ?? commaFraction;
  return {
    text: wholeMetres.replace(/\D/g, '') + (fraction === undefined ? '' : `.${fraction}`),
    end: getMatchEnd(match),
    axis: AXES[(prefix || suffix || '').charAt(0)],
  };
}

export function readMetricPair(text: string, index: number): MetricPair | undefined {
  const first = readValue(text, index);
  const second = first && readValue(text, getMatchEnd(matchAt(SEPARATOR, text, first.end)!));
  if (!second || (first.axis !== undefined && first.axis === second.axis)) return undefined;
  const [easting, northing] = first.axis === 'N' || second.axis === 'E' ? [second, first] : [first, second];
  return {
    end: second.end,
    eastingM: Number(easting.text),
    northingM: Number(northing.text),
    eastingText: easting.text,
    northingText: northing.text,
    isLabelled: (first.axis ?? second.axis) !== undefined,
  };
}

/** Counts the digits before the decimal point. */
export function countWholeDigits(numberText: string): number {
  const pointIndex = numberText.indexOf('.');
  return pointIndex < 0 ? numberText.length : pointIndex;
}

export function swapAxes(pair: MetricPair): MetricPair {
  const { eastingM, northingM, eastingText, northingText } = pair;
  return { ...pair, eastingM: northingM, northingM: eastingM, eastingText: northingText, northingText: eastingText };
}
