import { parseDecimal } from '../../../src/lib/units/parseDecimal';

it.each([
  ['-87', -87],
  [' +1.5 ', 1.5],
  ['−125,157', -125.157],
  [',5', 0.5],
  ['٤٤٦٫٤', 446.4],
  ['１２．５', 12.5],
  ['6 378 137', 6378137],
  ['6,377,563.396', 6377563.396],
  ['6.377.563,396', 6377563.396],
])('reads %p as %p', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it.each(['', '-', '1e3', '0x10', '1.2.3', '12 34', 'Infinity'])('refuses %p', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
