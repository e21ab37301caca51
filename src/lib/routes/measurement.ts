import type { ProfilePoint } from '../elevation/profile';
import { computeDestination, computeLine, type GeodesicLine, type Position } from '../geodesy';
import { hasShape } from './stops';
import type { Leg } from './types';

/** How much of a leg or a route has stored terrain. The rest is treated as flat. */
export type TerrainCoverage = 'full' | 'partial' | 'none';

export type MeasuredLeg = Leg & {
  /** The true bearing of the direct line from `from` to `to`; null when they coincide. */
  bearingDeg: number | null;
  /** Along `path`. */
  distanceM: number;
  cumulativeDistanceM: number;
  climbM: number;
  cumulativeClimbM: number;
  coverage: TerrainCoverage;
};

export type RouteMeasurement = {
  legs: MeasuredLeg[];
  distanceM: number;
  climbM: number;
  coverage: TerrainCoverage;
  profile: ProfilePoint[];
};

export type ElevationSampler = (positions: readonly Position[]) => Promise<(number | null)[]>;

type Sample = { position: Position; distanceM: number };

/** About one pixel of a zoom 12 terrain tile. */
const SAMPLE_INTERVAL_M = 30;
/** A longer route gets a longer interval, which bounds the time of sampling. */
const MAX_SAMPLE_COUNT = 5000;
/** A shorter line has no usable direction. */
const MIN_BEARING_DISTANCE_M = 0.5;

function computeSegments(path: readonly Position[]): GeodesicLine[] {
  return path.slice(1).map((end, index) => computeLine(path[index], end));
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Measures without terrain. */
export function measureFlatRoute(legs: readonly Leg[]): RouteMeasurement {
  let cumulativeDistanceM = 0;
  const measuredLegs = legs.map((leg): MeasuredLeg => {
    const directLine = computeLine(leg.from.position, leg.to.position);
    const segments = hasShape(leg) ? computeSegments(leg.path) : [directLine];
    const distanceM = sumValues(segments.map((segment) => segment.distanceM));
    const bearingDeg = directLine.distanceM < MIN_BEARING_DISTANCE_M ? null : directLine.bearingDeg;
    cumulativeDistanceM += distanceM;
    return { ...leg, bearingDeg, distanceM, cumulativeDistanceM, climbM: 0, cumulativeClimbM: 0, coverage: 'none' };
  });
  return { legs: measuredLegs, distanceM: cumulativeDistanceM, climbM: 0, coverage: 'none', profile: [] };
}

/** Evenly spaced samples, at most `maxIntervalM` apart, that include both ends of the leg. */
function listSamples({ path, distanceM, cumulativeDistanceM }: MeasuredLeg, maxIntervalM: number): Sample[] {
  const intervalCount = Math.ceil(distanceM / maxIntervalM);
  const legStartM = cumulativeDistanceM - distanceM;
  const segments = computeSegments(path);
  const samples: Sample[] = [];
  let segmentIndex = 0;
  let segmentStartM = 0;
  for (let index = 0; index < intervalCount; index++) {
    const offsetM = (distanceM * index) / intervalCount;
    while (offsetM > segmentStartM + segments[segmentIndex].distanceM) {
      segmentStartM += segments[segmentIndex++].distanceM;
    }
    const position = computeDestination(path[segmentIndex], segments[segmentIndex].bearingDeg, offsetM - segmentStartM);
    samples.push({ position, distanceM: legStartM + offsetM });
  }
  return [...samples, { position: path[path.length - 1], distanceM: cumulativeDistanceM }];
}

function getCoverage(profile: readonly ProfilePoint[]): TerrainCoverage {
  if (profile.every(({ elevationM }) => elevationM === null)) return 'none';
  return profile.some(({ elevationM }) => elevationM === null) ? 'partial' : 'full';
}

/** A rise across a gap in the terrain is not counted. */
function computeClimbM(profile: readonly ProfilePoint[]): number {
  const risesM = profile.slice(1).map(({ elevationM }, index) => {
    const previousM = profile[index].elevationM;
    return elevationM === null || previousM === null ? 0 : Math.max(0, elevationM - previousM);
  });
  return sumValues(risesM);
}

/** Adds the climb and the elevation profile to the result of `measureFlatRoute`. */
export async function measureTerrain(
  flatRoute: RouteMeasurement,
  sampleElevations: ElevationSampler,
): Promise<RouteMeasurement> {
  const intervalM = Math.max(SAMPLE_INTERVAL_M, flatRoute.distanceM / MAX_SAMPLE_COUNT);
  const legs: MeasuredLeg[] = [];
  const profile: ProfilePoint[] = [];
  let cumulativeClimbM = 0;
  for (const leg of flatRoute.legs) {
    const samples = listSamples(leg, intervalM);
    const elevationsM = await sampleElevations(samples.map((sample) => sample.position));
    const legProfile = samples.map(({ distanceM }, index) => ({ distanceM, elevationM: elevationsM[index] }));
    const climbM = computeClimbM(legProfile);
    cumulativeClimbM += climbM;
    legs.push({ ...leg, climbM, cumulativeClimbM, coverage: getCoverage(legProfile) });
    profile.push(...legProfile);
  }
  return { legs, distanceM: flatRoute.distanceM, climbM: cumulativeClimbM, coverage: getCoverage(profile), profile };
}
