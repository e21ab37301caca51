import {
  BUILT_IN_DATUMS,
  computeDistanceM,
  convertFromDatum,
  convertToDatum,
  getBuiltInDatum,
  isOutsideDatumArea,
  listApplicableDatums,
  projectToUtm,
  transformToWgs84,
} from '../../../src/lib/geodesy';
import {
  computeMaximumError,
  getRowPosition,
  readDatumOperations,
  readDatumsById,
  readVectorRows,
} from '../../support/referenceVectors';

const rows = readVectorRows('geodesy/datums.csv');
const datumsById = readDatumsById();

describe('built-in datums', () => {
  it('has every EPSG operation with its published values', () => {
    const operations = readDatumOperations().filter(({ id }) => id.startsWith('EPSG:'));
    expect(BUILT_IN_DATUMS.slice(1)).toMatchObject(
      operations.map(({ bounds: [west, south, east, north], ...operation }) => ({
        id: operation.id,
        name: operation.datum,
        isDefault: operation.is_default,
        ellipsoid: { semiMajorAxisM: operation.semi_major_axis, inverseFlattening: operation.inverse_flattening },
        convention: operation.convention,
        parameters: operation.parameters,
        accuracyM: operation.accuracy,
        area: { west, south, east, north },
      })),
    );
  });

  it('names an unknown id in its error', () => {
    expect(() => getBuiltInDatum('EPSG:1')).toThrow('"EPSG:1"');
  });

  it('lists only the default region inside its area', () => {
    const denver = { latitude: 39.74, longitude: -104.99 };
    expect(listApplicableDatums(denver).map(({ region }) => region)).toEqual(['contiguousUsa', 'northAmerica']);
  });

  it('lists both Alaska and Canada for Whitehorse', () => {
    const whitehorse = { latitude: 60.72, longitude: -135.05 };
    const nad27Datums = listApplicableDatums(whitehorse).filter(({ name }) => name === 'NAD27');
    expect(nad27Datums.map(({ region }) => region)).toEqual(['alaska', 'canada']);
  });

  it.each([
    [179, false],
    [-175, false],
    [-160, true],
  ])('tests longitude %p against an area that crosses the antimeridian', (longitude, isOutside) => {
    expect(isOutsideDatumArea({ latitude: 66, longitude }, getBuiltInDatum('EPSG:15865'))).toBe(isOutside);
  });
});

describe('datum shifts', () => {
  it('shifts every reference position to its datum within 1 cm', () => {
    const errorM = computeMaximumError(rows, (row) =>
      computeDistanceM(convertToDatum(getRowPosition(row), datumsById[row.operation]), getRowPosition(row, 'datum_')),
    );
    expect(errorM).toBeLessThan(0.01);
  });

  it('shifts every reference position at datum height 0 to WGS 84 within 1 cm', () => {
    const errorM = computeMaximumError(rows, (row) => {
      const position = transformToWgs84(getRowPosition(row, 'datum_'), 0, datumsById[row.operation]);
      return computeDistanceM(position, getRowPosition(row, 'reverse_'));
    });
    expect(errorM).toBeLessThan(0.01);
  });

  it('shifts every reference datum position back to its origin within 1 cm', () => {
    const errorM = computeMaximumError(rows, (row) =>
      computeDistanceM(convertFromDatum(getRowPosition(row, 'datum_'), datumsById[row.operation]), getRowPosition(row)),
    );
    expect(errorM).toBeLessThan(0.01);
  });

  it("projects every reference position on its datum's ellipsoid within 1 cm", () => {
    const errorM = computeMaximumError(rows, (row) => {
      const datum = datumsById[row.operation];
      const { eastingM, northingM } = projectToUtm(convertToDatum(getRowPosition(row), datum), datum.ellipsoid);
      return Math.hypot(eastingM - Number(row.easting), northingM - Number(row.northing));
    });
    expect(errorM).toBeLessThan(0.01);
  });

  it('applies the rotations of OSGB36 with the right sign', () => {
    const { latitude, longitude } = convertToDatum({ latitude: 51.5, longitude: -0.12 }, getBuiltInDatum('EPSG:1314'));
    expect([latitude.toFixed(6), longitude.toFixed(6)]).toEqual(['51.499489', '-0.118393']);
  });
});
