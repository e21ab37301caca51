import { formatPosition } from '../../../src/lib/coordinates';
import { decodeLatitudeLongitude } from '../../../src/lib/coordinates/latitudeLongitude';

it.each([
  ['dd', '38.889500°N 77.035300°W'],
  ['ddm', '38°53.3700′N 77°02.1180′W'],
  ['dms', '38°53′22.20″N 77°02′07.08″W'],
] as const)('writes %s', (format, expectedText) => {
  expect(formatPosition({ latitude: 38.8895, longitude: -77.0353 }, { format, precisionDigits: 5 })).toBe(expectedText);
});

it.each([
  ['ddm', '11°00.0000′S 21°00.0000′E'],
  ['dms', '11°00′00.00″S 21°00′00.00″E'],
] as const)('carries a rounded 60 into the degrees in %s', (format, expectedText) => {
  const position = { latitude: -10.9999999, longitude: 20.9999999 };
  expect(formatPosition(position, { format, precisionDigits: 5 })).toBe(expectedText);
});

it('writes a negative angle that rounds to zero as north and east', () => {
  const text = formatPosition({ latitude: -1e-9, longitude: -1e-9 }, { format: 'dd', precisionDigits: 1 });
  expect(text).toBe('0.00°N 0.00°E');
});

it('applies the sign to the minutes of an angle of 0 degrees', () => {
  const angle = { isNegative: true, degrees: 0, minutes: 30 };
  expect(decodeLatitudeLongitude({ latitude: angle, longitude: angle })).toEqual({
    position: { latitude: -0.5, longitude: -0.5 },
  });
});

it.each([
  ['latitudeOutOfRange', { degrees: 90, minutes: 1 }, { degrees: 0 }],
  ['longitudeOutOfRange', { degrees: 0 }, { degrees: 180.1 }],
  ['minutesOutOfRange', { degrees: 0, minutes: 60 }, { degrees: 0 }],
  ['secondsOutOfRange', { degrees: 0 }, { degrees: 0, minutes: 0, seconds: 60 }],
])('refuses with %s', (code, latitude, longitude) => {
  const fields = { latitude: { isNegative: false, ...latitude }, longitude: { isNegative: false, ...longitude } };
  expect(decodeLatitudeLongitude(fields).refusal?.code).toBe(code);
});
