import fc from 'fast-check';

import { smoothAttitude } from '../../../src/lib/finder/attitudeFilter';
import { ARROW_SIZE, computeFrame, LABEL_SIZE } from '../../../src/lib/finder/frame';
import { createLens, isPhoneUpright, computeHorizonPose, projectDirection } from '../../../src/lib/finder/projection';
import { computeSightings, type FinderPoint } from '../../../src/lib/finder/sightings';
import { computeAngleDifferenceDeg, computeDestination, toRadians } from '../../../src/lib/geodesy';
import {
  type Attitude,
  createAttitude,
  getAzimuthDeg,
  getCameraAzimuthDeg,
} from '../../../src/lib/orientation/attitude';

const VIEWPOINT = { position: { latitude: 52.8, longitude: -3.4 }, altitudeM: 500 };
/** 90° across 400 points: the focal length is 200, and the centre is (200, 300). */
const LENS = { width: 400, height: 600, focalLength: 200 };

const holdUpright = (headingDeg: number, pitchDeg = 90) => createAttitude({ headingDeg, pitchDeg, rollDeg: 0 });

function createDirection(azimuthDeg: number, elevationDeg = 0) {
  const [azimuth, elevation] = [toRadians(azimuthDeg), toRadians(elevationDeg)];
  const level = Math.cos(elevation);
  return { east: Math.sin(azimuth) * level, north: Math.cos(azimuth) * level, up: Math.sin(elevation) };
}

function createPoint(id: string, bearingDeg: number, distanceM: number, altitudeM: number | null = null): FinderPoint {
  const position = computeDestination(VIEWPOINT.position, bearingDeg, distanceM);
  return { id, name: id, symbolCode: 'generic', waypointId: id, position, altitudeM };
}

const closeTo = (x: number, y: number) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });

/** Facing north in landscape, with the phone's top edge to the west. */
const LANDSCAPE: Attitude = {
  x: { east: 0, north: 0, up: 1 },
  y: { east: -1, north: 0, up: 0 },
  z: { east: 0, north: -1, up: 0 },
};

describe('projectDirection', () => {
  it.each([
    ['straight ahead at the centre', holdUpright(120), createDirection(120), 200, 300],
    ['30° clockwise to the right', holdUpright(120), createDirection(150), 315.47, 300],
    ['30° anticlockwise across north to the left', holdUpright(10), createDirection(340), 84.53, 300],
    ['45° up above the centre', holdUpright(0), createDirection(0, 45), 200, 100],
    ['on the horizon high in a camera pitched 30° down', holdUpright(0, 60), createDirection(0), 200, 184.53],
    ['to the east at the bottom of a rolled phone', LANDSCAPE, createDirection(45), 200, 500],
  ])('puts a point %s', (_case, attitude, direction, x, y) => {
    expect(projectDirection(direction, attitude, LENS)).toEqual(closeTo(x, y));
  });

  it.each([50, 180, 310])('omits a point %d° from the camera axis', (azimuthDeg) => {
    expect(projectDirection(createDirection(azimuthDeg), holdUpright(0), LENS)).toBeNull();
  });
});

describe('createLens', () => {
  const fieldOfView = { longSideDeg: 90, shortSideDeg: 60 };

  it('fits the long side of the picture to the height of a tall view', () => {
    expect(createLens({ width: 300, height: 800 }, fieldOfView).focalLength).toBeCloseTo(400);
  });

  it('fits the short side of the picture to the width of a square view', () => {
    expect(createLens({ width: 400, height: 400 }, fieldOfView).focalLength).toBeCloseTo(346.41);
  });
});

describe('computeHorizonPose', () => {
  it('raises the horizon when the camera looks down', () => {
    expect(computeHorizonPose(holdUpright(0, 60), LENS)).toMatchObject(closeTo(200, 184.53));
  });

  it('turns the horizon against the roll', () => {
    expect(computeHorizonPose(LANDSCAPE, LENS).angleDeg).toBeCloseTo(90);
  });
});

describe('computeSightings', () => {
  it.each([0, 77, 180, 263])('sees a point 20 km away on its geodesic bearing of %d°', (bearingDeg) => {
    const [{ direction }] = computeSightings(VIEWPOINT, [createPoint('a', bearingDeg, 20_000)]);
    expect(computeAngleDifferenceDeg(getAzimuthDeg(direction), bearingDeg)).toBeCloseTo(0, 3);
  });

  it('sees a summit 1 km away and 1 km higher at 45°', () => {
    const [{ direction }] = computeSightings(VIEWPOINT, [createPoint('a', 0, 1000, 1500)]);
    expect(direction.up).toBeCloseTo(Math.SQRT1_2, 3);
  });

  it('puts a point of unknown altitude on the horizon', () => {
    expect(computeSightings(VIEWPOINT, [createPoint('a', 0, 1000)])[0].direction.up).toBe(0);
  });
});

describe('computeFrame', () => {
  function computeTargetFrame(targetBearingDeg: number, attitude: Attitude) {
    const [target] = computeSightings(VIEWPOINT, [createPoint('target', targetBearingDeg, 900)]);
    return computeFrame({ sightings: [], target, lens: LENS }, attitude);
  }

  it('has no arrow while the target is in view', () => {
    expect(computeTargetFrame(20, holdUpright(0)).arrow).toBeNull();
  });

  it.each([
    [70, 90, 366],
    [290, -90, 34],
    [170, 90, 366],
    [190, -90, 34],
  ])('points the shorter way to a target at %d°', (bearingDeg, angleDeg, x) => {
    expect(computeTargetFrame(bearingDeg, holdUpright(0)).arrow).toEqual({
      ...closeTo(x, 300),
      angleDeg: expect.closeTo(angleDeg),
    });
  });

  it('points up to a target above the view', () => {
    expect(computeTargetFrame(0, holdUpright(0, 20)).arrow?.angleDeg).toBeCloseTo(0);
  });

  it('labels the target before any number of nearer points', () => {
    const points = Array.from({ length: 50 }, (_item, index) => createPoint(`${index}`, 0, 200 + index));
    const [target] = computeSightings(VIEWPOINT, [createPoint('target', 0, 9000)]);
    const { labels } = computeFrame(
      { sightings: computeSightings(VIEWPOINT, points), target, lens: LENS },
      holdUpright(0),
    );
    expect(labels[0].id).toBe('target');
  });

  it('counts the points in view that get no label', () => {
    const points = Array.from({ length: 50 }, (_item, index) => createPoint(`${index}`, 0, 200 + index));
    const frame = computeFrame(
      { sightings: computeSightings(VIEWPOINT, points), target: null, lens: LENS },
      holdUpright(0),
    );
    expect(frame.labels.length + frame.unlabelledCount).toBe(50);
  });

  it('hangs a label below its point when its stem would pass behind another label', () => {
    const sightings = computeSightings(VIEWPOINT, [createPoint('near', 0, 500), createPoint('far', 10, 900)]);
    const { labels } = computeFrame({ sightings, target: null, lens: LENS }, holdUpright(0));
    expect(labels.map(({ y, anchor }) => y > anchor.y)).toEqual([false, true]);
  });

  it('keeps a label clear of the arrow', () => {
    const sightings = computeSightings(VIEWPOINT, [createPoint('edge', 40, 500)]);
    const [target] = computeSightings(VIEWPOINT, [createPoint('target', 120, 500)]);
    const { labels, arrow } = computeFrame({ sightings, target, lens: LENS }, holdUpright(0));
    expect(labels[0].y + LABEL_SIZE.height).toBeLessThanOrEqual(arrow!.y - ARROW_SIZE / 2);
  });

  it('never overlaps two labels', () => {
    const pointArbitrary = fc.tuple(
      fc.integer({ min: -50, max: 50 }),
      fc.integer({ min: 200, max: 3000 }),
      fc.nat(1500),
    );
    const property = fc.property(
      fc.array(pointArbitrary, { size: 'medium' }),
      fc.integer({ min: 50, max: 130 }),
      (tuples, pitchDeg) => {
        const sightings = computeSightings(
          VIEWPOINT,
          tuples.map((tuple, index) => createPoint(`${index}`, ...tuple)),
        );
        const { labels } = computeFrame({ sightings, target: null, lens: LENS }, holdUpright(0, pitchDeg));
        return labels.every((first, index) =>
          labels
            .slice(index + 1)
            .every(
              ({ x, y }) => Math.abs(first.x - x) >= LABEL_SIZE.width || Math.abs(first.y - y) >= LABEL_SIZE.height,
            ),
        );
      },
    );
    fc.assert(property, { seed: 7 });
  });
});

it.each([
  [90, false, true],
  [10, true, false],
  [170, true, false],
  [45, true, true],
  [45, false, false],
])('at a pitch of %d° after upright = %s, finds upright = %s', (pitchDeg, wasUpright, isExpected) => {
  expect(isPhoneUpright(holdUpright(0, pitchDeg), wasUpright)).toBe(isExpected);
});

describe('smoothAttitude', () => {
  it('damps a jitter of one degree', () => {
    expect(getCameraAzimuthDeg(smoothAttitude(holdUpright(100), holdUpright(101)))).toBeLessThan(100.3);
  });

  it('follows a fast turn at once', () => {
    expect(getCameraAzimuthDeg(smoothAttitude(holdUpright(100), holdUpright(130)))).toBeCloseTo(130);
  });
});
