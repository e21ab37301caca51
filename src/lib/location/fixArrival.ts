import type { Fix } from './fix';
import { STALE_FIX_AGE_MS } from './locationStatus';

/** A fix with the receiver's timestamp, and the device's time when the app received it. */
export type FixArrival = { fix: Fix; receivedAtMs: number };

/** Below this difference the receiver's clock and the device's count as equal. */
const CLOCK_TOLERANCE_MS = 3_000;

/**
 * Detects a fix that was already delivered, or that was overtaken by a newer one: the foreground watch and the
 * background task both report. An earlier timestamp is accepted after a while, since the clock can be set back.
 */
export function isSuperseded({ fix, receivedAtMs }: FixArrival, previous: FixArrival): boolean {
  if (fix.timeMs === previous.fix.timeMs) {
    const { position, accuracyM } = previous.fix;
    const isSamePosition = fix.position.latitude === position.latitude && fix.position.longitude === position.longitude;
    return isSamePosition && fix.accuracyM === accuracyM;
  }
  const elapsedMs = Math.abs(receivedAtMs - previous.receivedAtMs);
  return fix.timeMs < previous.fix.timeMs && elapsedMs < STALE_FIX_AGE_MS;
}

/**
 * The time of a fix on the device's clock. Android can stamp fixes with satellite time, and the clock of a phone
 * without a network drifts. Fixes that arrive at the rate at which they were measured are live, whatever their
 * timestamps; any other old timestamp belongs to a cached fix and is kept.
 */
export function getDeviceTimeMs({ fix, receivedAtMs }: FixArrival, previous: FixArrival | null): number {
  const isBehindClock = receivedAtMs - fix.timeMs > CLOCK_TOLERANCE_MS;
  if (!isBehindClock || previous === null) return Math.min(fix.timeMs, receivedAtMs);

  const measuredIntervalMs = fix.timeMs - previous.fix.timeMs;
  const receivedIntervalMs = receivedAtMs - previous.receivedAtMs;
  const toleranceMs = Math.min(measuredIntervalMs / 2, CLOCK_TOLERANCE_MS);
  const isLive = Math.abs(receivedIntervalMs - measuredIntervalMs) < toleranceMs;
  return isLive ? receivedAtMs : fix.timeMs;
}
