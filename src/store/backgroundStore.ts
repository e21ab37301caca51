import { createStore, type StoreApi } from 'zustand/vanilla';

import { getSeaLevelAltitudeM } from '../lib/altitude/altitudes';
import { ignoreError } from '../lib/concurrency/ignoreError';
import { createTaskQueue } from '../lib/concurrency/taskQueue';
import type { Fix } from '../lib/location/fix';
import { getLocationStatus, isAccessGranted } from '../lib/location/locationStatus';
import { getNextWaypointName, type Waypoint } from '../lib/waypoints';
import type { NotificationAction } from '../services/notifications';
import { startAnnouncements } from './background/announcements';
import type { BackgroundDependencies } from './background/dependencies';
import { createNotificationUpdater } from './background/ongoingNotification';
import { isGuiding } from './guidanceStore';
import { isRecording } from './trackStore';

/** What guidance and recording need with the screen off: the receiver, the notification and the announcements. */
export type BackgroundState = {
  /** After 'failed' the receiver runs only in the foreground, and each fix tries to start the task again. */
  status: 'unknown' | 'off' | 'running' | 'failed';
  /** Call it after guidance and tracks have loaded. */
  load: () => Promise<void>;
  /** Resolves once the fixes are stored and shown. */
  handleFixes: (fixes: Fix[]) => Promise<void>;
  handleAction: (action: NotificationAction) => Promise<void>;
  /** Saves the position as a waypoint with the next default name. Resolves to null without a fresh, precise fix. */
  markPosition: () => Promise<Waypoint | null>;
  /** Resolves once the task and the notification match the stores. */
  synchronize: () => Promise<void>;
};

export type BackgroundStore = StoreApi<BackgroundState>;

export function createBackgroundStore(dependencies: BackgroundDependencies): BackgroundStore {
  const { appState, backgroundLocation, clock, i18n, notifications } = dependencies;
  const { guidance, locationStore, settings, tracks, waypoints } = dependencies;

  return createStore<BackgroundState>((set, get) => {
    const enqueueTask = createTaskQueue();
    const updateNotification = createNotificationUpdater(dependencies);
    let isLoaded = false;
    let stopForegroundWatch: (() => void) | null = null;

    function setStatus(status: BackgroundState['status']): void {
      if (status === 'failed') {
        stopForegroundWatch ??= locationStore.getState().startWatching();
      } else {
        stopForegroundWatch?.();
        stopForegroundWatch = null;
      }
      if (status !== get().status) set({ status });
    }

    async function startTask(): Promise<void> {
      const notice = {
        title: i18n.t('guidance:notification.serviceTitle'),
        body: i18n.t('guidance:notification.serviceBody'),
      };
      await backgroundLocation.start(notice).then(
        () => setStatus('running'),
        () => setStatus('failed'),
      );
    }

    async function stopTask(): Promise<void> {
      await backgroundLocation.stop();
      setStatus('off');
    }

    /** A running task is kept while location is switched off, so that it continues when location returns. */
    async function updateTask(): Promise<void> {
      const { status } = get();
      if (!isGuiding(guidance.getState()) && !isRecording(tracks.getState())) {
        if (status !== 'off') await stopTask();
        return;
      }
      if (locationStore.getState().access === null) await locationStore.getState().refreshAccess();
      // A launch in the background cannot start the task, but then the earlier one is still running.
      const canStart = isAccessGranted(locationStore.getState().access) && appState.isInForeground();
      if (status !== 'running' && canStart) await startTask();
    }

    /** A failure of either step is retried by the next change. */
    function synchronize(): Promise<void> {
      return enqueueTask(async () => {
        if (isLoaded) await Promise.allSettled([updateTask(), updateNotification()]);
      });
    }

    async function handleFixes(fixes: Fix[]): Promise<void> {
      fixes.forEach(locationStore.getState().receiveFix);
      await Promise.all([tracks.getState().waitForWrites(), guidance.getState().waitForWrites()]);
      await synchronize();
    }

    async function markPosition(): Promise<Waypoint | null> {
      const { access, fix } = locationStore.getState();
      if (fix === null || getLocationStatus({ access, fix }, clock.getNowMs()) !== 'fresh') return null;
      const name = getNextWaypointName(waypoints.getState().waypoints, i18n.t('waypoints:defaultNamePrefix'));
      return waypoints
        .getState()
        .createWaypoint({ name, position: fix.position, altitudeM: getSeaLevelAltitudeM(fix) });
    }

    /** Resolves to the message for the user, if the action needs one. */
    async function runAction(action: NotificationAction): Promise<string | null> {
      if (action === 'mark') {
        const waypoint = await markPosition();
        return waypoint
          ? i18n.t('guidance:notification.marked', { name: waypoint.name })
          : i18n.t('guidance:notification.markFailed');
      }
      await (action === 'stopGuidance' ? guidance.getState().stop() : tracks.getState().stopRecording());
      return null;
    }

    async function handleAction(action: NotificationAction): Promise<void> {
      const title = await runAction(action).catch(() => i18n.t('common:saveFailed'));
      await synchronize();
      const channelName = i18n.t('guidance:notification.alertChannel');
      if (title !== null) await notifications.showAlert({ title, body: '', channelName }).catch(ignoreError);
    }

    async function load(): Promise<void> {
      isLoaded = true;
      // Start-up does not wait for the system's location service.
      void synchronize();
    }

    startAnnouncements(dependencies);
    for (const source of [appState, guidance, locationStore, settings, tracks])
      source.subscribe(() => void synchronize());

    return { status: 'unknown', load, handleFixes, handleAction, markPosition, synchronize };
  });
}
