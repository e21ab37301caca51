import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createBackgroundLocationService } from '../../src/platform/backgroundLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({ ...jest.requireActual('expo-location'), startLocationUpdatesAsync: jest.fn() }));

const COORDS = { latitude: 51.5, longitude: -0.12, altitude: 20, altitudeAccuracy: 6, heading: -1, speed: -1 };

async function runTask(data: unknown) {
  const handleFixes = jest.fn(async () => undefined);
  createBackgroundLocationService().setFixHandler(handleFixes);
  const [taskName, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  await executeTask({ data, error: null, executionInfo: { eventId: 'event', taskName } });
  return handleFixes;
}

it('passes on the valid locations of a batch', async () => {
  const locations = [5, -1].map((accuracy) => ({ coords: { ...COORDS, accuracy }, timestamp: 1000.4 }));
  expect(await runTask({ locations })).toHaveBeenCalledWith([expect.objectContaining({ accuracyM: 5, timeMs: 1000 })]);
});

it('accepts a run without data', async () => {
  expect(await runTask(null)).toHaveBeenCalledWith([]);
});

it('starts a foreground service that outlives the activity and never pauses', async () => {
  await createBackgroundLocationService().start({ title: 'Title', body: 'Body' });
  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall![1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Title', notificationBody: 'Body', killServiceOnDestroy: false },
  });
});
