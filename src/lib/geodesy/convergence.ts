import { normalizeLongitudeDeg } from './angles';
import { WGS84_DATUM } from './builtInDatums';
import { convertToDatum } from './datumShift';
import { getCentralMeridianDeg, getUtmZone, UPS_ZONE } from './gridZones';
import { computeTransverseMercatorConvergenceDeg } from './transverseMercator';
import type { Datum, LocalGrid, Position } from './types';

/** Selects `localGrid` when given, and otherwise UTM or UPS on `datum` (default WGS 84). */
export type GridSystem = { datum?: Datum; localGrid?: LocalGrid };

/** Returns the bearing of grid north, clockwise from true north: grid bearing = true bearing − convergence. */
export function computeConvergenceDeg(position: Position, { datum = WGS84_DATUM, localGrid }: GridSystem = {}): number {
  const gridDatum = localGrid?.datum ?? datum;
  const datumPosition = convertToDatum(position, gridDatum);
  if (localGrid) {
    return computeTransverseMercatorConvergenceDeg(datumPosition, localGrid.centralMeridianDeg, gridDatum.ellipsoid);
  }
  const { zone, hemisphere } = getUtmZone(datumPosition);
  if (zone === UPS_ZONE) return normalizeLongitudeDeg((hemisphere === 'N' ? 1 : -1) * datumPosition.longitude);
  return computeTransverseMercatorConvergenceDeg(datumPosition, getCentralMeridianDeg(zone), gridDatum.ellipsoid);
}
