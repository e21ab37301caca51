import fc from 'fast-check';

import {
  findNearestBoxIndex,
  getPhotoBox,
  getVisibleRect,
  transformBox,
  computeCrop,
  computeOverviewPlacement,
} from '../../../src/lib/photoGeometry/placement';
import { getBoxCorners, type TextBox } from '../../../src/lib/photoGeometry/quad';
import type { Size } from '../../../src/lib/photoGeometry/types';

const SEED = { seed: 20_270_614 };
const sizeArbitrary = fc.record({
  width: fc.integer({ min: 200, max: 4000 }),
  height: fc.integer({ min: 200, max: 4000 }),
});
const fractionArbitrary = fc.double({ min: 0.1, max: 0.9, noNaN: true });
const boxArbitrary = fc.record({
  center: fc.record({ x: fc.integer({ min: 0, max: 4000 }), y: fc.integer({ min: 0, max: 4000 }) }),
  width: fc.integer({ min: 20, max: 3000 }),
  height: fc.integer({ min: 8, max: 300 }),
  angleRad: fc.double({ min: -Math.PI, max: Math.PI, noNaN: true }),
});

function isInsideView(placedBox: TextBox, view: Size): boolean {
  return getBoxCorners(placedBox).every(
    ({ x, y }) => Math.abs(x) <= view.width / 2 + 1e-6 && Math.abs(y) <= view.height / 2 + 1e-6,
  );
}

describe('computeOverviewPlacement', () => {
  const photo = { width: 3000, height: 4000 };
  const view = { width: 300, height: 200 };

  it('shows the whole width of the photo when there are no boxes', () => {
    expect(transformBox(getPhotoBox(photo), computeOverviewPlacement(photo, view, []))).toMatchObject({
      width: 300,
      height: 400,
    });
  });

  it('moves to a box at the top without leaving the photo', () => {
    const box = { center: { x: 1000, y: 300 }, width: 1000, height: 140, angleRad: 0 };
    // At scale 0.1 the box is 100 from the view's left edge and 30 from its top.
    expect(transformBox(box, computeOverviewPlacement(photo, view, [box])).center).toEqual({ x: -50, y: -70 });
  });

  it('enlarges small text', () => {
    const box = { center: { x: 1500, y: 2000 }, width: 400, height: 35, angleRad: 0 };
    expect(transformBox(box, computeOverviewPlacement(photo, view, [box])).height).toBeCloseTo(14);
  });

  it('keeps every box in view for any aspect ratio of photo and view', () => {
    const centersArbitrary = fc.array(fc.tuple(fractionArbitrary, fractionArbitrary), { minLength: 1 });
    fc.assert(
      fc.property(sizeArbitrary, sizeArbitrary, centersArbitrary, (photoSize, viewSize, centers) => {
        const boxes = centers.map(([x, y]) => ({
          center: { x: x * photoSize.width, y: y * photoSize.height },
          width: photoSize.width * 0.2,
          height: photoSize.height * 0.02,
          angleRad: 0,
        }));
        const placement = computeOverviewPlacement(photoSize, viewSize, boxes);
        return boxes.every((box) => isInsideView(transformBox(box, placement), viewSize));
      }),
      SEED,
    );
  });
});

describe('computeCrop', () => {
  it('sets short text at the start of the strip, at the maximum height', () => {
    const box = { center: { x: 500, y: 500 }, width: 200, height: 40, angleRad: 0 };
    const [topStart, , bottomEnd] = getBoxCorners(transformBox(box, computeCrop(box, 300, 20).placement));
    expect([topStart, bottomEnd]).toEqual([
      { x: -126, y: -10 },
      { x: -26, y: 10 },
    ]);
  });

  it('levels text at any angle', () => {
    fc.assert(
      fc.property(boxArbitrary, (box) => transformBox(box, computeCrop(box, 300, 24).placement).angleRad === 0),
      SEED,
    );
  });

  it('shows the text and one more character at each end', () => {
    fc.assert(
      fc.property(boxArbitrary, (box) => {
        const { placement, viewHeight } = computeCrop(box, 300, 24);
        const extendedBox = { ...box, width: box.width + 2 * box.height };
        return isInsideView(transformBox(extendedBox, placement), { width: 300, height: viewHeight });
      }),
      SEED,
    );
  });
});

describe('findNearestBoxIndex', () => {
  const boxes = [0, 14].map((y) => ({ center: { x: 0, y }, width: 100, height: 10, angleRad: 0 }));

  it('tells apart lines that are closer than the maximum distance', () => {
    expect([6, 8].map((y) => findNearestBoxIndex({ x: 40, y }, boxes, 24))).toEqual([0, 1]);
  });

  it('finds no box beyond the maximum distance', () => {
    expect(findNearestBoxIndex({ x: 80, y: 0 }, boxes, 24)).toBe(-1);
  });
});

describe('getVisibleRect', () => {
  const photo = { width: 1000, height: 800 };
  const view = { width: 200, height: 20 };

  it('covers the view of text that runs down the photo', () => {
    const placement = { focus: { x: 500.5, y: 400.5 }, scale: 0.5, angleRad: -Math.PI / 2 };
    expect(getVisibleRect(photo, view, placement)).toEqual({ left: 480, top: 200, width: 41, height: 401 });
  });

  it('stays inside the photo', () => {
    const placement = { focus: { x: 950, y: 5 }, scale: 1, angleRad: 0 };
    expect(getVisibleRect(photo, view, placement)).toEqual({ left: 850, top: 0, width: 150, height: 15 });
  });
});
