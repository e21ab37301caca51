import fc from 'fast-check';

import { computeAngleDifferenceDeg } from '../../../src/lib/geodesy';
import { createAttitude, getHeadingDeg, toDeviceVector, turnAttitude } from '../../../src/lib/orientation/attitude';
import { smoothHeadingDeg, unwrapHeadingDeg } from '../../../src/lib/orientation/headingFilter';
import { createMagneticAttitude } from '../../../src/lib/orientation/magneticAttitude';
import { isReadingReliable } from '../../../src/lib/orientation/orientationReading';

const getHeadingErrorDeg = (headingDeg: number, pitchDeg: number, rollDeg: number) =>
  Math.abs(computeAngleDifferenceDeg(headingDeg, getHeadingDeg(createAttitude({ headingDeg, pitchDeg, rollDeg }))));

const angles = (min: number, max: number) => fc.double({ min, max, noNaN: true });

describe('getHeadingDeg', () => {
  it('does not move when a flat phone is tilted in any direction', () => {
    const property = fc.property(angles(0, 360), angles(-40, 40), angles(-40, 40), (headingDeg, pitchDeg, rollDeg) => {
      expect(getHeadingErrorDeg(headingDeg, pitchDeg, rollDeg)).toBeLessThan(1e-6);
    });
    fc.assert(property, { seed: 1 });
  });

  it('does not flip while the phone is raised to upright and beyond', () => {
    const property = fc.property(angles(0, 360), angles(0, 170), (headingDeg, pitchDeg) => {
      expect(getHeadingErrorDeg(headingDeg, pitchDeg, 0)).toBeLessThan(1e-6);
    });
    fc.assert(property, { seed: 1 });
  });

  it('passes from the top edge to the camera without a jump when the phone is rolled', () => {
    const errorsDeg = Array.from({ length: 91 }, (_, pitchDeg) => getHeadingErrorDeg(0, pitchDeg, 15));
    const stepsDeg = errorsDeg.slice(1).map((errorDeg, index) => Math.abs(errorDeg - errorsDeg[index]));
    expect(Math.max(...stepsDeg)).toBeLessThan(1);
  });
});

it('puts a point to the east in front of an upright phone that faces east', () => {
  const attitude = createAttitude({ headingDeg: 90, pitchDeg: 90, rollDeg: 0 });
  expect(toDeviceVector(attitude, { east: 10, north: -2, up: 1 })).toEqual({
    x: expect.closeTo(2),
    y: expect.closeTo(1),
    z: expect.closeTo(-10),
  });
});

it('adds the declination to the heading of a magnetic attitude', () => {
  const attitude = createAttitude({ headingDeg: 355, pitchDeg: 20, rollDeg: 5 });
  expect(getHeadingDeg(turnAttitude(attitude, 12))).toBeCloseTo(7);
});

describe('createMagneticAttitude', () => {
  // The field is 19 µT to the north and 45 µT downwards.
  it.each([
    ['flat, facing north', { x: 0, y: 0, z: 1 }, { x: 0, y: 19, z: -45 }, 0],
    ['flat, facing east', { x: 0, y: 0, z: 1 }, { x: -19, y: 0, z: -45 }, 90],
    ['tilted, facing west', { x: 0, y: 0.6, z: 0.8 }, { x: 19, y: -27, z: -36 }, 270],
    ['upright, camera south', { x: 0, y: 1, z: 0 }, { x: 0, y: -45, z: 19 }, 180],
  ])('finds the heading when %s', (_name, upward, field, expectedDeg) => {
    expect(getHeadingDeg(createMagneticAttitude(upward, field)!)).toBeCloseTo(expectedDeg);
  });

  it('finds no attitude in a vertical field', () => {
    expect(createMagneticAttitude({ x: 0, y: 0, z: 1 }, { x: 0, y: 0, z: -58 })).toBeNull();
  });
});

describe('heading filter', () => {
  it('damps noise across north without passing through south', () => {
    expect(smoothHeadingDeg(359.9, 0.4)).toBeCloseTo(359.96);
  });

  it('follows a large turn at once', () => {
    expect(smoothHeadingDeg(350, 20)).toBeCloseTo(20);
  });

  it.each([
    [359, 1, 361],
    [1, 359, -1],
    [725, 350, 710],
  ])('animates from %d° to %d° by way of %d°', (previousDeg, headingDeg, expectedDeg) => {
    expect(unwrapHeadingDeg(previousDeg, headingDeg)).toBe(expectedDeg);
  });
});

describe('isReadingReliable', () => {
  // The top edge points east, so north is to the phone's left.
  const attitude = createAttitude({ headingDeg: 90, pitchDeg: 0, rollDeg: 0 });

  it.each([
    ["the Earth's field", { x: -19, y: 0, z: -45 }, true],
    ['no field sample yet', null, true],
    ['a magnet', { x: -190, y: 0, z: -450 }, false],
    ['an uncalibrated magnetometer', { x: 0, y: 0, z: 0 }, false],
    ['an arbitrary reference frame', { x: 0, y: 19, z: -45 }, false],
  ])('judges a reading with %s', (_name, magneticFieldUt, expected) => {
    expect(isReadingReliable({ attitude, magneticFieldUt, isAccuracyLow: false })).toBe(expected);
  });
});
