import {
  formatPosition,
  getFormatDatum,
  getGridSystem,
  resolveFormatOptions,
  spellPosition,
  usesOldLettering,
  type FormatOptions,
} from '../../../src/lib/coordinates';
import { BRITISH_NATIONAL_GRID, getBuiltInDatum, WGS84_DATUM } from '../../../src/lib/geodesy';

const LONDON = { latitude: 51.5, longitude: -0.12 };
const DENVER = { latitude: 39.74, longitude: -104.99 };
const NAD27 = getBuiltInDatum('EPSG:1173');
const BRITISH_GRID: FormatOptions = { format: 'bng', precisionDigits: 3, datum: NAD27 };

it('keeps a format that covers the position', () => {
  expect(resolveFormatOptions(LONDON, BRITISH_GRID)).toBe(BRITISH_GRID);
});

it('falls back to MGRS on WGS 84 outside the grid', () => {
  expect(resolveFormatOptions(DENVER, BRITISH_GRID)).toEqual({
    format: 'mgrs',
    precisionDigits: 3,
    datum: WGS84_DATUM,
  });
});

it('throws instead of writing a position outside the grid', () => {
  expect(() => formatPosition(DENVER, BRITISH_GRID)).toThrow(RangeError);
});

it.each([NaN, 90.1])('throws for latitude %p', (latitude) => {
  expect(() => formatPosition({ latitude, longitude: 0 }, { format: 'mgrs', precisionDigits: 5 })).toThrow(RangeError);
});

it.each([
  ['utm', 'NAD27'],
  ['georef', 'WGS 84'],
  ['maidenhead', 'WGS 84'],
  ['bng', 'OSGB36'],
] as const)('with NAD27 selected, puts %s on %s', (format, datumName) => {
  expect(getFormatDatum({ format, datum: NAD27 }).name).toBe(datumName);
});

it.each([
  ['mgrs', true],
  ['usng', false],
] as const)('reports whether %s on NAD27 uses the old letters', (format, isOld) => {
  expect(usesOldLettering({ format, datum: NAD27 })).toBe(isOld);
});

it('takes grid north from the British grid where it is the format', () => {
  expect(getGridSystem(LONDON, BRITISH_GRID)).toEqual({ localGrid: BRITISH_NATIONAL_GRID });
});

it('spells a grid digit by digit', () => {
  expect(spellPosition(LONDON, { format: 'mgrs', precisionDigits: 2 })).toBe('3 0 U, X C, 9 9, 0 9');
});
