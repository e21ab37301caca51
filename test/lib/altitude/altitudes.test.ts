import { getAltitudes, getSeaLevelAltitudeM } from '../../../src/lib/altitude/altitudes';
import { getGeoidHeightM } from '../../../src/lib/altitude/geoid';
import { computeMaximumError, getRowPosition, readVectorRows } from '../../support/referenceVectors';

const LILLE = { latitude: 50.63293, longitude: 3.0665 };

it('matches the EGM96 geoid heights of PROJ to 1 cm', () => {
  const errorM = computeMaximumError(readVectorRows('altitude/geoid.csv'), (row) =>
    Math.abs(getGeoidHeightM(getRowPosition(row)) - Number(row.geoid_height)),
  );
  expect(errorM).toBeLessThan(0.01);
});

it.each([
  { reference: 'ellipsoid', heightM: 66.7 },
  { reference: 'seaLevel', heightM: 22.0 },
] as const)('gives both altitudes from a height above $reference', (altitude) => {
  expect(getAltitudes({ position: LILLE, altitude })).toEqual({
    seaLevelM: expect.closeTo(22.0, 1),
    ellipsoidM: expect.closeTo(66.7, 1),
  });
});

it('gives no altitude for a fix without one', () => {
  expect(getSeaLevelAltitudeM({ position: LILLE, altitude: null })).toBeNull();
});
