import { formatPosition, parseCoordinates, type FormatOptions, type MgrsFields } from '../../../src/lib/coordinates';
import { decodeMgrs } from '../../../src/lib/coordinates/mgrs';
import { getLettering, getSquareLetters } from '../../../src/lib/coordinates/mgrsLettering';
import { projectToUtm, WGS84_DATUM, type Position } from '../../../src/lib/geodesy';
import {
  computeDecodeErrorM,
  computeMaximumError,
  getRowPosition,
  readDatumsById,
  readVectorRows,
} from '../../support/referenceVectors';

const MGRS: FormatOptions = { format: 'mgrs', precisionDigits: 5 };

/** Writes a reference as the vectors do: without spaces and with a two-digit zone. */
function formatCompact(position: Position, options: FormatOptions): string {
  return formatPosition(position, options).replaceAll(' ', '').replace(/^\d\D/, '0$&');
}

function splitFields(reference: string): MgrsFields {
  const [, zone, band, square, digits] = /^(\d*)([A-Z])([A-Z]{2})(\d*)$/.exec(reference)!;
  const axisLength = Math.floor(digits.length / 2);
  const [easting, northing] = [digits.slice(0, axisLength), digits.slice(axisLength)];
  return { zone: zone === '' ? null : Number(zone), band, square, easting, northing };
}

describe('formatting', () => {
  it('writes every reference position exactly', () => {
    const rows = readVectorRows('geodesy/grids.csv');
    expect(rows.map((row) => formatCompact(getRowPosition(row), MGRS))).toEqual(rows.map((row) => row.mgrs));
  });

  it.each(['mgrs', 'usng'] as const)('writes every reference position as %s on its datum', (format) => {
    const rows = readVectorRows('geodesy/datums.csv');
    const datumsById = readDatumsById();
    const references = rows.map((row) =>
      formatCompact(getRowPosition(row), { format, precisionDigits: 5, datum: datumsById[row.operation] }),
    );
    expect(references).toEqual(rows.map((row) => row[format]));
  });

  it.each(['mgrs', 'usng'] as const)('selects the %s row letters from the ellipsoid', (format) => {
    const rows = readVectorRows('coordinates/mgrs-lettering.csv');
    const squares = rows.map((row) => {
      const ellipsoid = {
        semiMajorAxisM: Number(row.semi_major_axis),
        inverseFlattening: Number(row.inverse_flattening),
      };
      const lettering = getLettering(format, { ...WGS84_DATUM, ellipsoid });
      return getSquareLetters(projectToUtm(getRowPosition(row), ellipsoid), lettering);
    });
    expect(squares).toEqual(rows.map((row) => splitFields(row[format]).square));
  });

  it('truncates the digits instead of rounding them', () => {
    expect(formatPosition({ latitude: 36.2361322, longitude: -115.0820944 }, MGRS)).toBe('11S PA 72349 11844');
  });

  it.each([
    [1, '11S PA 7 1'],
    [2, '11S PA 72 11'],
    [3, '11S PA 723 118'],
    [4, '11S PA 7234 1184'],
  ] as const)('truncates to %p digits per axis', (precisionDigits, expectedText) => {
    const position = { latitude: 36.2361322, longitude: -115.0820944 };
    expect(formatPosition(position, { format: 'mgrs', precisionDigits })).toBe(expectedText);
  });

  it('keeps leading zeros', () => {
    expect(formatPosition({ latitude: 0, longitude: 0 }, MGRS)).toBe('31N AA 66021 00000');
  });

  it('keeps a position just south of the equator in the last southern row', () => {
    expect(formatPosition({ latitude: -1e-15, longitude: 0 }, MGRS)).toBe('31M AV 66021 99999');
  });

  it.each([
    [60, 12, '33V'],
    [64, 5, '31W'],
    [72, 9, '33X'],
  ])('assigns the zone edge at %p, %p to %s', (latitude, longitude, gridZone) => {
    expect(formatPosition({ latitude, longitude }, MGRS).slice(0, 3)).toBe(gridZone);
  });
});

describe('decoding', () => {
  it("decodes every reference to its square's centre within 0.01 mm", () => {
    const errorM = computeMaximumError(readVectorRows('coordinates/mgrs-decode.csv'), (row) =>
      computeDecodeErrorM(decodeMgrs(splitFields(row.mgrs), 'mgrs'), getRowPosition(row, 'centre_')),
    );
    expect(errorM).toBeLessThan(1e-5);
  });

  it.each(['mgrs-invalid', 'mgrs-nonstandard'])('refuses every reference in %s', (name) => {
    const references = readVectorRows(`coordinates/${name}.csv`).map((row) => row.mgrs);
    const refusedReferences = references.filter(
      (text) => parseCoordinates(text, { format: 'mgrs' }).matches.length === 0,
    );
    expect(refusedReferences).toEqual(references);
  });

  it.each([
    ['18SAJ2306', { code: 'squareNotInZone', values: { square: 'AJ', gridZone: '18S' } }],
    ['37XAG2306', { code: 'squareNotInZone', values: { square: 'AG', gridZone: '37X' } }],
    ['31VED2306', { code: 'squareNotInZone', values: { square: 'ED', gridZone: '31V' } }],
    ['ZJP2306', { code: 'squareNotInZone', values: { square: 'JP', gridZone: 'Z' } }],
    ['32XMT2306', { code: 'zoneDoesNotExist', values: { gridZone: '32X' } }],
    ['61SUJ2306', { code: 'zoneOutOfRange', values: { zone: 61 } }],
    ['18ZUJ2306', { code: 'invalidBand', values: { band: 'Z' } }],
    ['18SUJ23064', { code: 'unequalDigits', values: { digitCount: 5 } }],
    ['18SUJ234870064830', { code: 'tooManyDigits', values: { maximum: 10 } }],
  ])('names the cause of refusing %s', (reference, refusal) => {
    expect(decodeMgrs(splitFields(reference), 'mgrs')).toEqual({ refusal });
  });
});
