import type { PlaneOffset } from './averaging';

/** The plot shows this many of the latest samples, so that a long session costs no more to draw. */
const MAX_POINT_COUNT = 300;
/** Radii whose halves are round figures too, since the plot labels both rings. */
const RADIUS_STEPS = [2, 4, 6, 10];

export type ScatterPlot = {
  /** The distance from the centre to the outer ring, in the plot's unit. */
  radius: number;
  /** From −1 to 1 around the mean, oldest first. `y` grows southwards, as on a screen. */
  points: { x: number; y: number }[];
};

function roundRadiusUp(radius: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(radius)));
  return magnitude * (RADIUS_STEPS.find((step) => step * magnitude >= radius) ?? 10);
}

/** Scales the latest samples to the smallest round radius, in units of `unitM` metres, that holds them and the CEP. */
export function buildScatterPlot(offsets: PlaneOffset[], mean: PlaneOffset, cepM: number, unitM: number): ScatterPlot {
  const points = offsets
    .slice(-MAX_POINT_COUNT)
    .map(({ eastM, northM }) => ({ x: (eastM - mean.eastM) / unitM, y: (mean.northM - northM) / unitM }));
  const radius = roundRadiusUp(Math.max(cepM / unitM, ...points.map(({ x, y }) => Math.hypot(x, y))));
  return { radius, points: points.map(({ x, y }) => ({ x: x / radius, y: y / radius })) };
}
