import { SQUARE_SIZE_M } from '../coordinates/squareDigits';
import { type Field, sampleField, traceIsolines } from '../map/isolines';
import { unprojectFromWorld } from '../map/mercator';
import { runAtOnce } from '../map/slicedTask';
import type { Point } from '../map/types';
import type { GridAreaLabel, GridZone } from './types';
import type { ZoneLattice } from './zoneLattice';

/** Returns the middle of each 100 km step's part between two values, for parts of at least `minLengthM`. */
function listSquareMiddles(firstM: number, secondM: number, minLengthM: number): number[] {
  const [minM, maxM] = [Math.min(firstM, secondM), Math.max(firstM, secondM)];
  const middlesM: number[] = [];
  for (let startM = Math.floor(minM / SQUARE_SIZE_M) * SQUARE_SIZE_M; startM < maxM; startM += SQUARE_SIZE_M) {
    const [fromM, toM] = [Math.max(minM, startM), Math.min(maxM, startM + SQUARE_SIZE_M)];
    if (toM - fromM >= minLengthM) middlesM.push((fromM + toM) / 2);
  }
  return middlesM;
}

/** `eastingsM` holds the easting of each point, and passes `eastingM`. */
function locateEasting(points: Point[], eastingsM: number[], eastingM: number): Point {
  const index = eastingsM.findIndex((value) => value > eastingM !== eastingsM[0] > eastingM);
  const [start, end] = [points[index - 1], points[index]];
  const fraction = (eastingM - eastingsM[index - 1]) / (eastingsM[index] - eastingsM[index - 1]);
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Traces the middle northing of each row of squares. Whole rows share one pass; a cut row needs its own. */
function traceRowMiddles(northing: Field, minSideM: number): { level: number; points: Point[] }[] {
  const middlesM = listSquareMiddles(Math.min(...northing.values), Math.max(...northing.values), minSideM);
  const offsetsM = new Set(middlesM.map((middleM) => middleM % SQUARE_SIZE_M));
  return [...offsetsM].flatMap((offsetM) =>
    runAtOnce(traceIsolines(northing, SQUARE_SIZE_M, offsetM)).filter(({ level }) =>
      middlesM.some((middleM) => Math.abs(middleM - level) < 1),
    ),
  );
}

/** Labels the middle of each 100 km square's part of the lattice, unless that part is narrower than `minSideM`. */
export function labelSquares(zone: GridZone, lattice: ZoneLattice, minSideM: number): GridAreaLabel[] {
  return traceRowMiddles(lattice.northing, minSideM).flatMap(({ level: northingM, points }) => {
    const eastingsM = points.map((point) => sampleField(lattice.easting, point));
    return listSquareMiddles(eastingsM[0], eastingsM[eastingsM.length - 1], minSideM).flatMap((eastingM) => {
      const position = unprojectFromWorld(lattice.toWorld(locateEasting(points, eastingsM, eastingM)));
      const text = zone.getSquareLetters({ eastingM, northingM }, position);
      return text === null ? [] : [{ text, position }];
    });
  });
}
