import { HOUR_MS, MINUTE_MS } from '../time/durations';
import type { SpeedProfile } from './types';

/** Naismith's rule adds one minute per 10 m of climb to a walk, with or without a load. */
export const TRAVEL_RATES: Record<SpeedProfile, { speedMetersPerHour: number; climbMetersPerMinute: number | null }> = {
  foot: { speedMetersPerHour: 5000, climbMetersPerMinute: 10 },
  loadedFoot: { speedMetersPerHour: 4000, climbMetersPerMinute: 10 },
  vehicle: { speedMetersPerHour: 30_000, climbMetersPerMinute: null },
};

export function estimateDurationMs(
  { distanceM, climbM }: { distanceM: number; climbM: number },
  speedProfile: SpeedProfile,
): number {
  const { speedMetersPerHour, climbMetersPerMinute } = TRAVEL_RATES[speedProfile];
  const climbMinutes = climbMetersPerMinute === null ? 0 : climbM / climbMetersPerMinute;
  return (distanceM / speedMetersPerHour) * HOUR_MS + climbMinutes * MINUTE_MS;
}

export function toWholeMinutes(durationMs: number): number {
  return Math.round(durationMs / MINUTE_MS);
}
