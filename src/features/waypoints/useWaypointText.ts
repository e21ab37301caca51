import { limitPrecision, type Waypoint } from '../../lib/waypoints';
import { useCoordinateNames, useFormatOptions } from '../coordinates';

/** Returns a function that writes a waypoint's position for copying and sharing, with its datum unless that is WGS 84. */
export function useWaypointText(): (waypoint: Waypoint) => string {
  const names = useCoordinateNames();
  const options = useFormatOptions();
  return (waypoint) => names.formatWithDatum(waypoint.position, limitPrecision(options, waypoint));
}
