import { type BearingFrame, toDisplayBearing } from '../../../src/lib/bearing';
import {
  createLockedBearing,
  getDeviationDeg,
  getLockedTrueBearingDeg,
  isOnLine,
} from '../../../src/lib/compass/bearingLock';
import { listDialLabels } from '../../../src/lib/compass/dialScale';
import { layOutNorthDiagram } from '../../../src/lib/compass/northDiagram';

const FRAME: BearingFrame = { declinationDeg: -10, convergenceDeg: 2, north: 'true', unit: 'deg' };

it.each([
  [350, 10, 20],
  [10, 350, -20],
])('turns the short way from %d° to %d°', (headingDeg, targetDeg, expectedDeg) => {
  expect(getDeviationDeg(toDisplayBearing(headingDeg, FRAME), toDisplayBearing(targetDeg, FRAME))).toBe(expectedDeg);
});

it('keeps the direction of a lock when the shown north and unit change', () => {
  const lockedBearing = createLockedBearing({ value: 1600, unit: 'mil', north: 'magnetic' });
  expect(getLockedTrueBearingDeg(lockedBearing, { ...FRAME, north: 'grid' })).toBe(80);
});

it('locks a full turn as north', () => {
  expect(createLockedBearing({ value: 6400, unit: 'mil', north: 'grid' }).bearingDeg).toBe(0);
});

it('stays on line at a deviation that would not reach it', () => {
  expect([isOnLine(3, true), isOnLine(3, false)]).toEqual([true, false]);
});

it('labels a mil dial in hundreds', () => {
  expect(listDialLabels('mil').slice(3, 6)).toEqual([
    { angleDeg: 67.5, figure: 12 },
    { angleDeg: 90, cardinal: 'east' },
    { angleDeg: 112.5, figure: 20 },
  ]);
});

it('orders the three norths from west to east', () => {
  expect(layOutNorthDiagram(FRAME).map(({ north }) => north)).toEqual(['magnetic', 'true', 'grid']);
});
