import { createCoordinateNames } from '../../src/i18n/coordinateNames';
import { createI18n } from '../../src/i18n/createI18n';
import { BRITISH_NATIONAL_GRID, getBuiltInDatum } from '../../src/lib/geodesy';

const LONDON = { latitude: 51.5, longitude: -0.12 };
const names = createCoordinateNames(createI18n());

it.each([
  ['mgrs', 'EPSG:1172', /^NAD27 · Canada · ±20\sm · Old MGRS letters \(AL\)$/],
  ['usng', 'EPSG:1172', /^NAD27 · Canada · ±20\sm$/],
  ['utm', 'EPSG:1135', /^ED50 · Middle East · Accuracy not stated$/],
  ['georef', 'EPSG:1172', /^WGS 84$/],
] as const)('describes the datum of %s with %s selected', (format, datumId, expectedPattern) => {
  expect(names.describeDatum({ format, datum: getBuiltInDatum(datumId) })).toMatch(expectedPattern);
});

it('shares a WGS 84 grid without a suffix', () => {
  expect(names.formatWithDatum(LONDON, { format: 'mgrs', precisionDigits: 5 })).toBe('30U XC 99889 09362');
});

it('names any other datum in shared text', () => {
  const text = names.formatWithDatum(LONDON, { format: 'dd', precisionDigits: 5, datum: getBuiltInDatum('EPSG:1314') });
  expect(text).toBe('51.499489°N 0.118393°W (OSGB36 · Great Britain)');
});

it('names the local grid in shared text', () => {
  const text = names.formatWithDatum(LONDON, { format: 'local', precisionDigits: 5, localGrid: BRITISH_NATIONAL_GRID });
  expect(text).toBe('E 530591 N 179571 (OSGB36 / British National Grid)');
});
