import { clamp } from '../math/clamp';

/** Keeps a wrong header, or a wrong clock, from blocking downloads for good. */
const MAX_DELAY_MS = 24 * 60 * 60 * 1000;

/** Parses a Retry-After header, in seconds or as an HTTP date (RFC 9110, section 10.2.3), into a delay. */
export function parseRetryAfterMs(header: string | null, nowMs: number): number | null {
  const text = header?.trim() ?? '';
  const delayMs = /^\d+(\.\d+)?$/.test(text) ? Number(text) * 1000 : Date.parse(text) - nowMs;
  return Number.isNaN(delayMs) ? null : clamp(delayMs, 0, MAX_DELAY_MS);
}
