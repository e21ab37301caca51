import { formatElapsedTime } from '../../lib/units';
import { useStores } from '../../store/StoresContext';
import { getRecordingTimeMs } from '../../store/trackStore';
import { useClockValue } from '../time/useClockValue';

/** The recording's running timer. Re-renders the caller every second. */
export function useRecordingTime(): string {
  const { tracks } = useStores();
  return useClockValue((nowMs) => formatElapsedTime(getRecordingTimeMs(tracks.getState(), nowMs)), tracks.subscribe);
}
