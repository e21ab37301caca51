// Geocentric translations and Helmert transformations (IOGP Guidance Note 7-2, EPSG methods 9603, 9606 and 9607).
import { normalizeLongitudeDeg, toDegrees, toRadians } from './angles';
import { WGS84_DATUM } from './builtInDatums';
import { computeEccentricitySquared, ELLIPSOIDS } from './ellipsoids';
import type { Datum, Ellipsoid, Position } from './types';

export type EllipsoidalPosition = Position & { heightM: number };

export type Vector = { x: number; y: number; z: number };
/** `rotationRad` follows the position vector convention. */
type Helmert = { translationM: Vector; rotationRad: Vector; scale: number };

const ARCSECONDS_PER_DEGREE = 3600;
/** Each iteration gains two digits, starting from an error below 1e-6 rad within 5 km of the ellipsoid. */
const LATITUDE_ITERATION_COUNT = 5;
/** Each iteration gains at least four digits of the height. */
const HEIGHT_ITERATION_COUNT = 2;

/** Returns Earth-centred coordinates in metres. */
export function toGeocentric({ latitude, longitude }: Position, heightM: number, ellipsoid: Ellipsoid): Vector {
  const eccentricitySquared = computeEccentricitySquared(ellipsoid);
  const sinLatitude = Math.sin(toRadians(latitude));
  const normalRadiusM = ellipsoid.semiMajorAxisM / Math.sqrt(1 - eccentricitySquared * sinLatitude * sinLatitude);
  const axisDistanceM = (normalRadiusM + heightM) * Math.cos(toRadians(latitude));
  return {
    x: axisDistanceM * Math.cos(toRadians(longitude)),
    y: axisDistanceM * Math.sin(toRadians(longitude)),
    z: (normalRadiusM * (1 - eccentricitySquared) + heightM) * sinLatitude,
  };
}

function fromGeocentric({ x, y, z }: Vector, ellipsoid: Ellipsoid): EllipsoidalPosition {
  const eccentricitySquared = computeEccentricitySquared(ellipsoid);
  const axisDistanceM = Math.sqrt(x * x + y * y);
  let latitudeRad = Math.atan2(z, axisDistanceM * (1 - eccentricitySquared));
  let normalRadiusM = ellipsoid.semiMajorAxisM;
  for (let iteration = 0; iteration < LATITUDE_ITERATION_COUNT; iteration++) {
    const sinLatitude = Math.sin(latitudeRad);
    normalRadiusM = ellipsoid.semiMajorAxisM / Math.sqrt(1 - eccentricitySquared * sinLatitude * sinLatitude);
    latitudeRad = Math.atan2(z + eccentricitySquared * normalRadiusM * sinLatitude, axisDistanceM);
  }
  const surfaceDistanceM = ellipsoid.semiMajorAxisM ** 2 / normalRadiusM;
  return {
    latitude: toDegrees(latitudeRad),
    longitude: normalizeLongitudeDeg(toDegrees(Math.atan2(y, x))),
    heightM: axisDistanceM * Math.cos(latitudeRad) + z * Math.sin(latitudeRad) - surfaceDistanceM,
  };
}

function getHelmert({ parameters, convention }: Datum): Helmert {
  const [tx, ty, tz, rx = 0, ry = 0, rz = 0, scalePpm = 0] = parameters;
  const radiansPerUnit = toRadians((convention === 'coordinate_frame' ? -1 : 1) / ARCSECONDS_PER_DEGREE);
  return {
    translationM: { x: tx, y: ty, z: tz },
    rotationRad: { x: rx * radiansPerUnit, y: ry * radiansPerUnit, z: rz * radiansPerUnit },
    scale: 1 + scalePpm / 1e6,
  };
}

/** Returns t + s (v + r × v). */
function applyHelmert({ x, y, z }: Vector, { translationM: t, rotationRad: r, scale }: Helmert): Vector {
  return {
    x: t.x + scale * (x + r.y * z - r.z * y),
    y: t.y + scale * (y + r.z * x - r.x * z),
    z: t.z + scale * (z + r.x * y - r.y * x),
  };
}

/** The exact inverse: with u = (v − t) / s, returns (u − r × u + r (r · u)) / (1 + r · r). */
function applyInverseHelmert(vector: Vector, { translationM: t, rotationRad: r, scale }: Helmert): Vector {
  const x = (vector.x - t.x) / scale;
  const y = (vector.y - t.y) / scale;
  const z = (vector.z - t.z) / scale;
  const dotProduct = r.x * x + r.y * y + r.z * z;
  const determinant = 1 + r.x * r.x + r.y * r.y + r.z * r.z;
  return {
    x: (x - r.y * z + r.z * y + r.x * dotProduct) / determinant,
    y: (y - r.z * x + r.x * z + r.y * dotProduct) / determinant,
    z: (z - r.x * y + r.y * x + r.z * dotProduct) / determinant,
  };
}

/** Transforms a point at `heightM` above the datum's ellipsoid to WGS 84. */
export function transformToWgs84(datumPosition: Position, heightM: number, datum: Datum): EllipsoidalPosition {
  const geocentric = toGeocentric(datumPosition, heightM, datum.ellipsoid);
  return fromGeocentric(applyHelmert(geocentric, getHelmert(datum)), ELLIPSOIDS.wgs84);
}

/** Returns the latitude and longitude on `datum` of a point on the WGS 84 ellipsoid. */
export function convertToDatum(position: Position, datum: Datum): Position {
  if (datum === WGS84_DATUM) return position;
  const geocentric = applyInverseHelmert(toGeocentric(position, 0, ELLIPSOIDS.wgs84), getHelmert(datum));
  const { latitude, longitude } = fromGeocentric(geocentric, datum.ellipsoid);
  return { latitude, longitude };
}

/**
 * The exact inverse of `convertToDatum`: it solves for the datum height that lies on the WGS 84 ellipsoid. A datum
 * height of 0 would move the point by millimetres, which changes the last digit of a truncated whole-metre grid.
 */
export function convertFromDatum(datumPosition: Position, datum: Datum): Position {
  if (datum === WGS84_DATUM) return datumPosition;
  let datumHeightM = 0;
  for (let iteration = 0; iteration < HEIGHT_ITERATION_COUNT; iteration++) {
    datumHeightM -= transformToWgs84(datumPosition, datumHeightM, datum).heightM;
  }
  const { latitude, longitude } = transformToWgs84(datumPosition, datumHeightM, datum);
  return { latitude, longitude };
}
