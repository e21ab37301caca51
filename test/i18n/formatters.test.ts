import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/i18n/formatters';
import { DEFAULT_SETTINGS, type Settings } from '../../src/lib/settings';

/** On a central meridian, where grid north is true north. */
const ORIGIN = { latitude: 0, longitude: 3 };
const i18n = createI18n();

function createTestFormatters(settings: Partial<Settings> = {}, language = 'en') {
  return createFormatters({
    i18n,
    language,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    formatOptions: { format: 'mgrs', precisionDigits: 5 },
    getNowMs: () => Date.UTC(2027, 5, 14),
  });
}

it.each([
  ['metric', 999.4, '999 m'],
  ['metric', 999.5, '1.00 km'],
  ['metric', 9_996, '10.0 km'],
  ['metric', 123_456, '123 km'],
  ['imperial', 30.48, '100 ft'],
  ['imperial', 1_609.344, '1.00 mi'],
  ['nautical', 3_704, '2.00 NM'],
] as const)('formats the %s distance of %d m as %s', (unitSystem, distanceM, expected) => {
  expect(createTestFormatters({ unitSystem }).formatDistance(distanceM).text).toBe(expected);
});

it.each([
  ['metric', 8_848.4, '8848 m'],
  ['metric', -430, '−430 m'],
  ['metric', -0.2, '0 m'],
  ['imperial', 886, '2907 ft'],
] as const)('formats the %s altitude of %d m as %s', (unitSystem, altitudeM, expected) => {
  expect(createTestFormatters({ unitSystem }).formatAltitude(altitudeM).text).toBe(expected);
});

it('rounds an accuracy up', () => {
  expect(createTestFormatters().formatAccuracy(3.1).text).toBe('±4 m');
});

it.each([
  [45_000, '45 s'],
  [960_000, '16 min'],
  [3_590_000, '1:00 h'],
  [5_880_000, '1:38 h'],
  [432_000_000, '5 d'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(createTestFormatters().formatDuration(durationMs).text).toBe(expected);
});

it.each([
  [1, '1 kB'],
  [999_500, '1.0 MB'],
  [48_200_000, '48 MB'],
  [999_600_000, '1.0 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(createTestFormatters().formatByteSize(sizeBytes).text).toBe(expected);
});

it.each([
  ['de', '1,36'],
  ['ar', '1.36'],
])('writes figures in %s with Latin digits as %s', (language, expected) => {
  expect(createTestFormatters({}, language).formatDistance(1_360).value).toBe(expected);
});

it.each([
  ['true', /^\d{3}° T$/],
  ['magnetic', /^\d{3}° M$/],
  ['grid', /^\d{3}° G$/],
] as const)('marks a %s bearing with its north', (northReference, expected) => {
  expect(createTestFormatters({ northReference }).formatBearing(23, ORIGIN).text).toMatch(expected);
});

it('formats a bearing in mils', () => {
  expect(createTestFormatters({ angleUnit: 'mil' }).formatBearing(45, ORIGIN).text).toBe('0800 mils G');
});

it('formats range and bearing together', () => {
  const target = { latitude: 0, longitude: 3.01 };
  expect(createTestFormatters().formatRangeAndBearing(ORIGIN, target).text).toBe('1.11 km, 090° G');
});

it.each([
  ['deg', -2.34, '2.3° W'],
  ['deg', 0.04, '0.0°'],
  ['mil', 9, '160 mils E'],
] as const)('formats in %s an offset of %d° as %s', (angleUnit, angleDeg, expected) => {
  expect(createTestFormatters({ angleUnit }).formatEastWestAngle(angleDeg).text).toBe(expected);
});

it('isolates a bearing and its north letter as left-to-right text in Arabic', () => {
  const { formatBearing } = createTestFormatters({ northReference: 'true' }, 'ar');
  expect(formatBearing(104, ORIGIN).text).toBe('\u2066104° T\u2069');
});

it('isolates a signed figure from its Arabic unit', async () => {
  await i18n.loadLanguages('ar');
  expect(createTestFormatters({}, 'ar').formatAccuracy(4).text).toBe('\u2066±4\u2069 م');
});
