import { type DayNumber } from '../../lib/astronomy/calendar';
import { DAY_MS } from '../../lib/time/durations';
import { getFormatLocale } from '../../lib/units/number';

export const FULL_DATE = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' } as const;

export function formatDay(day: DayNumber, language: string, fields: Intl.DateTimeFormatOptions): string {
  return new Date(day * DAY_MS).toLocaleDateString(getFormatLocale(language), { ...fields, timeZone: 'UTC' });
}
