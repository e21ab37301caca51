import { useMemo, useState } from 'react';

import { type Almanac, computeAlmanac } from '../../lib/astronomy/almanac';
import {
  type DayNumber,
  getDayNumber,
  getLongitudeZone,
  getUtcOffsetMinutes,
  isOffsetPlausible,
} from '../../lib/astronomy/calendar';
import type { Position } from '../../lib/geodesy';
import { useClockValue } from '../time/useClockValue';

export type ZoneSource = 'device' | 'longitude';

type AlmanacState = {
  almanac: Almanac | null;
  isToday: boolean;
  /** Null follows the current date. */
  setDay: (day: DayNumber | null) => void;
  /** Null uses the device's zone, unless the position is too far from it. */
  setZoneSource: (source: ZoneSource | null) => void;
};

/** About 100 m, which moves an event by a fraction of a second. A walking user does not recompute the day on each fix. */
const roundCoordinate = (angleDeg: number): number => Math.round(angleDeg * 1000) / 1000;

export function useAlmanac(position: Position | null): AlmanacState {
  const [chosenDay, setDay] = useState<DayNumber | null>(null);
  const [chosenSource, setZoneSource] = useState<ZoneSource | null>(null);
  const deviceOffsetMinutes = useClockValue((nowMs) => getUtcOffsetMinutes('device', nowMs));

  const defaultSource = !position || isOffsetPlausible(deviceOffsetMinutes, position) ? 'device' : 'longitude';
  const zone = position && (chosenSource ?? defaultSource) === 'longitude' ? getLongitudeZone(position) : 'device';
  const today = useClockValue((nowMs) => getDayNumber(nowMs, zone));
  const day = chosenDay ?? today;

  const latitude = position && roundCoordinate(position.latitude);
  const longitude = position && roundCoordinate(position.longitude);
  const almanac = useMemo(
    () => (latitude === null || longitude === null ? null : computeAlmanac({ latitude, longitude }, day, zone)),
    [latitude, longitude, day, zone],
  );
  return { almanac, isToday: day === today, setDay, setZoneSource };
}
