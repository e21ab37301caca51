import { getFixAgeMs } from '../../lib/location/locationStatus';
import { useStores } from '../../store/StoresContext';
import { useClockValue } from '../time/useClockValue';

/** The age of the latest fix, in whole seconds, once it exceeds `thresholdMs`. Null before that, and without a fix. */
export function useFixAgeMs(thresholdMs: number): number | null {
  const { location } = useStores();
  return useClockValue((nowMs) => {
    const { fix } = location.getState();
    const ageMs = fix ? getFixAgeMs(fix, nowMs) : 0;
    return ageMs > thresholdMs ? Math.floor(ageMs / 1000) * 1000 : null;
  }, location.subscribe);
}
