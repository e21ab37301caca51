import { computeDestination, type Position } from '../../src/lib/geodesy';
import type { Fix } from '../../src/lib/location/fix';

export type WalkStage =
  { bearingDeg: number; distanceM: number; riseM?: number; speedMps?: number } | { restS: number };

/** Standard deviations per axis. Drift is a first-order Gauss–Markov process, as receiver error mostly is. */
export type NoiseModel = {
  jitterM: number;
  driftM: number;
  driftTimeS: number;
  /** The share of fixes that jump by 30 to 60 m without reporting a worse accuracy. */
  spikeRate: number;
};

const NO_NOISE: NoiseModel = { jitterM: 0, driftM: 0, driftTimeS: 60, spikeRate: 0 };

export const NOISE_MODELS: Record<string, NoiseModel> = {
  'white, 3 m': { ...NO_NOISE, jitterM: 3 },
  'white, 6 m': { ...NO_NOISE, jitterM: 6 },
  'correlated over 30 s, 3 m': { ...NO_NOISE, driftM: 3, driftTimeS: 30 },
  'correlated over 120 s, 5 m': { ...NO_NOISE, driftM: 5, driftTimeS: 120 },
  'mixed with spikes': { jitterM: 2, driftM: 3, driftTimeS: 60, spikeRate: 0.005 },
};

export const WALK_START = { latitude: 51.8840165, longitude: -3.4368374 };
const WALK_START_TIME_MS = Date.UTC(2027, 5, 14, 15, 30);

const WALKING_SPEED_MPS = 1.3;
const START_ALTITUDE_M = 500;
/** Vertical error exceeds horizontal error, and phones report the radius that holds 68% of the fixes. */
const VERTICAL_NOISE_RATIO = 1.5;
const ACCURACY_RATIO = 1.5;

type WalkOptions = { noise?: NoiseModel; seed?: number; start?: Position; startTimeMs?: number };

/** Mulberry32. */
function createRandom(seed: number): () => number {
  return () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let bits = Math.imul(seed ^ (seed >>> 15), 1 | seed);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

function createAxisNoise({ jitterM, driftM, driftTimeS }: NoiseModel, random: () => number): () => number {
  const drawNormal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const correlation = Math.exp(-1 / driftTimeS);
  let errorM = driftM * drawNormal();
  return () => {
    errorM = correlation * errorM + driftM * Math.sqrt(1 - correlation ** 2) * drawNormal();
    return errorM + jitterM * drawNormal();
  };
}

function traceStages(start: Position, stages: readonly WalkStage[]) {
  const samples = [{ position: start, altitudeM: START_ALTITUDE_M }];
  for (const stage of stages) {
    const from = samples[samples.length - 1];
    const {
      bearingDeg,
      distanceM,
      riseM = 0,
      speedMps = WALKING_SPEED_MPS,
    } = 'restS' in stage ? { bearingDeg: 0, distanceM: 0 } : stage;
    const durationS = 'restS' in stage ? stage.restS : Math.round(distanceM / speedMps);
    for (let second = 1; second <= durationS; second++) {
      samples.push({
        position: computeDestination(from.position, bearingDeg, (distanceM * second) / durationS),
        altitudeM: from.altitudeM + (riseM * second) / durationS,
      });
    }
  }
  return samples;
}

/** One fix a second. None has a speed or a course, which not every receiver reports. */
export function simulateWalk(stages: readonly WalkStage[], options: WalkOptions = {}): Fix[] {
  const { noise = NO_NOISE, seed = 1, start = WALK_START, startTimeMs = WALK_START_TIME_MS } = options;
  const random = createRandom(seed);
  const [drawEastM, drawNorthM, drawUpM] = [0, 1, 2].map(() => createAxisNoise(noise, random));
  const accuracyM = Math.max(3, ACCURACY_RATIO * Math.hypot(noise.jitterM, noise.driftM));

  return traceStages(start, stages).map(({ position, altitudeM }, second) => {
    const noisy = computeDestination(computeDestination(position, 90, drawEastM()), 0, drawNorthM());
    const isSpike = random() < noise.spikeRate;
    return {
      position: isSpike ? computeDestination(noisy, 360 * random(), 30 + 30 * random()) : noisy,
      timeMs: startTimeMs + second * 1000,
      accuracyM,
      altitude: { heightM: altitudeM + VERTICAL_NOISE_RATIO * drawUpM(), reference: 'seaLevel' },
      altitudeAccuracyM: VERTICAL_NOISE_RATIO * accuracyM,
      speedMps: null,
      courseDeg: null,
    };
  });
}

/** A walk of 8 to 12 km over four hills of 80 to 300 m, with random stages, bends, speeds and rests. */
export function createRandomWalk(seed: number): WalkStage[] {
  const random = createRandom(seed);
  const drawBetween = (minimum: number, maximum: number) => minimum + (maximum - minimum) * random();
  let bearingDeg = drawBetween(0, 360);

  function createSlope(riseM: number): WalkStage[] {
    const stages = Array.from({ length: 8 }, () => ({
      bearingDeg: (bearingDeg += drawBetween(-100, 100)),
      distanceM: drawBetween(30, 280),
      riseM: riseM / 8,
      speedMps: riseM > 0 ? drawBetween(0.5, 1.1) : drawBetween(0.9, 1.7),
    }));
    return [...stages, { restS: Math.round(drawBetween(0, 300)) }];
  }
  return Array.from({ length: 4 }, () => drawBetween(80, 300)).flatMap((heightM) => [
    ...createSlope(heightM),
    ...createSlope(-heightM),
  ]);
}

export function sumStages(stages: readonly WalkStage[]): { distanceM: number; climbM: number } {
  const movingStages = stages.filter((stage) => 'distanceM' in stage);
  return {
    distanceM: movingStages.reduce((sumM, { distanceM }) => sumM + distanceM, 0),
    climbM: movingStages.reduce((sumM, { riseM = 0 }) => sumM + Math.max(0, riseM), 0),
  };
}

/** 5,000 m with 400 m of climb over two hills, with bends, a steep slow stage, level ground and two rests. */
export const HILL_WALK: WalkStage[] = [
  { restS: 60 },
  { bearingDeg: 20, distanceM: 400 },
  { bearingDeg: 70, distanceM: 500, riseM: 70 },
  { bearingDeg: 350, distanceM: 300, riseM: 60, speedMps: 0.9 },
  { bearingDeg: 80, distanceM: 300, riseM: 110, speedMps: 0.6 },
  { restS: 600 },
  { bearingDeg: 140, distanceM: 700, riseM: -130 },
  { bearingDeg: 190, distanceM: 400, riseM: -40, speedMps: 1.5 },
  { bearingDeg: 120, distanceM: 600, riseM: 100 },
  { bearingDeg: 210, distanceM: 400, riseM: 60 },
  { restS: 180 },
  { bearingDeg: 280, distanceM: 800, riseM: -150 },
  { bearingDeg: 310, distanceM: 600, riseM: -60 },
  { restS: 30 },
];
