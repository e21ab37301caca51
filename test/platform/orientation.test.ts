import { computeAngleDifferenceDeg, toRadians } from '../../src/lib/geodesy';
import { getHeadingDeg } from '../../src/lib/orientation/attitude';
import { isAccuracyLevelLow, toAttitude } from '../../src/platform/orientation';

function getHeadingErrorDeg(platform: 'ios' | 'android', rotationDeg: number[], expectedDeg: number) {
  const [alpha, beta, gamma] = rotationDeg.map(toRadians);
  const attitude = toAttitude({ alpha, beta, gamma, timestamp: 0 }, platform);
  return computeAngleDifferenceDeg(expectedDeg, getHeadingDeg(attitude!));
}

// Rotations are [alpha, beta, gamma] in degrees. Past vertical, both platforms keep beta within ±90° and flip the rest.
const POSES = [
  { pose: 'flat, facing north', expectedDeg: 0, android: [0, 0, 0], ios: [-90, 0, 0] },
  { pose: 'flat, facing east', expectedDeg: 90, android: [-90, 0, 0], ios: [180, 0, 0] },
  { pose: 'flat, facing south', expectedDeg: 180, android: [180, 0, 0], ios: [90, 0, 0] },
  { pose: 'flat, facing west', expectedDeg: 270, android: [90, 0, 0], ios: [0, 0, 0] },
  { pose: 'tilted and rolled, facing 30°', expectedDeg: 30, android: [-30, 35, -20], ios: [-120, 35, -20] },
  { pose: 'upright, camera east', expectedDeg: 90, android: [-90, 90, 0], ios: [180, 90, 0] },
  { pose: 'upright in gimbal lock, camera east', expectedDeg: 90, android: [-150, 90, 60], ios: [120, 90, 60] },
  { pose: '10° past upright, camera east', expectedDeg: 90, android: [90, 80, 180], ios: [0, 80, 180] },
  { pose: 'upright on its left edge, camera north', expectedDeg: 0, android: [90, 0, -90], ios: [0, 0, -90] },
];

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
  it.each(POSES)('reads $expectedDeg° when $pose', (pose) => {
    expect(getHeadingErrorDeg(platform, pose[platform], pose.expectedDeg)).toBeCloseTo(0);
  });
});

it.each([undefined, { alpha: 0, beta: NaN, gamma: 0, timestamp: 0 }])('ignores the rotation %p', (rotation) => {
  expect(toAttitude(rotation, 'android')).toBeNull();
});

it('accepts accuracy level 2 on Android only', () => {
  expect([isAccuracyLevelLow(2, 'android'), isAccuracyLevelLow(2, 'ios')]).toEqual([false, true]);
});
