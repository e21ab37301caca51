import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Attitude, getHeadingDeg } from '../lib/orientation/attitude';
import { smoothHeadingDeg } from '../lib/orientation/headingFilter';
import { isReadingReliable, type OrientationReading } from '../lib/orientation/orientationReading';
import type { StoreDependencies } from './dependencies';
import { createSharedWatch } from './sharedWatch';

export type OrientationStatus = 'starting' | 'ready' | 'calibrate' | 'unavailable';

export type OrientationState = {
  status: OrientationStatus;
  /** Relative to magnetic north. Changes 30 times a second; null while the sensors are off. */
  attitude: Attitude | null;
  /** Smoothed. Changes 30 times a second; null while the sensors are off. */
  magneticHeadingDeg: number | null;
  /** Runs the sensors in the foreground until the returned function is called. */
  startWatching: () => () => void;
};

export type OrientationStore = StoreApi<OrientationState>;

type Dependencies = Pick<StoreDependencies, 'orientation' | 'appState' | 'clock'>;

/** A quick turn makes the sensors disagree for a moment, so a verdict has to last this long to change the status. */
const STATUS_DELAY_MS = 1_500;

const NO_READING = { attitude: null, magneticHeadingDeg: null };

export function createOrientationStore({ orientation, appState, clock }: Dependencies): OrientationStore {
  return createStore<OrientationState>((set, get) => {
    let statusConfirmedAtMs = 0;

    function getNextStatus(reading: OrientationReading): OrientationStatus {
      const { status } = get();
      const verdict = isReadingReliable(reading) ? 'ready' : 'calibrate';
      const nowMs = clock.getNowMs();
      const isSettled = status === 'ready' || status === 'calibrate';
      if (isSettled && verdict !== status && nowMs - statusConfirmedAtMs < STATUS_DELAY_MS) return status;
      statusConfirmedAtMs = nowMs;
      return verdict;
    }

    function receiveReading(reading: OrientationReading): void {
      set({
        status: getNextStatus(reading),
        attitude: reading.attitude,
        magneticHeadingDeg: smoothHeadingDeg(get().magneticHeadingDeg, getHeadingDeg(reading.attitude)),
      });
    }

    const startWatching = createSharedWatch(appState, () => {
      const stop = orientation.watchOrientation(receiveReading, () => set({ status: 'unavailable', ...NO_READING }));
      return () => {
        stop();
        if (get().status !== 'unavailable') set({ status: 'starting', ...NO_READING });
      };
    });

    return { status: 'starting', ...NO_READING, startWatching };
  });
}
