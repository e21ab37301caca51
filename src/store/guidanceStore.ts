import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteGuidance, readGuidance, writeGuidance, writeGuidanceProgress } from '../db/guidanceRepository';
import { ignoreError } from '../lib/concurrency/ignoreError';
import { applyWaypointEdits, isSamePosition } from '../lib/guidance/plans';
import { advanceProgress, createInitialProgress, createProgress } from '../lib/guidance/progress';
import { computeReading } from '../lib/guidance/reading';
import type {
  GuidanceAlert,
  GuidancePlan,
  GuidancePoint,
  GuidanceProgress,
  GuidanceReading,
} from '../lib/guidance/types';
import { getFixAgeMs, STALE_FIX_AGE_MS } from '../lib/location/locationStatus';
import { hasSameStopOrder } from '../lib/routes';
import type { StoreDependencies } from './dependencies';
import type { LocationStore } from './locationStore';
import { createTaskQueue } from '../lib/concurrency/taskQueue';
import type { RouteState, RouteStore } from './routeStore';
import type { WaypointStore } from './waypointStore';

export type GuidanceState = {
  plan: GuidancePlan | null;
  progress: GuidanceProgress;
  /** Null without a plan or a fix. It is as old as its `fixTimeMs`. */
  reading: GuidanceReading | null;
  /** The latest alert, as a new object each time. `pointIndex` is the point that the user was heading for. */
  alert: { kind: GuidanceAlert; pointIndex: number } | null;
  load: () => Promise<void>;
  /** Replaces any running guidance. `progress` continues guidance that was stopped. */
  start: (plan: GuidancePlan, progress?: GuidanceProgress) => Promise<void>;
  stop: () => Promise<void>;
  /** Heads for another point of the route. */
  selectPoint: (pointIndex: number) => Promise<void>;
  /** Resolves once the progress so far is written. */
  waitForWrites: () => Promise<void>;
};

export type GuidanceStore = StoreApi<GuidanceState>;

type Dependencies = Pick<StoreDependencies, 'database' | 'clock'> & {
  locationStore: LocationStore;
  waypoints: WaypointStore;
  routes: RouteStore;
};

const NO_GUIDANCE = { plan: null, progress: createProgress(0, null), reading: null, alert: null };
/** After a restart the search for the user's position along the leg bridges this distance. */
const PROGRESS_WRITE_DISTANCE_M = 20;

/** False after the arrival, while the plan is still shown. */
export function isGuiding({ plan, progress }: GuidanceState): boolean {
  return plan !== null && !progress.hasArrived;
}

export function getActivePoint({ plan, progress }: GuidanceState): GuidancePoint | null {
  return plan?.points[progress.pointIndex] ?? null;
}

function isWriteDue(stored: GuidanceProgress, progress: GuidanceProgress): boolean {
  const fields = ['pointIndex', 'startPosition', 'isOffRoute', 'hasArrived'] as const;
  return (
    fields.some((field) => stored[field] !== progress[field]) ||
    Math.abs(progress.alongM - stored.alongM) >= PROGRESS_WRITE_DISTANCE_M
  );
}

export function createGuidanceStore({
  database,
  clock,
  locationStore,
  waypoints,
  routes,
}: Dependencies): GuidanceStore {
  return createStore<GuidanceState>((set, get) => {
    const enqueueTask = createTaskQueue();
    let storedProgress = NO_GUIDANCE.progress;

    /** Guidance must go on when the disk is full, so progress changes in memory first. A later fix tries again. */
    async function storeProgress(): Promise<void> {
      const { plan, progress } = get();
      if (plan === null || !isWriteDue(storedProgress, progress)) return;
      await writeGuidanceProgress(database, progress);
      storedProgress = progress;
    }

    function followFix(plan: GuidancePlan, previous: GuidanceProgress, alert = get().alert): void {
      const { fix } = locationStore.getState();
      const isFresh = fix !== null && getFixAgeMs(fix, clock.getNowMs()) <= STALE_FIX_AGE_MS;
      const change = isFresh ? advanceProgress(plan, previous, fix) : { progress: previous, alert: null };
      set({
        plan,
        progress: change.progress,
        reading: fix && computeReading(plan, change.progress, fix),
        alert: change.alert ? { kind: change.alert, pointIndex: previous.pointIndex } : alert,
      });
      enqueueTask(storeProgress).catch(ignoreError);
    }

    async function replaceGuidance(plan: GuidancePlan, progress: GuidanceProgress): Promise<void> {
      await writeGuidance(database, { plan, progress });
      storedProgress = progress;
      followFix(plan, progress, null);
    }

    async function selectPoint(pointIndex: number): Promise<void> {
      const { plan, progress } = get();
      if (!plan?.points[pointIndex]) throw new RangeError(`The plan has no point with pointIndex ${pointIndex}.`);
      const startPosition = locationStore.getState().fix?.position ?? progress.startPosition;
      await replaceGuidance(plan, { ...createProgress(pointIndex, startPosition), isDirect: true });
    }

    /** A corrected grid takes effect at once, even if it cannot be written: `load` applies the edit again. */
    function followWaypointEdits(): void {
      const { plan: previousPlan, progress: previous } = get();
      if (previousPlan === null) return;
      const plan = applyWaypointEdits(previousPlan, waypoints.getState().waypointsById);
      if (plan === previousPlan) return;

      const { pointIndex, startPosition } = previous;
      const hasMoved = !isSamePosition(plan.points[pointIndex].position, previousPlan.points[pointIndex].position);
      followFix(plan, hasMoved ? createProgress(pointIndex, pointIndex === 0 ? null : startPosition) : previous);
      enqueueTask(async () => {
        if (get().plan === plan) await writeGuidance(database, { plan, progress: get().progress });
      }).catch(ignoreError);
    }

    async function load(): Promise<void> {
      const stored = await readGuidance(database);
      if (stored === null) return set(NO_GUIDANCE);
      storedProgress = stored.progress;
      followFix(stored.plan, stored.progress, null);
      followWaypointEdits();
    }

    async function stop(): Promise<void> {
      await deleteGuidance(database);
      set(NO_GUIDANCE);
    }

    /** The plan would lead along the old order, and the progress does not tell which point of the new one is next. */
    function stopAfterRouteEdit(current: RouteState, previous: RouteState): void {
      const { plan } = get();
      if (plan?.kind !== 'route') return;
      const [route, previousRoute] = [current, previous].map((state) =>
        state.routes.find(({ id }) => id === plan.sourceId),
      );
      if (!route || !previousRoute || hasSameStopOrder(route, previousRoute)) return;
      set(NO_GUIDANCE);
      enqueueTask(stop).catch(ignoreError);
    }

    waypoints.subscribe(followWaypointEdits);
    routes.subscribe(stopAfterRouteEdit);
    locationStore.subscribe(({ fix }, previous) => {
      const { plan, progress } = get();
      if (plan !== null && fix !== previous.fix) followFix(plan, progress);
    });

    return {
      ...NO_GUIDANCE,
      load: () => enqueueTask(load),
      start: (plan, progress = createInitialProgress(plan)) => enqueueTask(() => replaceGuidance(plan, progress)),
      stop: () => enqueueTask(stop),
      selectPoint: (pointIndex) => enqueueTask(() => selectPoint(pointIndex)),
      waitForWrites: () => enqueueTask(async () => undefined),
    };
  });
}
