import { computeAngleDifferenceDeg, computeLine, computeDestination, computeDistanceM } from '../../../src/lib/geodesy';
import { computeMaximumError, getRowPosition, readVectorRows } from '../../support/referenceVectors';

const inverseRows = readVectorRows('geodesy/geodesics-inverse.csv');

it('computes every reference distance within 1 mm', () => {
  const errorM = computeMaximumError(inverseRows, (row) =>
    Math.abs(computeDistanceM(getRowPosition(row, 'start_'), getRowPosition(row, 'end_')) - Number(row.distance)),
  );
  expect(errorM).toBeLessThan(0.001);
});

it('computes every reference bearing within 1e-6°', () => {
  const errorDeg = computeMaximumError(inverseRows, (row) => {
    const bearingDeg = computeLine(getRowPosition(row, 'start_'), getRowPosition(row, 'end_')).bearingDeg;
    return Math.abs(computeAngleDifferenceDeg(Number(row.start_azimuth), bearingDeg));
  });
  expect(errorDeg).toBeLessThan(1e-6);
});

it('gives a westward bearing as 270° and not −90°', () => {
  expect(computeLine({ latitude: 0, longitude: 1 }, { latitude: 0, longitude: 0 }).bearingDeg).toBe(270);
});

it('computes every reference destination within 1 mm', () => {
  const errorM = computeMaximumError(readVectorRows('geodesy/geodesics-direct.csv'), (row) => {
    const end = computeDestination(getRowPosition(row, 'start_'), Number(row.start_azimuth), Number(row.distance));
    return computeDistanceM(end, getRowPosition(row, 'end_'));
  });
  expect(errorM).toBeLessThan(0.001);
});
