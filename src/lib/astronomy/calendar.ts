import type { Position } from '../geodesy';
import { getDeviceUtcOffsetMinutes } from '../time/dateTimeGroup';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';

/** A calendar date, as the number of days since 1 January 1970. */
export type DayNumber = number;

/** The device's zone with its daylight saving, or a fixed offset from UTC in minutes. */
export type TimeZone = 'device' | number;

/** `endMs` is exclusive. */
export type TimeSpan = { startMs: number; endMs: number };

/** Clocks are up to three hours from the zone of their longitude, as in western China. */
const MAX_CLOCK_DEVIATION_MINUTES = 180;

export function getUtcOffsetMinutes(zone: TimeZone, timeMs: number): number {
  return zone === 'device' ? getDeviceUtcOffsetMinutes(timeMs) : zone;
}

/** The military time zone: whole hours, 15° wide and centred on multiples of 15°. */
export function getLongitudeZone({ longitude }: Position): number {
  return Math.round(longitude / 15) * 60 || 0;
}

/** Whether a clock at `utcOffsetMinutes` could be the civil time at `position`. Offsets a day apart read the same. */
export function isOffsetPlausible(utcOffsetMinutes: number, position: Position): boolean {
  const minutesPerDay = DAY_MS / MINUTE_MS;
  const deviationMinutes = Math.abs(utcOffsetMinutes - getLongitudeZone(position)) % minutesPerDay;
  return Math.min(deviationMinutes, minutesPerDay - deviationMinutes) <= MAX_CLOCK_DEVIATION_MINUTES;
}

export function getDayNumber(timeMs: number, zone: TimeZone): DayNumber {
  return Math.floor((timeMs + getUtcOffsetMinutes(zone, timeMs) * MINUTE_MS) / DAY_MS);
}

/** The time at which the clocks of `zone` show `hour` on `day`. */
export function getTimeOfHourMs(day: DayNumber, hour: number, zone: TimeZone): number {
  if (zone !== 'device') return day * DAY_MS + hour * HOUR_MS - zone * MINUTE_MS;
  const date = new Date(day * DAY_MS);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), hour).getTime();
}

/** From midnight to midnight, which is 23 or 25 hours when the clocks change. */
export function getDaySpan(day: DayNumber, zone: TimeZone): TimeSpan {
  return { startMs: getTimeOfHourMs(day, 0, zone), endMs: getTimeOfHourMs(day + 1, 0, zone) };
}

/** The 31st becomes the last day of a shorter month. */
export function addMonths(day: DayNumber, monthCount: number): DayNumber {
  const date = new Date(day * DAY_MS);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + monthCount;
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)) / DAY_MS;
}

/** Rounds to the nearest minute, but never into the next day. */
export function roundToMinute(timeMs: number, { endMs }: TimeSpan): number {
  return Math.min(Math.round(timeMs / MINUTE_MS) * MINUTE_MS, endMs - MINUTE_MS);
}

/** For example "05:42". */
export function formatClockTime(timeMs: number, zone: TimeZone): string {
  return new Date(timeMs + getUtcOffsetMinutes(zone, timeMs) * MINUTE_MS).toISOString().slice(11, 16);
}
