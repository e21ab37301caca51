import { getSeaLevelAltitudeM } from '../altitude/altitudes';
import { computeDestination, computeLine, type Position, toDegrees, toRadians } from '../geodesy';
import { type Fix, MAX_USABLE_ACCURACY_M } from '../location/fix';

export const MIN_SAMPLE_COUNT = 10;

export type PlaneOffset = { eastM: number; northM: number };

/**
 * Samples are offsets on an azimuthal equidistant plane around the first one. Unlike latitudes and longitudes,
 * these can be averaged across the antimeridian and around the poles.
 */
export type AveragingSamples = {
  origin: Position | null;
  offsets: PlaneOffset[];
  altitudeSumM: number;
  altitudeCount: number;
  /** Fixes that were less accurate than `MAX_USABLE_ACCURACY_M`. */
  discardedCount: number;
};

export type Average = {
  position: Position;
  /** The mean on the samples' plane. */
  meanOffset: PlaneOffset;
  /** Above mean sea level. */
  altitudeM: number | null;
  /** Circular error probable: the radius around the mean that holds half of the samples. */
  cepM: number;
  sampleCount: number;
};

/** The stored record of an average that was saved as a waypoint. */
export type AveragingSession = Pick<Average, 'position' | 'cepM' | 'sampleCount'> & {
  id: string;
  waypointId: string;
  startedAt: number;
};

export const NO_SAMPLES: AveragingSamples = {
  origin: null,
  offsets: [],
  altitudeSumM: 0,
  altitudeCount: 0,
  discardedCount: 0,
};

export function addSample(samples: AveragingSamples, fix: Fix): AveragingSamples {
  if (fix.accuracyM > MAX_USABLE_ACCURACY_M) return { ...samples, discardedCount: samples.discardedCount + 1 };

  const origin = samples.origin ?? fix.position;
  const { distanceM, bearingDeg } = computeLine(origin, fix.position);
  const bearingRad = toRadians(bearingDeg);
  const altitudeM = getSeaLevelAltitudeM(fix);
  return {
    ...samples,
    origin,
    offsets: [
      ...samples.offsets,
      { eastM: distanceM * Math.sin(bearingRad), northM: distanceM * Math.cos(bearingRad) },
    ],
    altitudeSumM: samples.altitudeSumM + (altitudeM ?? 0),
    altitudeCount: samples.altitudeCount + (altitudeM === null ? 0 : 1),
  };
}

function getMeanOffset(offsets: PlaneOffset[]): PlaneOffset {
  let eastSumM = 0;
  let northSumM = 0;
  for (const { eastM, northM } of offsets) {
    eastSumM += eastM;
    northSumM += northM;
  }
  return { eastM: eastSumM / offsets.length, northM: northSumM / offsets.length };
}

function getMedianRadiusM(offsets: PlaneOffset[], centre: PlaneOffset): number {
  const radiiM = offsets.map(({ eastM, northM }) => Math.hypot(eastM - centre.eastM, northM - centre.northM));
  const sortedRadiiM = new Float64Array(radiiM).sort();
  const middleIndex = (sortedRadiiM.length - 1) / 2;
  return (sortedRadiiM[Math.floor(middleIndex)] + sortedRadiiM[Math.ceil(middleIndex)]) / 2;
}

export function computeAverage({ origin, offsets, altitudeSumM, altitudeCount }: AveragingSamples): Average | null {
  if (origin === null) return null;
  const meanOffset = getMeanOffset(offsets);
  const { eastM, northM } = meanOffset;
  return {
    position: computeDestination(origin, toDegrees(Math.atan2(eastM, northM)), Math.hypot(eastM, northM)),
    meanOffset,
    altitudeM: altitudeCount > 0 ? altitudeSumM / altitudeCount : null,
    cepM: getMedianRadiusM(offsets, meanOffset),
    sampleCount: offsets.length,
  };
}
