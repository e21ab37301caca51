import type { PrecisionDigits } from '../coordinates/types';
import type { Fix } from './fix';

/** What the system allows: the permission and the device's location switch combined. */
export type LocationAccess = 'notAsked' | 'denied' | 'servicesOff' | 'approximate' | 'precise';

export type LocationStatus = 'notAsked' | 'denied' | 'servicesOff' | 'searching' | 'approximate' | 'fresh' | 'stale';

/** A fix older than this gets a warning. */
export const STALE_FIX_AGE_MS = 10_000;
/** A fix older than this is marked with its age wherever it is shown. */
export const OLD_FIX_AGE_MS = 30_000;
/** In this time a vehicle or an aircraft can move far enough for a partial grid to name another square. */
export const OLD_REFERENCE_AGE_MS = 10 * 60_000;

/** Approximate location is a few kilometres off, so it is shown to 1 km at best. */
const APPROXIMATE_PRECISION_DIGITS = 2;

export function isAccessGranted(access: LocationAccess | null): access is 'approximate' | 'precise' {
  return access === 'approximate' || access === 'precise';
}

export function getFixAgeMs(fix: Fix, nowMs: number): number {
  return Math.max(0, nowMs - fix.timeMs);
}

/** `access` is null until the system has answered. */
export function getLocationStatus(
  { access, fix }: { access: LocationAccess | null; fix: Fix | null },
  nowMs: number,
): LocationStatus {
  if (access !== null && !isAccessGranted(access)) return access;
  if (fix === null) return 'searching';
  if (access === 'approximate') return 'approximate';
  return getFixAgeMs(fix, nowMs) > STALE_FIX_AGE_MS ? 'stale' : 'fresh';
}

/** The precision at which the user's own position may be shown or saved. */
export function limitFixPrecision(precisionDigits: PrecisionDigits, status: LocationStatus): PrecisionDigits {
  const isTooPrecise = status === 'approximate' && precisionDigits > APPROXIMATE_PRECISION_DIGITS;
  return isTooPrecise ? APPROXIMATE_PRECISION_DIGITS : precisionDigits;
}

export function hasPosition(status: LocationStatus): status is 'approximate' | 'fresh' | 'stale' {
  return status === 'approximate' || status === 'fresh' || status === 'stale';
}
