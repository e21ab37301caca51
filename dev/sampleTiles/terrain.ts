/** An invented massif at the preview's start position, in rolling hills that cover the world. */
import { EQUATOR_LENGTH_M, projectToWorld } from '../../src/lib/map/mercator';

/** Metres east and north of the summit. */
export type GroundPoint = { x: number; y: number };

/** A curve that leads away from the summit. `angleDeg` is counter-clockwise from east. */
export type Ray = { angleDeg: number; startM: number; endM: number };

const SUMMIT = { latitude: 51.8840165, longitude: -3.4368374 };
const SUMMIT_ELEVATION_M = 886;
export const SUMMIT_WORLD = projectToWorld(SUMMIT);
export const WORLD_SIZE_M = EQUATOR_LENGTH_M * Math.cos((SUMMIT.latitude * Math.PI) / 180);
export const MASSIF_RADIUS_M = 9000;

/** Each valley holds a stream. */
export const VALLEYS: Ray[] = [
  { angleDeg: 12, startM: 1000, endM: MASSIF_RADIUS_M },
  { angleDeg: 78, startM: 750, endM: MASSIF_RADIUS_M },
  { angleDeg: 160, startM: 900, endM: MASSIF_RADIUS_M },
  { angleDeg: 236, startM: 1300, endM: MASSIF_RADIUS_M },
  { angleDeg: 296, startM: 800, endM: MASSIF_RADIUS_M },
];

const VALLEY_WIDTH_M = 620;

function hashNode(column: number, row: number): number {
  const hash = Math.imul(Math.imul(column, 374761393) + Math.imul(row, 668265263) + 7, 1274126177);
  return (Math.imul(hash ^ (hash >>> 15), 2246822519) >>> 0) / 2 ** 32;
}

/** Smooth value noise between 0 and 1. */
export function sampleNoise({ x, y }: GroundPoint, wavelengthM: number): number {
  // The rotation hides the lattice.
  const u = (0.8 * x + 0.6 * y) / wavelengthM + 0.37;
  const v = (0.8 * y - 0.6 * x) / wavelengthM + 0.71;
  const column = Math.floor(u);
  const row = Math.floor(v);
  const weightU = (u - column) ** 2 * (3 - 2 * (u - column));
  const weightV = (v - row) ** 2 * (3 - 2 * (v - row));
  const bottom = hashNode(column, row) * (1 - weightU) + hashNode(column + 1, row) * weightU;
  const top = hashNode(column, row + 1) * (1 - weightU) + hashNode(column + 1, row + 1) * weightU;
  return bottom * (1 - weightV) + top * weightV;
}

export function getRayPoint({ angleDeg }: Ray, radiusM: number): GroundPoint {
  const swayM = 170 * Math.sin(radiusM / 520 + angleDeg) + 35 * Math.sin(radiusM / 130 + 2 * angleDeg);
  const angleRad = (angleDeg * Math.PI) / 180 + swayM / (radiusM + 500);
  return { x: radiusM * Math.cos(angleRad), y: radiusM * Math.sin(angleRad) };
}

/** 0 on a stream, rising to 1 between the valleys. */
function getRidgeWeight(point: GroundPoint, radiusM: number): number {
  if (radiusM > MASSIF_RADIUS_M + 4 * VALLEY_WIDTH_M) return 1;
  let weight = 1;
  for (const valley of VALLEYS) {
    const stream = getRayPoint(valley, Math.max(valley.startM, Math.min(valley.endM, radiusM)));
    const distanceM = Math.sqrt((point.x - stream.x) ** 2 + (point.y - stream.y) ** 2);
    weight *= Math.tanh((distanceM / VALLEY_WIDTH_M) ** 1.35);
  }
  return weight;
}

function getUnscaledElevationM(point: GroundPoint): number {
  const radiusM = Math.sqrt(point.x ** 2 + point.y ** 2);
  const floorM = 160 + 470 * Math.exp(-((radiusM / 3200) ** 1.3));
  const hillsM = 150 * sampleNoise(point, 2300) + 110 * sampleNoise(point, 760) + 26 * sampleNoise(point, 270);
  const summitWeight = Math.exp(-((radiusM / 430) ** 1.5));
  const reliefM = hillsM * (1 - summitWeight) + 310 * summitWeight;
  return floorM + reliefM * getRidgeWeight(point, radiusM) + 5 * sampleNoise(point, 120);
}

const ELEVATION_SCALE = SUMMIT_ELEVATION_M / getUnscaledElevationM({ x: 0, y: 0 });

export function getElevationM(point: GroundPoint): number {
  return ELEVATION_SCALE * getUnscaledElevationM(point);
}
