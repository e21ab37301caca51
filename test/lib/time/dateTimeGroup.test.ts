import { formatDateTimeGroup, formatUtcOffset, getZoneLetter } from '../../../src/lib/time/dateTimeGroup';

const TIME_MS = Date.UTC(2026, 2, 14, 15, 30, 59);

it('writes Zulu time by default, without rounding the seconds', () => {
  expect(formatDateTimeGroup(TIME_MS)).toBe('141530ZMAR26');
});

it.each([
  [1, 'A'],
  [9, 'I'],
  [10, 'K'],
  [12, 'M'],
  [-1, 'N'],
  [-5, 'R'],
  [-12, 'Y'],
])('gives an offset of %d hours the letter %s', (offsetHours, expected) => {
  expect(getZoneLetter(offsetHours * 60)).toBe(expected);
});

it.each([
  ['India', 330, '142100JMAR26'],
  ['Nepal', 345, '142115JMAR26'],
  ['Newfoundland in summer', -150, '141300JMAR26'],
  ['New Zealand in summer', 780, '150430JMAR26'],
])('writes the exact local time with J in %s', (_name, utcOffsetMinutes, expected) => {
  expect(formatDateTimeGroup(TIME_MS, utcOffsetMinutes)).toBe(expected);
});

it('carries the local date into the previous year', () => {
  expect(formatDateTimeGroup(Date.UTC(2027, 0, 1, 2, 5), -300)).toBe('312105RDEC26');
});

it.each([
  [0, 'UTC'],
  [330, 'UTC+5:30'],
  [-210, 'UTC−3:30'],
  [-240, 'UTC−4'],
])('writes an offset of %d minutes as %s', (utcOffsetMinutes, expected) => {
  expect(formatUtcOffset(utcOffsetMinutes)).toBe(expected);
});
