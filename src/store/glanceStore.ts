import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildSnapshot } from '../i18n/glanceSnapshot';
import { ignoreError } from '../lib/concurrency/ignoreError';
import { createTaskQueue } from '../lib/concurrency/taskQueue';
import { type GlanceSnapshot, type LastFix, parseLastFix, type StoredGlance } from '../lib/glance/snapshot';
import { isPublicationDue, type Publication } from '../lib/glance/throttle';
import type { GlanceSurface, WatchMessageHandler } from '../services/glance';
import { type BackgroundDependencies, getCurrentFormatters } from './background/dependencies';
import type { StoreDependencies } from './dependencies';
import { createWatchMessageHandler, type WatchMarkDependencies } from './glance/watchMarks';
import { getFormatOptions } from './referenceSystemStore';
import { getRecordingTimeMs, isRecording } from './trackStore';

/** Keeps the widgets, the Live Activity, Siri and the watch up to date, with or without a screen. */
export type GlanceState = {
  /** Call it after guidance and tracks have loaded. */
  load: () => Promise<void>;
  getSnapshot: () => GlanceSnapshot;
  /** Resolves once each surface that is due has the current snapshot. */
  publish: () => Promise<void>;
  handleWatchMessage: WatchMessageHandler;
};

export type GlanceStore = StoreApi<GlanceState>;

type Dependencies = BackgroundDependencies & WatchMarkDependencies & Pick<StoreDependencies, 'glance'>;

const STORAGE_INTERVAL_MS = 10_000;

export function createGlanceStore(dependencies: Dependencies): GlanceStore {
  const { appState, clock, glance, guidance, i18n, locationStore, referenceSystems, settings, tracks } = dependencies;
  const enqueueTask = createTaskQueue();
  const publications = new Map<GlanceSurface, Publication>();
  let lastFix: LastFix | null = null;
  let isLoaded = false;

  const storage: GlanceSurface = {
    updateIntervalMs: STORAGE_INTERVAL_MS,
    show: (snapshot) => glance.writeStoredJson(JSON.stringify({ snapshot, lastFix } satisfies StoredGlance)),
  };

  /** The last fix outlasts a restart and the location switch, but not the permission. */
  function updateLastFix(): void {
    const { access, fix } = locationStore.getState();
    if (access === 'denied') {
      lastFix = null;
    } else if (fix !== null) {
      const { position, timeMs, accuracyM } = fix;
      lastFix = { position, timeMs, accuracyM, isApproximate: access === 'approximate' };
    }
  }

  function getSnapshot(): GlanceSnapshot {
    updateLastFix();
    const nowMs = clock.getNowMs();
    const { plan, progress, reading } = guidance.getState();
    const { activeTrack } = tracks.getState();
    const durationMs = getRecordingTimeMs(tracks.getState(), nowMs);
    return buildSnapshot({
      i18n,
      formatters: getCurrentFormatters(dependencies),
      formatOptions: getFormatOptions(dependencies),
      settings: settings.getState().settings,
      nowMs,
      lastFix,
      guidance: plan && { plan, progress, reading: lastFix && !lastFix.isApproximate ? reading : null },
      recording:
        activeTrack && isRecording(tracks.getState()) ? { distanceM: activeTrack.distanceM, durationMs } : null,
    });
  }

  /** Leaving the app is a change of state, so that the home screen shows the latest fix. */
  function getStateKey(): string {
    const { plan, progress, reading } = guidance.getState();
    return JSON.stringify([
      appState.isInForeground(),
      i18n.language,
      settings.getState().settings,
      getFormatOptions(dependencies),
      lastFix?.isApproximate,
      plan?.points[progress.pointIndex].name,
      plan?.points[progress.pointIndex].position,
      progress.isOffRoute,
      progress.hasArrived,
      reading === null,
      isRecording(tracks.getState()),
    ]);
  }

  /** A surface that fails is tried again after its interval, and does not hold up the others. */
  async function updateSurfaces(): Promise<void> {
    if (!isLoaded) return;
    updateLastFix();
    const publication = { stateKey: getStateKey(), timeMs: clock.getNowMs() };
    const dueSurfaces = [storage, ...glance.surfaces].filter((surface) =>
      isPublicationDue(publications.get(surface) ?? null, publication, surface.updateIntervalMs),
    );
    if (dueSurfaces.length === 0) return;

    for (const surface of dueSurfaces) publications.set(surface, publication);
    const snapshot = getSnapshot();
    await Promise.allSettled(dueSurfaces.map(async (surface) => surface.show(snapshot)));
  }

  function publish(): Promise<void> {
    return enqueueTask(updateSurfaces).catch(ignoreError);
  }

  async function load(): Promise<void> {
    const storedJson = await glance.readStoredJson().catch(() => null);
    lastFix ??= parseLastFix(storedJson ?? '');
    isLoaded = true;
    // Start-up does not wait for the surfaces.
    void publish();
  }

  for (const source of [appState, guidance, locationStore, referenceSystems, settings, tracks]) {
    source.subscribe(() => void publish());
  }
  i18n.on('languageChanged', () => void publish());

  const handleWatchMessage = createWatchMessageHandler(dependencies);
  return createStore<GlanceState>(() => ({ load, getSnapshot, publish, handleWatchMessage }));
}
