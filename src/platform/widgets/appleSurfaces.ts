import { createLiveActivity, createWidget } from 'expo-widgets';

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

/** Asks the system for the running activities each time, so that one left by a crash is updated or ended. */
export function createLiveActivitySurface(): GlanceSurface {
  const factory = createLiveActivity('RomerActivity', AppleLiveActivity);
  return {
    updateIntervalMs: LIVE_ACTIVITY_INTERVAL_MS,
    async show(snapshot) {
      const card = snapshot.activity;
      const activities = factory.getInstances();
      if (card === null) {
        await Promise.all(activities.map((activity) => activity.end('immediate')));
        return;
      }
      const props = createCardProps(snapshot, card, Date.now());
      const staleDate = card.reading ? new Date(card.reading.staleAtMs) : undefined;
      // start throws in the background, and when the user has turned Live Activities off.
      if (activities.length === 0) factory.start(props, card.url, staleDate);
      await Promise.all(activities.map((activity) => activity.update(props, staleDate)));
    },
  };
}
