import { computeDestination, computeDistanceM } from '../../../src/lib/geodesy';
import { buildTrackLines } from '../../../src/lib/tracks/outline';
import { recordWalk } from '../../support/recordWalk';
import {
  createRandomWalk,
  HILL_WALK,
  NOISE_MODELS,
  simulateWalk,
  sumStages,
  WALK_START,
} from '../../support/simulatedWalk';

const SEEDS = [1, 2, 3, 4, 5];

const getRelativeError = (actual: number, expected: number) => Math.abs(actual / expected - 1);

describe.each(Object.entries(NOISE_MODELS))('with noise that is %s', (_name, noise) => {
  it.each(SEEDS)('measures 5,000 m within 3%% and 400 m of climb within 10%% (seed %i)', (seed) => {
    const { track } = recordWalk(simulateWalk(HILL_WALK, { noise, seed }));
    expect(getRelativeError(track.distanceM, 5000)).toBeLessThan(0.03);
    expect(getRelativeError(track.climbM, 400)).toBeLessThan(0.1);
  });

  it.each([1, 2])('measures a random walk within 3%% and its climb within 10%% (seed %i)', (seed) => {
    const stages = createRandomWalk(seed);
    const { track } = recordWalk(simulateWalk(stages, { noise, seed }));
    expect(getRelativeError(track.distanceM, sumStages(stages).distanceM)).toBeLessThan(0.03);
    expect(getRelativeError(track.climbM, sumStages(stages).climbM)).toBeLessThan(0.1);
  });

  it.each(SEEDS)('adds neither distance nor climb in 30 minutes of standing still (seed %i)', (seed) => {
    const { track } = recordWalk(simulateWalk([{ restS: 1800 }], { noise, seed }));
    expect(track).toMatchObject({ distanceM: 0, climbM: 0 });
  });
});

describe('logging', () => {
  it('logs every 5 s when standing', () => {
    const { points } = recordWalk(simulateWalk([{ restS: 20 }]));
    expect(points.map(({ timeMs }) => timeMs! - points[0].timeMs!)).toEqual([0, 5000, 10_000, 15_000, 20_000]);
  });

  it('logs after 5 m when that comes first', () => {
    const { points } = recordWalk(simulateWalk([{ bearingDeg: 0, distanceM: 18, speedMps: 3 }]));
    expect(points.map(({ position }) => Math.round(computeDistanceM(WALK_START, position)))).toEqual([0, 6, 12, 18]);
  });

  it('keeps a fix of 50 m accuracy and drops a worse one', () => {
    const [fix] = simulateWalk([]);
    const fixes = [50.1, 50].map((accuracyM, index) => ({ ...fix, accuracyM, timeMs: fix.timeMs + index * 5000 }));
    expect(recordWalk(fixes).points.map(({ accuracyM }) => accuracyM)).toEqual([50]);
  });

  it('continues after the clock is set back', () => {
    const fixes = simulateWalk([{ restS: 20 }]).map((fix, second) =>
      second < 10 ? fix : { ...fix, timeMs: fix.timeMs - 3_600_000 },
    );
    expect(recordWalk(fixes).points).toHaveLength(5);
  });
});

describe('distance', () => {
  it('does not count the jump while the receiver settles', () => {
    const [first, ...settled] = simulateWalk([{ restS: 120 }]);
    const firstFix = { ...first, accuracyM: 45, position: computeDestination(first.position, 90, 55) };
    expect(recordWalk([firstFix, ...settled]).track.distanceM).toBe(0);
  });

  it('follows a drive with bends within 3%', () => {
    const stages = [0, 90, 0, 270, 0].map((bearingDeg) => ({ bearingDeg, distanceM: 1000, speedMps: 25 }));
    const { track } = recordWalk(simulateWalk(stages, { noise: NOISE_MODELS['white, 3 m'] }));
    expect(getRelativeError(track.distanceM, 5000)).toBeLessThan(0.03);
  });

  it('follows switchbacks of 60 m within 3%', () => {
    const stages = Array.from({ length: 20 }, (_, index) => ({
      bearingDeg: index % 2 ? 60 : 300,
      distanceM: 60,
      speedMps: 0.9,
    }));
    expect(getRelativeError(recordWalk(simulateWalk(stages)).track.distanceM, 1200)).toBeLessThan(0.03);
  });

  it('crosses the antimeridian', () => {
    const start = { latitude: -16.8, longitude: 179.998 };
    const { track } = recordWalk(simulateWalk([{ bearingDeg: 90, distanceM: 500 }], { start }));
    expect(getRelativeError(track.distanceM, 500)).toBeLessThan(0.01);
  });
});

describe('a loss of reception', () => {
  const fixes = simulateWalk([{ bearingDeg: 0, distanceM: 600, speedMps: 1 }]);
  const { track, outline } = recordWalk(fixes.filter((_, second) => second <= 200 || second >= 400));

  it('is counted as a gap', () => {
    expect(track).toMatchObject({ gapCount: 1, gapDurationMs: 200_000 });
  });

  it('adds neither distance nor time', () => {
    expect(track.distanceM).toBeCloseTo(400, 0);
    expect(track.durationMs).toBe(400_000);
  });

  it('is drawn as a break between two segments', () => {
    const { segments, breaks } = buildTrackLines(outline);
    expect(segments).toHaveLength(2);
    expect(breaks.map(([start, end]) => Math.round(computeDistanceM(start, end)))).toEqual([200]);
  });
});
