import { createOrientationStore } from '../../src/store/orientationStore';
import { createFakeAppState, createFakeClock } from '../fakes/device';
import { createFakeOrientation } from '../fakes/orientation';

function startWatchedStore() {
  const dependencies = {
    orientation: createFakeOrientation(),
    appState: createFakeAppState(),
    clock: createFakeClock(),
  };
  const store = createOrientationStore(dependencies);
  store.getState().startWatching();
  return { ...dependencies, store };
}

it('asks for calibration only when low accuracy lasts', () => {
  const { store, orientation, clock } = startWatchedStore();
  orientation.emitPose({ isAccuracyLow: true });
  expect(store.getState().status).toBe('ready');
  clock.advanceMs(1_500);
  orientation.emitPose({ isAccuracyLow: true });
  expect(store.getState().status).toBe('calibrate');
});

it('stops the sensors and drops the heading in the background', () => {
  const { store, orientation, appState } = startWatchedStore();
  appState.setInForeground(false);
  expect([orientation.getWatchCount(), store.getState().magneticHeadingDeg]).toEqual([0, null]);
});
