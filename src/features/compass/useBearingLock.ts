import { getLockedTrueBearingDeg, type LockedBearing } from '../../lib/compass/bearingLock';
import { useServices } from '../../services/ServicesContext';
import { useSetting, useStores } from '../../store/StoresContext';
import { useReportedWrite } from '../waypoints/useReportedWrite';
import type { CompassFrame } from './useCompassFrame';

export type BearingLock = {
  lockedBearing: LockedBearing | null;
  /** Null without a lock, and for a true or grid lock while there is no position to relate it to the sensor. */
  trueBearingDeg: number | null;
  /** Resolves to whether the change was stored. */
  setLockedBearing: (lockedBearing: LockedBearing | null) => Promise<boolean>;
};

export function useBearingLock(frame: CompassFrame): BearingLock {
  const { haptics } = useServices();
  const { settings } = useStores();
  const reportWrite = useReportedWrite();
  const lockedBearing = useSetting('lockedBearing');

  async function setLockedBearing(bearing: LockedBearing | null): Promise<boolean> {
    const isStored = await reportWrite(settings.getState().update({ lockedBearing: bearing }));
    if (isStored) haptics.playTick();
    return isStored;
  }

  const isUsable = lockedBearing !== null && (frame.hasPosition || lockedBearing.north === 'magnetic');
  const trueBearingDeg = isUsable ? getLockedTrueBearingDeg(lockedBearing, frame) : null;
  return { lockedBearing, trueBearingDeg, setLockedBearing };
}
