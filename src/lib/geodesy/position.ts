import type { Area, Position } from './types';

/** False for a latitude beyond ±90°, a longitude beyond ±180° and NaN. */
export function isValidPosition({ latitude, longitude }: Position): boolean {
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
}

export function isPositionInArea({ latitude, longitude }: Position, { west, south, east, north }: Area): boolean {
  const isInLongitudeRange =
    west <= east ? longitude >= west && longitude <= east : longitude >= west || longitude <= east;
  return isInLongitudeRange && latitude >= south && latitude <= north;
}
