import {
  computeAngleDifferenceDeg,
  computeDestination,
  computeDistanceM,
  type Position,
} from '../../../src/lib/geodesy';
import { isCalloutDue } from '../../../src/lib/guidance/callouts';
import { createBacktrackPlan, createCoordinatePlan, createRoutePlan } from '../../../src/lib/guidance/plans';
import { advanceProgress, createInitialProgress } from '../../../src/lib/guidance/progress';
import { computeReading } from '../../../src/lib/guidance/reading';
import type { GuidancePlan, GuidancePoint } from '../../../src/lib/guidance/types';
import type { Fix } from '../../../src/lib/location/fix';
import { recordWalk } from '../../support/recordWalk';
import { NOISE_MODELS, simulateWalk, WALK_START, type WalkStage } from '../../support/simulatedWalk';

const getOffsetPosition = (eastM: number, northM: number): Position =>
  computeDestination(computeDestination(WALK_START, 0, northM), 90, eastM);

const createStages = (...legs: [bearingDeg: number, distanceM: number][]): WalkStage[] =>
  legs.map(([bearingDeg, distanceM]) => ({ bearingDeg, distanceM }));

function createRoute(...points: Omit<GuidancePoint, 'name'>[]): GuidancePlan {
  const namedPoints = points.map((point, index) => ({ ...point, name: `CP ${index}` }));
  return createRoutePlan({ id: 'route', name: 'Route', speedProfile: 'foot', points: namedPoints });
}

function followPlan(plan: GuidancePlan, fixes: readonly Fix[]) {
  let progress = createInitialProgress(plan);
  const steps = fixes.map((fix) => {
    const change = advanceProgress(plan, progress, fix);
    progress = change.progress;
    return { ...change, reading: computeReading(plan, progress, fix) };
  });
  return {
    steps,
    progress,
    reading: steps[steps.length - 1].reading,
    alerts: steps.flatMap(({ alert }) => alert ?? []),
  };
}

const expectBearing = (actualDeg: number, expectedDeg: number, toleranceDeg: number) =>
  expect(Math.abs(computeAngleDifferenceDeg(actualDeg, expectedDeg))).toBeLessThan(toleranceDeg);

describe('to a point', () => {
  const plan = createCoordinatePlan({ position: getOffsetPosition(0, 1000) });
  const fixAt = (position: Position, changes: Partial<Fix> = {}) => ({ ...simulateWalk([])[0], position, ...changes });

  it('gives the range, the bearing and the time at 5 km/h', () => {
    const { reading } = followPlan(plan, simulateWalk([]));
    expect(reading.rangeM).toBeCloseTo(1000, 3);
    expectBearing(reading.trueBearingDeg, 0, 0.001);
    expect(reading.timeMs).toBeCloseTo(12 * 60_000, 0);
  });

  it('takes the time from the measured speed in a vehicle', () => {
    expect(followPlan(plan, [fixAt(WALK_START, { speedMps: 20 })]).reading.timeMs).toBeCloseTo(50_000, 0);
  });

  it.each([40, -40])('gives a cross-track error of %i m, positive to the right', (eastM) => {
    const { reading } = followPlan(plan, [fixAt(WALK_START), fixAt(getOffsetPosition(eastM, 500))]);
    expect(reading.crossTrackM).toBeCloseTo(eastM, 1);
  });

  it('arrives once', () => {
    expect(followPlan(plan, simulateWalk([...createStages([0, 1000]), { restS: 60 }])).alerts).toEqual(['arrived']);
  });

  it('does not arrive on two stray fixes', () => {
    const [near, onTarget] = [fixAt(getOffsetPosition(0, 940)), fixAt(getOffsetPosition(0, 1000))];
    expect(followPlan(plan, [near, onTarget, onTarget, near, onTarget]).alerts).toEqual([]);
  });

  it('does not arrive on inaccurate fixes', () => {
    const fixes = Array.from({ length: 10 }, () => fixAt(getOffsetPosition(0, 1000), { accuracyM: 45 }));
    expect(followPlan(plan, fixes).alerts).toEqual([]);
  });

  it('raises no alert for a detour', () => {
    expect(followPlan(plan, simulateWalk(createStages([90, 300]))).alerts).toEqual([]);
  });
});

describe('along a route', () => {
  const route = createRoute(
    { position: WALK_START },
    { position: getOffsetPosition(0, 400), climbM: 100 },
    { position: getOffsetPosition(300, 400) },
  );

  it.each(Object.entries(NOISE_MODELS))(
    'advances and arrives with no other alert under noise that is %s',
    (_name, noise) => {
      const stages = [...createStages([0, 400]), { restS: 20 }, ...createStages([90, 300]), { restS: 60 }];
      expect(followPlan(route, simulateWalk(stages, { noise })).alerts).toEqual(['pointReached', 'arrived']);
    },
  );

  it.each(Object.entries(NOISE_MODELS))('raises no alert 45 m from a point under noise that is %s', (_name, noise) => {
    expect(followPlan(route, simulateWalk([...createStages([0, 355]), { restS: 1800 }], { noise })).alerts).toEqual([]);
  });

  it('adds the climb and the later legs to the totals', () => {
    const { reading } = followPlan(route, simulateWalk([]));
    expect(reading.totalRangeM).toBeCloseTo(700, 1);
    expect(reading.totalTimeMs / 60_000).toBeCloseTo(8.4 + 10, 1);
  });

  it('leads to the first point from a distance', () => {
    const { progress, reading } = followPlan(route, simulateWalk([], { start: getOffsetPosition(-500, 0) }));
    expect(progress.pointIndex).toBe(0);
    expectBearing(reading.trueBearingDeg, 90, 0.1);
  });

  it('joins the leg that the user is on', () => {
    expect(followPlan(route, simulateWalk([], { start: getOffsetPosition(150, 410) })).progress.pointIndex).toBe(2);
  });

  it('leads to the first point when it is started at the finish', () => {
    const { alerts, progress } = followPlan(
      route,
      simulateWalk([{ restS: 30 }], { start: getOffsetPosition(295, 400) }),
    );
    expect([alerts, progress.pointIndex]).toEqual([[], 0]);
  });

  it('advances when the user turns onto the next leg 25 m before the point', () => {
    expect(followPlan(route, simulateWalk(createStages([0, 375], [90, 100]))).alerts).toEqual(['pointReached']);
  });

  it('advances when a cyclist crosses the arrival radius in fewer than three fixes', () => {
    const stages = createStages([0, 400], [90, 200]).map((stage) => ({ ...stage, speedMps: 20 }));
    expect(followPlan(route, simulateWalk(stages)).alerts).toEqual(['pointReached']);
  });

  it('does not count a point as reached after a shortcut that misses it by 150 m', () => {
    const fixes = simulateWalk(createStages([0, 250], [90, 150], [0, 150], [90, 50]));
    expect(followPlan(route, fixes).alerts).toEqual(['offRoute']);
  });

  it('reports leaving the route and returning to it once each', () => {
    const fixes = simulateWalk(createStages([0, 100], [270, 120], [90, 120]), { noise: NOISE_MODELS['white, 6 m'] });
    expect(followPlan(route, fixes).alerts).toEqual(['offRoute', 'backOnRoute']);
  });

  it('ignores a reflection that lasts 10 s', () => {
    const fixes = simulateWalk(createStages([0, 200])).map((fix, second) =>
      second >= 50 && second < 60 ? { ...fix, position: computeDestination(fix.position, 270, 150) } : fix,
    );
    expect(followPlan(route, fixes).alerts).toEqual([]);
  });

  it('does not arrive at the start of a round trip', () => {
    const roundTrip = createRoute(
      { position: WALK_START },
      { position: getOffsetPosition(0, 400) },
      { position: WALK_START },
    );
    const { alerts, progress } = followPlan(roundTrip, simulateWalk([{ restS: 30 }]));
    expect([alerts, progress.pointIndex]).toEqual([[], 1]);
  });

  it('stays on the route in the middle of a leg of 200 km', () => {
    const longRoute = createRoute({ position: WALK_START }, { position: getOffsetPosition(0, 200_000) });
    const { alerts, progress } = followPlan(
      longRoute,
      simulateWalk([{ restS: 30 }], { start: getOffsetPosition(10, 100_000) }),
    );
    expect([alerts, progress.pointIndex]).toEqual([[], 1]);
  });

  it('steers to the bends of a shaped leg and measures the range along it', () => {
    const shaped = createRoute(
      { position: WALK_START },
      { position: getOffsetPosition(300, 400), shape: [getOffsetPosition(0, 400)] },
    );
    const { reading } = followPlan(shaped, simulateWalk([]));
    expectBearing(reading.trueBearingDeg, 0, 0.1);
    expect(reading.rangeM).toBeCloseTo(700, 1);
  });
});

describe('back along a track', () => {
  /** North 400 m, then round a square whose last side crosses the first stage 200 m from the start. */
  const CROSSING_WALK = createStages([0, 400], [90, 200], [180, 200], [270, 400]);
  const RETURN_WALK = createStages([90, 400], [0, 200], [270, 200], [180, 400]);
  const trackEnd = getOffsetPosition(-200, 200);

  function createPlan(stages: WalkStage[], options: Parameters<typeof simulateWalk>[1] = {}) {
    const { track, outline } = recordWalk(simulateWalk(stages, options));
    return createBacktrackPlan(track, outline);
  }

  it.each(Object.entries(NOISE_MODELS))('follows a path that crosses itself under noise that is %s', (_name, noise) => {
    const fixes = simulateWalk([...RETURN_WALK, { restS: 120 }], { noise, seed: 2, start: trackEnd });
    const { steps, alerts } = followPlan(createPlan(CROSSING_WALK, { noise }), fixes);
    const atCrossing = steps[Math.round(200 / 1.3)].reading;
    expectBearing(atCrossing.trueBearingDeg, 90, 45);
    expect(atCrossing.rangeM).toBeGreaterThan(900);
    expect(alerts).toEqual(['arrived']);
  });

  it('leads a walker who only follows the arrow along the whole path to its start', () => {
    const plan = createPlan(CROSSING_WALK, { noise: NOISE_MODELS['mixed with spikes'] });
    let fix = simulateWalk([], { start: trackEnd })[0];
    let progress = createInitialProgress(plan);
    let walkedM = 0;
    while (!progress.hasArrived && walkedM < 2000) {
      progress = advanceProgress(plan, progress, fix).progress;
      const { trueBearingDeg } = computeReading(plan, progress, fix);
      fix = { ...fix, position: computeDestination(fix.position, trueBearingDeg, 1), timeMs: fix.timeMs + 1000 };
      walkedM += 1;
    }
    expect(Math.abs(walkedM - 1200)).toBeLessThan(80);
    expect(computeDistanceM(fix.position, WALK_START)).toBeLessThan(25);
  });

  it('does not arrive at once on a track that ends at its start', () => {
    const plan = createPlan(createStages([0, 200], [90, 200], [180, 200], [270, 200]));
    const { alerts, reading } = followPlan(plan, simulateWalk([{ restS: 30 }]));
    expect(alerts).toEqual([]);
    expectBearing(reading.trueBearingDeg, 90, 5);
  });

  it('picks the path up again after a shortcut', () => {
    const fixes = simulateWalk(createStages([90, 200], [180, 100]), { start: trackEnd });
    const { reading, alerts } = followPlan(createPlan(CROSSING_WALK), fixes);
    expect(reading.rangeM).toBeCloseTo(100, -1);
    expect(alerts).toEqual([]);
  });

  it('starts at the nearest part of the path', () => {
    const { reading } = followPlan(createPlan(CROSSING_WALK), simulateWalk([], { start: getOffsetPosition(100, 405) }));
    expect(Math.abs(reading.rangeM - 500)).toBeLessThan(15);
  });

  it('points back to the path when off it', () => {
    const fixes = simulateWalk(createStages([90, 50], [0, 120]), { start: trackEnd });
    const { reading, alerts } = followPlan(createPlan(CROSSING_WALK), fixes);
    expect(alerts).toEqual(['offRoute']);
    expectBearing(reading.trueBearingDeg, 180, 5);
  });
});

it('calls the range out once at each round figure', () => {
  const plan = createCoordinatePlan({ position: getOffsetPosition(0, 1200) });
  const [first, ...later] = followPlan(plan, simulateWalk(createStages([0, 1170]))).steps.map(({ reading }) => reading);
  const spoken = [first];
  for (const reading of later) if (isCalloutDue(spoken[spoken.length - 1], reading, 'metric')) spoken.push(reading);
  expect(spoken.map(({ rangeM }) => Math.round(rangeM / 10) * 10)).toEqual([1200, 1000, 500, 200, 100, 50]);
});
