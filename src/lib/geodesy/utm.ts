// UTM and UPS (NGA.SIG.0012). Positions are on the given ellipsoid: shift them to the datum first.
import { ELLIPSOIDS } from './ellipsoids';
import { getCentralMeridianDeg, getUtmZone, UPS_ZONE } from './gridZones';
import { projectUps, unprojectUps } from './polarStereographic';
import { projectTransverseMercator, unprojectTransverseMercator } from './transverseMercator';
import type { Ellipsoid, Position, TransverseMercatorParameters, UtmPoint, UtmZone } from './types';

/** The northing of the equator in the southern hemisphere. */
export const UTM_SOUTH_FALSE_NORTHING_M = 10_000_000;

function getZoneParameters({ zone, hemisphere }: UtmZone): TransverseMercatorParameters {
  return {
    originLatitudeDeg: 0,
    centralMeridianDeg: getCentralMeridianDeg(zone),
    scale: 0.9996,
    falseEastingM: 500_000,
    falseNorthingM: hemisphere === 'N' ? 0 : UTM_SOUTH_FALSE_NORTHING_M,
  };
}

/** Pass `utmZone` to project into a zone other than the position's own. */
export function projectToUtm(
  datumPosition: Position,
  ellipsoid: Ellipsoid = ELLIPSOIDS.wgs84,
  utmZone: UtmZone = getUtmZone(datumPosition),
): UtmPoint {
  const { zone, hemisphere } = utmZone;
  const { eastingM, northingM } =
    zone === UPS_ZONE
      ? projectUps(datumPosition, hemisphere, ellipsoid)
      : projectTransverseMercator(datumPosition, getZoneParameters(utmZone), ellipsoid);
  return { zone, hemisphere, eastingM, northingM };
}

/** The point may lie outside its zone. */
export function unprojectFromUtm(point: UtmPoint, ellipsoid: Ellipsoid = ELLIPSOIDS.wgs84): Position {
  return point.zone === UPS_ZONE
    ? unprojectUps(point, point.hemisphere, ellipsoid)
    : unprojectTransverseMercator(point, getZoneParameters(point), ellipsoid);
}
