import { computeAngleDifferenceDeg } from './angles';
import { convertFromDatum, convertToDatum } from './datumShift';
import { UTM_NORTH_LIMIT_DEG } from './gridZones';
import { projectTransverseMercator, unprojectTransverseMercator } from './transverseMercator';
import type { GridPoint, LocalGrid, Position } from './types';

/** Beyond this distance from the central meridian, a zone-prefixed easting would name the adjacent zone. */
export const LOCAL_GRID_HALF_WIDTH_M = 500_000;

/** Excludes the far side of the Earth, which also projects close to the central meridian. */
const MAXIMUM_LONGITUDE_DIFFERENCE_DEG = 60;

/** `position` is on WGS 84. */
export function projectToLocalGrid(position: Position, grid: LocalGrid): GridPoint {
  return projectTransverseMercator(convertToDatum(position, grid.datum), grid, grid.datum.ellipsoid);
}

/** Returns a position on WGS 84. */
export function unprojectFromLocalGrid(point: GridPoint, grid: LocalGrid): Position {
  return convertFromDatum(unprojectTransverseMercator(point, grid, grid.datum.ellipsoid), grid.datum);
}

export function isInLocalGrid(position: Position, grid: LocalGrid): boolean {
  const longitudeDifferenceDeg = computeAngleDifferenceDeg(grid.centralMeridianDeg, position.longitude);
  return (
    Math.abs(position.latitude) <= UTM_NORTH_LIMIT_DEG &&
    Math.abs(longitudeDifferenceDeg) <= MAXIMUM_LONGITUDE_DIFFERENCE_DEG &&
    Math.abs(projectToLocalGrid(position, grid).eastingM - grid.falseEastingM) < LOCAL_GRID_HALF_WIDTH_M
  );
}
