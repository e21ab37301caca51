import type { Fix } from '../../src/lib/location/fix';
import { DAY_MS } from '../../src/lib/time/durations';
import { NOISE_MODELS, simulateWalk, type WalkStage } from '../../test/support/simulatedWalk';
import type { AppDriver } from './appDriver';

const FIX_INTERVAL_S = 10;

/** Stages of 120 m that wind around each bearing in turn. */
function createWindingStages(...legs: [bearingDeg: number, stageCount: number, riseM: number][]): WalkStage[] {
  return legs.flatMap(([bearingDeg, stageCount, riseM]) =>
    Array.from({ length: stageCount }, (_, index) => ({
      bearingDeg: bearingDeg + 28 * Math.sin(index * 1.3),
      distanceM: 120,
      riseM: (riseM / stageCount) * (1 + 0.6 * Math.sin(index)),
    })),
  );
}

const WALKS = {
  'Ridge walk': createWindingStages([115, 9, 160], [45, 7, 90], [320, 6, -120]),
  'Stream search': createWindingStages([200, 5, -60], [280, 4, 20], [10, 5, 45]),
  'Approach march': createWindingStages([340, 12, 210]),
};

type RecordingOptions = { daysAgo?: number; hasGap?: boolean; isStopped?: boolean };

/**
 * Records a walk from the start position through the app's own stores, turning the simulated clock as it goes.
 * It ends `daysAgo` days ago, and leaves the simulated user at its end. Returns the track's id.
 */
export async function recordSampleTrack(
  { evaluate, openTab }: Pick<AppDriver, 'evaluate' | 'openTab'>,
  name: keyof typeof WALKS,
  { daysAgo = 0, hasGap = false, isStopped = true }: RecordingOptions = {},
): Promise<string> {
  const isInGap = (second: number): boolean => hasGap && second > 900 && second < 1200;
  const fixes: Fix[] = simulateWalk(WALKS[name], {
    noise: NOISE_MODELS['correlated over 30 s, 3 m'],
    startTimeMs: 0,
  }).filter((_, second) => second % FIX_INTERVAL_S === 0 && !isInGap(second));
  // A visible map would redraw for each point.
  await openTab('More');
  return evaluate(
    async ({ runtime, services, simulator }, walk) => {
      const { tracks, location } = runtime.stores;
      const { clockOffsetMs } = simulator.getState();
      const lastFix = walk.fixes[walk.fixes.length - 1];
      const turnClock = (fix: Fix): void =>
        simulator.setState({ clockOffsetMs: clockOffsetMs - walk.ageMs - lastFix.timeMs + fix.timeMs });

      simulator.setState({ gps: 'searching' });
      turnClock(walk.fixes[0]);
      location.setState({ fix: null });
      await tracks.getState().startRecording(walk.name);
      const trackId = tracks.getState().activeTrack!.id;
      for (const fix of walk.fixes) {
        turnClock(fix);
        location.setState({ fix: { ...fix, timeMs: services.clock.getNowMs() } });
      }
      await (walk.isStopped ? tracks.getState().stopRecording() : tracks.getState().waitForWrites());
      simulator.setState({
        clockOffsetMs,
        gps: 'on',
        position: lastFix.position,
        altitudeM: lastFix.altitude!.heightM,
      });
      return trackId;
    },
    { name, fixes, isStopped, ageMs: daysAgo * DAY_MS },
  );
}
