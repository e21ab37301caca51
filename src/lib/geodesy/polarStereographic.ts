// Universal Polar Stereographic (NGA.SIG.0012, sections 8 to 10). Positions are on the given ellipsoid.
import { normalizeLongitudeDeg, toDegrees, toRadians } from './angles';
import { computeEccentricitySquared } from './ellipsoids';
import { applySeries, getKrugerSeries } from './krugerSeries';
import type { Ellipsoid, GridPoint, Hemisphere, Position } from './types';

const UPS_SCALE = 0.994;

/** The easting and the northing of each pole. */
const UPS_POLE_M = 2_000_000;

/** Returns the distance from the pole divided by the tangent of half the conformal colatitude. */
function computeRadiusFactorM(ellipsoid: Ellipsoid): number {
  const eccentricitySquared = computeEccentricitySquared(ellipsoid);
  const eccentricity = Math.sqrt(eccentricitySquared);
  const poleFactor = Math.sqrt(1 - eccentricitySquared) * Math.exp(eccentricity * Math.atanh(eccentricity));
  return (2 * UPS_SCALE * ellipsoid.semiMajorAxisM) / poleFactor;
}

export function projectUps(position: Position, hemisphere: Hemisphere, ellipsoid: Ellipsoid): GridPoint {
  const sign = hemisphere === 'N' ? 1 : -1;
  const { geodeticToConformal } = getKrugerSeries(ellipsoid);
  const conformalLatitudeRad = applySeries(geodeticToConformal, toRadians(sign * position.latitude));
  const radiusM = computeRadiusFactorM(ellipsoid) * Math.tan((Math.PI / 2 - conformalLatitudeRad) / 2);
  const longitudeRad = toRadians(position.longitude);
  return {
    eastingM: UPS_POLE_M + radiusM * Math.sin(longitudeRad),
    northingM: UPS_POLE_M - sign * radiusM * Math.cos(longitudeRad),
  };
}

export function unprojectUps(point: GridPoint, hemisphere: Hemisphere, ellipsoid: Ellipsoid): Position {
  const sign = hemisphere === 'N' ? 1 : -1;
  const eastM = point.eastingM - UPS_POLE_M;
  const northM = point.northingM - UPS_POLE_M;
  const radiusM = Math.sqrt(eastM * eastM + northM * northM);
  const conformalLatitudeRad = Math.PI / 2 - 2 * Math.atan(radiusM / computeRadiusFactorM(ellipsoid));
  return {
    latitude: sign * toDegrees(applySeries(getKrugerSeries(ellipsoid).conformalToGeodetic, conformalLatitudeRad)),
    longitude: radiusM === 0 ? 0 : normalizeLongitudeDeg(toDegrees(Math.atan2(eastM, -sign * northM))),
  };
}
