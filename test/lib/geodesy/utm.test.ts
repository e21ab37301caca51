import {
  computeAngleDifferenceDeg,
  computeConvergenceDeg,
  computeDistanceM,
  ELLIPSOIDS,
  getUtmZone,
  projectToUtm,
  unprojectFromUtm,
  type Hemisphere,
  type UtmPoint,
} from '../../../src/lib/geodesy';
import { computeMaximumError, getRowPosition, readVectorRows, type VectorRow } from '../../support/referenceVectors';

const rows = readVectorRows('geodesy/grids.csv');

function getRowPoint(row: VectorRow): UtmPoint {
  return {
    zone: Number(row.zone),
    hemisphere: row.hemisphere as Hemisphere,
    eastingM: Number(row.easting),
    northingM: Number(row.northing),
  };
}

it('selects the zone and hemisphere of every reference position', () => {
  expect(rows.map((row) => getUtmZone(getRowPosition(row)))).toEqual(
    rows.map((row) => ({ zone: Number(row.zone), hemisphere: row.hemisphere })),
  );
});

it('projects every reference position within 0.01 mm', () => {
  const errorM = computeMaximumError(rows, (row) => {
    const { eastingM, northingM } = projectToUtm(getRowPosition(row));
    return Math.hypot(eastingM - Number(row.easting), northingM - Number(row.northing));
  });
  expect(errorM).toBeLessThan(1e-5);
});

it('unprojects every reference point within 0.01 mm', () => {
  const errorM = computeMaximumError(rows, (row) =>
    computeDistanceM(unprojectFromUtm(getRowPoint(row)), getRowPosition(row)),
  );
  expect(errorM).toBeLessThan(1e-5);
});

it('computes every reference convergence within 1e-7°', () => {
  const errorDeg = computeMaximumError(rows, (row) =>
    Math.abs(computeAngleDifferenceDeg(computeConvergenceDeg(getRowPosition(row)), Number(row.convergence))),
  );
  expect(errorDeg).toBeLessThan(1e-7);
});

it('projects into a forced zone across the antimeridian', () => {
  const forcedPoint = projectToUtm({ latitude: 10, longitude: -179 }, ELLIPSOIDS.wgs84, { zone: 60, hemisphere: 'N' });
  const mirroredPoint = projectToUtm({ latitude: 10, longitude: -1 }, ELLIPSOIDS.wgs84, { zone: 31, hemisphere: 'N' });
  expect(forcedPoint.eastingM - 500_000).toBeCloseTo(500_000 - mirroredPoint.eastingM, 6);
});
