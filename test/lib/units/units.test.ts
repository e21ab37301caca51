import { formatElapsedTime } from '../../../src/lib/units';

it.each([
  [7_900, '0:07'],
  [247_000, '4:07'],
  [3_847_000, '1:04:07'],
])('formats an elapsed time of %d ms as %s', (durationMs, expected) => {
  expect(formatElapsedTime(durationMs)).toBe(expected);
});
