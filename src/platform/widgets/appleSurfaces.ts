import { createLiveActivity, createWidget } from 'expo-widgets';

import { ignoreError } from '../../lib/concurrency/ignoreError';
import { OLD_FIX_AGE_MS } from '../../lib/location/locationStatus';
import type { GlanceSurface } from '../../services/glance';
import { AppleLiveActivity } from './AppleLiveActivity';
import { createCardProps, createTimeline } from './appleProps';
import { AppleWidget } from './AppleWidget';

/** WidgetKit expects about five minutes between entries, and ignores reloads past its daily budget. */
const WIDGET_INTERVAL_MS = 300_000;
const LIVE_ACTIVITY_INTERVAL_MS = 5_000;

export function createWidgetSurface(): GlanceSurface {
  const gridWidget = createWidget('GridWidget', AppleWidget);
  const targetWidget = createWidget('TargetWidget', AppleWidget);
  return {
    updateIntervalMs: WIDGET_INTERVAL_MS,
    async show(snapshot) {
      gridWidget.updateTimeline(createTimeline(snapshot, snapshot.grid, Date.now()));
      targetWidget.updateTimeline(createTimeline(snapshot, snapshot.target, Date.now()));
    },
  };
}

/** Ends the activity that a crashed process left. Guidance or a recording that resumes starts a new one. */
export function createLiveActivitySurface(): GlanceSurface {
  const factory = createLiveActivity('RomerActivity', AppleLiveActivity);

  async function endActivities(): Promise<void> {
    await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
  }

  // This waits for no snapshot, so it also runs on a background launch and when the database does not open.
  const launchCleanup = endActivities().catch(ignoreError);

  return {
    updateIntervalMs: LIVE_ACTIVITY_INTERVAL_MS,
    async show(snapshot) {
      await launchCleanup;
      const card = snapshot.activity;
      if (card === null) return endActivities();

      const nowMs = Date.now();
      const props = createCardProps(snapshot, card, nowMs);
      // An activity without figures turns stale too, or it would say that guidance runs after a crash.
      const staleDate = new Date(card.reading?.staleAtMs ?? nowMs + OLD_FIX_AGE_MS);
      const activities = factory.getInstances();
      // start throws in the background, and when the user has turned Live Activities off.
      if (activities.length === 0) factory.start(props, card.url, staleDate);
      await Promise.all(activities.map((activity) => activity.update(props, staleDate)));
    },
  };
}
