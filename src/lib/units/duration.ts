import { padTwoDigits } from '../text/padTwoDigits';

export type DisplayDuration =
  { unit: 's' | 'min' | 'd'; value: number } | { unit: 'h'; hours: number; minutes: number };

const MAX_HOURS = 100;

/** Seconds below a minute, minutes below an hour, hours with minutes below 100 hours, and days from there. */
export function toDisplayDuration(durationMs: number): DisplayDuration {
  const seconds = Math.max(0, Math.round(durationMs / 1000));
  if (seconds < 60) return { unit: 's', value: seconds };

  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return { unit: 'min', value: minutes };

  const hours = Math.floor(minutes / 60);
  return hours < MAX_HOURS ? { unit: 'h', hours, minutes: minutes % 60 } : { unit: 'd', value: Math.round(hours / 24) };
}

/** "1:38" for 1 h 38 min. */
export function formatHoursAndMinutes(hours: number, minutes: number): string {
  return `${hours}:${padTwoDigits(minutes)}`;
}

/** A running timer: "4:07", or "1:04:07" from the first hour. */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const leadingPart = hours > 0 ? formatHoursAndMinutes(hours, minutes) : String(minutes);
  return `${leadingPart}:${padTwoDigits(totalSeconds % 60)}`;
}
