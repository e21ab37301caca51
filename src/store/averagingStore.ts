import { createStore, type StoreApi } from 'zustand/vanilla';

import { insertAveragingSession } from '../db/averagingRepository';
import { addSample, type Average, type AveragingSamples, computeAverage, NO_SAMPLES } from '../lib/averaging/averaging';
import { getLocationStatus } from '../lib/location/locationStatus';
import type { StoreDependencies } from './dependencies';
import type { LocationState, LocationStore } from './locationStore';

export type AveragingState = {
  isCollecting: boolean;
  samples: AveragingSamples;
  average: Average | null;
  startedAt: number | null;
  /** Starts collecting, or resumes with the samples so far. */
  start: () => void;
  stop: () => void;
  /** Stops and drops the samples. */
  reset: () => void;
  /** Stores the session's figures for the waypoint that was made from its average. */
  recordSession: (waypointId: string) => Promise<void>;
};

export type AveragingStore = StoreApi<AveragingState>;

type Dependencies = Pick<StoreDependencies, 'database' | 'appState' | 'clock' | 'ids' | 'system'> & {
  locationStore: LocationStore;
};

const NO_SESSION = { samples: NO_SAMPLES, average: null, startedAt: null };

export function createAveragingStore(dependencies: Dependencies): AveragingStore {
  const { database, appState, clock, ids, system, locationStore } = dependencies;

  return createStore<AveragingState>((set, get) => {
    let releases: (() => void)[] = [];

    function collectFix(location: LocationState, previous: LocationState): void {
      // A receiver that starts may first report a cached fix from somewhere else.
      const isCached = getLocationStatus(location, clock.getNowMs()) === 'stale';
      if (location.fix === null || location.fix === previous.fix || isCached) return;
      const samples = addSample(get().samples, location.fix);
      set({ samples, average: computeAverage(samples) });
    }

    function start(): void {
      if (get().isCollecting) return;
      set({ isCollecting: true, startedAt: get().startedAt ?? clock.getNowMs() });
      releases = [
        locationStore.subscribe(collectFix),
        locationStore.getState().startWatching(),
        system.keepScreenAwake(),
        // The user may be somewhere else when the app returns.
        appState.subscribe((isInForeground) => !isInForeground && stop()),
      ];
    }

    function stop(): void {
      releases.forEach((release) => release());
      releases = [];
      set({ isCollecting: false });
    }

    function reset(): void {
      stop();
      set(NO_SESSION);
    }

    async function recordSession(waypointId: string): Promise<void> {
      const { average, startedAt } = get();
      if (average === null || startedAt === null) throw new Error(`No average to record for waypoint ${waypointId}.`);
      await insertAveragingSession(database, { ...average, id: ids.createId(), waypointId, startedAt });
    }

    return { isCollecting: false, ...NO_SESSION, start, stop, reset, recordSession };
  });
}
