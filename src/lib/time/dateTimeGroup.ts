import { padTwoDigits } from '../text/padTwoDigits';
import { MINUTE_MS } from './durations';

/** A military date-time group, DDHHMM Z MON YY, in the three parts that screens style separately. */
export type DateTimeGroup = { dayAndTime: string; zoneLetter: string; monthAndYear: string };

const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
/** The zone letters of UTC−12 to UTC+12. */
const ZONE_LETTERS = 'YXWVUTSRQPONZABCDEFGHIKLM';
/** J stands for the observer's local time, whatever its offset. */
const LOCAL_TIME_LETTER = 'J';

/**
 * Only the whole hours from UTC−12 to UTC+12 have a letter. The nearest letter would misstate the time in India,
 * Nepal or New Zealand's summer, so every other offset is J; show `formatUtcOffset` beside it.
 */
export function getZoneLetter(utcOffsetMinutes: number): string {
  const offsetHours = utcOffsetMinutes / 60;
  const hasLetter = Number.isInteger(offsetHours) && Math.abs(offsetHours) <= 12;
  return hasLetter ? ZONE_LETTERS[offsetHours + 12] : LOCAL_TIME_LETTER;
}

/** `utcOffsetMinutes` is positive east of Greenwich and includes daylight saving. The default is Zulu time. */
export function getDateTimeGroup(timeMs: number, utcOffsetMinutes = 0): DateTimeGroup {
  const date = new Date(timeMs + utcOffsetMinutes * MINUTE_MS);
  return {
    dayAndTime: [date.getUTCDate(), date.getUTCHours(), date.getUTCMinutes()].map(padTwoDigits).join(''),
    zoneLetter: getZoneLetter(utcOffsetMinutes),
    monthAndYear: MONTHS[date.getUTCMonth()] + padTwoDigits(date.getUTCFullYear() % 100),
  };
}

/** For example "141530ZMAR26". */
export function formatDateTimeGroup(timeMs: number, utcOffsetMinutes = 0): string {
  const { dayAndTime, zoneLetter, monthAndYear } = getDateTimeGroup(timeMs, utcOffsetMinutes);
  return dayAndTime + zoneLetter + monthAndYear;
}

/** For example "UTC+5:30" or "UTC−4". */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  if (utcOffsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(utcOffsetMinutes) / 60);
  const minutes = Math.abs(utcOffsetMinutes) % 60;
  return `UTC${utcOffsetMinutes > 0 ? '+' : '−'}${hours}${minutes === 0 ? '' : `:${padTwoDigits(minutes)}`}`;
}

/** The offset of the device's time zone at `timeMs`, with daylight saving. Positive east of Greenwich. */
export function getDeviceUtcOffsetMinutes(timeMs: number): number {
  return -new Date(timeMs).getTimezoneOffset();
}
