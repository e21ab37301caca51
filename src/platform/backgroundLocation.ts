import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundLocationService } from '../services/backgroundLocation';
import { toFix } from './location';

/** The system stores this name with a running task, so it must stay the same across updates. */
const TASK_NAME = 'romer-location';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1_000,
  distanceInterval: 0,
  activityType: Location.ActivityType.Fitness,
  // Once iOS has paused the updates at a rest, it does not resume them in the background.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

type TaskData = { locations?: Location.LocationObject[] } | null | undefined;

export function createBackgroundLocationService(): BackgroundLocationService {
  return {
    setFixHandler: (handleFixes) =>
      // iOS also runs the task without data, to report an error that the next fix supersedes.
      TaskManager.defineTask<TaskData>(TASK_NAME, ({ data }) =>
        handleFixes((data?.locations ?? []).flatMap((location) => toFix(location) ?? [])),
      ),
    // With a foreground service, neither platform needs the permission for background location.
    start: ({ title, body }) =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        ...TASK_OPTIONS,
        foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
      }),
    stop: async () => {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
  };
}
