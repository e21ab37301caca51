import { DAY_MS, type DayNumber } from '../../lib/astronomy/calendar';

export const FULL_DATE = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' } as const;

export function formatDay(day: DayNumber, language: string, fields: Intl.DateTimeFormatOptions): string {
  return new Date(day * DAY_MS).toLocaleDateString(language, { ...fields, timeZone: 'UTC' });
}
