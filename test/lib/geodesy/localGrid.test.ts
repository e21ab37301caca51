import {
  BRITISH_NATIONAL_GRID,
  computeLine,
  computeConvergenceDeg,
  computeDistanceM,
  isInLocalGrid,
  listPresetsAround,
  LOCAL_GRID_PRESETS,
  normalizeLongitudeDeg,
  projectToLocalGrid,
  unprojectFromLocalGrid,
} from '../../../src/lib/geodesy';
import { computeMaximumError, getRowPosition, readLocalGrids, readVectorRows } from '../../support/referenceVectors';

const rows = readVectorRows('geodesy/local-grids.csv');
const grids = readLocalGrids();
const gridsById = Object.fromEntries(grids.map((grid) => [grid.id, grid]));

it('projects every reference position within 1 cm', () => {
  const errorM = computeMaximumError(rows, (row) => {
    const { eastingM, northingM } = projectToLocalGrid(getRowPosition(row), gridsById[row.grid]);
    return Math.hypot(eastingM - Number(row.easting), northingM - Number(row.northing));
  });
  expect(errorM).toBeLessThan(0.01);
});

it('unprojects every reference point within 1 cm', () => {
  const errorM = computeMaximumError(rows, (row) => {
    const point = { eastingM: Number(row.easting), northingM: Number(row.northing) };
    return computeDistanceM(unprojectFromLocalGrid(point, gridsById[row.grid]), getRowPosition(row));
  });
  expect(errorM).toBeLessThan(0.01);
});

it.each(grids)('has a preset for $name', ({ id, name, centralMeridianDeg, ...parameters }) => {
  expect(LOCAL_GRID_PRESETS).toContainEqual(
    expect.objectContaining({ ...parameters, centralMeridianDeg: normalizeLongitudeDeg(centralMeridianDeg) }),
  );
});

it('lists the Turkish zones around Antalya', () => {
  const presets = listPresetsAround({ latitude: 36.9, longitude: 30.7 });
  expect(presets.map(({ name }) => name)).toEqual(expect.arrayContaining(['ED50 / TM30', 'ED50 / 3° GK 10']));
});

it('does not cover an easting that would carry the prefix of the next zone', () => {
  expect(isInLocalGrid({ latitude: 39, longitude: 34 }, gridsById['EPSG:2206'])).toBe(false);
});

it("gives the convergence as the true bearing of the grid's northward line", () => {
  const start = unprojectFromLocalGrid({ eastingM: 200_000, northingM: 800_000 }, BRITISH_NATIONAL_GRID);
  const end = unprojectFromLocalGrid({ eastingM: 200_000, northingM: 800_100 }, BRITISH_NATIONAL_GRID);
  const convergenceDeg = computeConvergenceDeg(start, { localGrid: BRITISH_NATIONAL_GRID });
  expect(convergenceDeg).toBeCloseTo(computeLine(start, end).bearingDeg - 360, 2);
});
