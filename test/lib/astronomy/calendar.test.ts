import {
  addMonths,
  formatClockTime,
  getDayNumber,
  getDaySpan,
  getLongitudeZone,
  isOffsetPlausible,
  roundToMinute,
} from '../../../src/lib/astronomy/calendar';
import { DAY_MS } from '../../../src/lib/time/durations';

const toDay = (date: string) => Date.parse(date) / DAY_MS;

it('starts a day at the midnight of its zone', () => {
  expect(getDaySpan(toDay('2027-06-14'), 330).startMs).toBe(Date.parse('2027-06-13T18:30Z'));
});

it('takes the date from the zone and not from UTC', () => {
  expect(getDayNumber(Date.parse('2027-06-14T15:30Z'), 720)).toBe(toDay('2027-06-15'));
});

it('steps from 31 January to the end of February', () => {
  expect(addMonths(toDay('2028-01-31'), 1)).toBe(toDay('2028-02-29'));
});

it('does not round an event into the next day', () => {
  const timeMs = roundToMinute(Date.parse('2027-06-14T23:59:45Z'), getDaySpan(toDay('2027-06-14'), 0));
  expect(formatClockTime(timeMs, 0)).toBe('23:59');
});

it('puts Washington in UTC−5', () => {
  expect(getLongitudeZone({ latitude: 38.9, longitude: -77 })).toBe(-300);
});

it.each([
  ['Spanish summer time in Galicia', 120, -8.5, true],
  ['UTC+13 in Samoa', 780, -172, true],
  ['British time in New York', 60, -74, false],
])('judges whether %s is plausible', (_case, utcOffsetMinutes, longitude, isExpected) => {
  expect(isOffsetPlausible(utcOffsetMinutes, { latitude: 0, longitude })).toBe(isExpected);
});
