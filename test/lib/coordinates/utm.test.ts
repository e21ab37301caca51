import { formatPosition } from '../../../src/lib/coordinates';
import { decodeUtm } from '../../../src/lib/coordinates/utm';

const POINT = { zone: 18, eastingM: 300_000, northingM: 4_300_000 };

it.each([
  [51.5, -0.12, '30U 699889 5709362'],
  [0, 0, '31N 166021 0000000'],
  [90, 0, 'Z 2000000 2000000'],
])('writes %p, %p as %s', (latitude, longitude, expectedText) => {
  expect(formatPosition({ latitude, longitude }, { format: 'utm', precisionDigits: 5 })).toBe(expectedText);
});

it('replaces truncated digits with zeros', () => {
  const text = formatPosition({ latitude: 51.5, longitude: -0.12 }, { format: 'utm', precisionDigits: 3 });
  expect(text).toBe('30U 699800 5709300');
});

it('decodes band S to the northern hemisphere', () => {
  expect(decodeUtm({ ...POINT, band: 'S' }).position?.latitude).toBeCloseTo(38.82609, 5);
});

it('decodes hemisphere S to the southern hemisphere', () => {
  expect(decodeUtm({ ...POINT, hemisphere: 'S' }).position?.latitude).toBeCloseTo(-51.41588, 5);
});

it.each([
  ['northingNotInBand', { ...POINT, band: 'U' }],
  ['eastingOutOfRange', { ...POINT, band: 'S', eastingM: 30_000 }],
  ['northingOutOfRange', { ...POINT, hemisphere: 'N', northingM: 9_900_000 }],
  ['zoneOutOfRange', { ...POINT, hemisphere: 'N', zone: 0 }],
  ['eastingOutOfRange', { zone: null, band: 'Y', eastingM: 2_100_000, northingM: 2_000_000 }],
] as const)('refuses with %s', (code, fields) => {
  expect(decodeUtm(fields).refusal?.code).toBe(code);
});
