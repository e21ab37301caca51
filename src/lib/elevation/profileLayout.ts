import type { UnitSystem } from '../settings';
import { type DisplayLength, LENGTH_UNITS, type LengthUnit, METRES_PER_UNIT } from '../units';
import { downsampleProfile, getElevationRange, type ProfilePoint } from './profile';

/** `offset` is measured from the left of the plot for a distance, and from its top for an elevation. */
export type AxisTick = DisplayLength & { offset: number };

export type ProfileLayout = {
  /** SVG path data, with the origin at the top left of the plot. */
  linePath: string;
  areaPath: string;
  distanceTicks: AxisTick[];
  elevationTicks: AxisTick[];
  getX: (distanceM: number) => number;
};

type PlotOptions = { width: number; height: number; unitSystem: UnitSystem };

/** Keeps nearly level ground from looking steep. */
const MIN_ELEVATION_SPAN_M = 40;
const ELEVATION_MARGIN = 0.08;
const MAX_ELEVATION_INTERVAL_COUNT = 4;
const MIN_DISTANCE_TICK_SPACING = 60;
const BUCKET_WIDTH = 2;

/** The multiples of 1, 2 or 5 times a power of ten of `unit` within `rangeM`. */
function listTicks(
  rangeM: [number, number],
  unit: LengthUnit,
  maxIntervalCount: number,
  getOffset: (lengthM: number) => number,
): AxisTick[] {
  const [start, end] = rangeM.map((lengthM) => lengthM / METRES_PER_UNIT[unit]);
  const minStep = (end - start) / maxIntervalCount;
  const powerOfTen = 10 ** Math.floor(Math.log10(minStep));
  const step = powerOfTen * ([1, 2, 5].find((factor) => factor * powerOfTen >= minStep) ?? 10);
  const fractionDigits = Math.max(0, -Math.floor(Math.log10(step)));
  const firstMultiple = Math.ceil(start / step);
  return Array.from({ length: Math.floor(end / step) - firstMultiple + 1 }, (_, index) => {
    const value = (firstMultiple + index) * step;
    return { value, unit, fractionDigits, offset: getOffset(value * METRES_PER_UNIT[unit]) };
  });
}

function splitAtGaps(points: readonly ProfilePoint[]): { distanceM: number; elevationM: number }[][] {
  const runs: { distanceM: number; elevationM: number }[][] = [[]];
  for (const { distanceM, elevationM } of points) {
    if (elevationM === null) runs.push([]);
    else runs[runs.length - 1].push({ distanceM, elevationM });
  }
  return runs.filter((run) => run.length > 0);
}

/** Scales a profile of any length to a plot. Returns null when it has no elevation or no length. */
export function layOutProfile(allPoints: readonly ProfilePoint[], options: PlotOptions): ProfileLayout | null {
  const { width, height, unitSystem } = options;
  const points = downsampleProfile(allPoints, Math.max(1, Math.ceil(width / BUCKET_WIDTH)));
  const range = getElevationRange(points);
  const lengthM = points[points.length - 1]?.distanceM ?? 0;
  if (!range || lengthM === 0) return null;

  const spanM = Math.max(MIN_ELEVATION_SPAN_M, (range.highestM - range.lowestM) * (1 + 2 * ELEVATION_MARGIN));
  const topM = (range.lowestM + range.highestM + spanM) / 2;
  const getX = (distanceM: number): number => (distanceM / lengthM) * width;
  const getY = (elevationM: number): number => ((topM - elevationM) / spanM) * height;

  const runs = splitAtGaps(points).map((run) => {
    const vertices = run.map((point) => `${getX(point.distanceM).toFixed(1)} ${getY(point.elevationM).toFixed(1)}`);
    const line = `M${vertices.join('L')}`;
    return { line, area: `${line}V${height}H${getX(run[0].distanceM).toFixed(1)}Z` };
  });
  const { short, long } = LENGTH_UNITS[unitSystem];
  const distanceUnit = lengthM < METRES_PER_UNIT[long] ? short : long;
  return {
    linePath: runs.map((run) => run.line).join(''),
    areaPath: runs.map((run) => run.area).join(''),
    distanceTicks: listTicks([0, lengthM], distanceUnit, Math.max(1, width / MIN_DISTANCE_TICK_SPACING), getX),
    elevationTicks: listTicks([topM - spanM, topM], short, MAX_ELEVATION_INTERVAL_COUNT, getY),
    getX,
  };
}
