import { formatElapsedTime, parseDecimal } from '../../../src/lib/units';

it.each([
  [7_900, '0:07'],
  [247_000, '4:07'],
  [3_847_000, '1:04:07'],
])('formats an elapsed time of %d ms as %s', (durationMs, expected) => {
  expect(formatElapsedTime(durationMs)).toBe(expected);
});

it.each([
  [' 045 ', 45],
  ['12,5', 12.5],
  ['−.5', -0.5],
  ['١٢٫٥', 12.5],
  ['۱۹', 19],
  ['１２０', 120],
])('parses the typed number "%s"', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', '-', '1,234.5', '1e3', '0x10', '12 34'])('refuses "%s" as a number', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
