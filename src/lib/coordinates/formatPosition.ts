import type { Position } from '../geodesy/types';
import { encodeBritishGrid } from './britishGrid';
import { encodeGeoref } from './georef';
import { encodeLatitudeLongitude } from './latitudeLongitude';
import { encodeLocalGrid } from './localGridReference';
import { encodeMaidenhead } from './maidenhead';
import { encodeMgrs } from './mgrs';
import type { FormatOptions, PositionParts, PrecisionDigits } from './types';
import { encodeUtm, formatGridZone } from './utm';

/** The cells are about 2 km, 2 km, 185 m, 19 m and 2 m high. */
const GEOREF_DIGIT_COUNTS: Record<PrecisionDigits, number> = { 1: 2, 2: 2, 3: 3, 4: 4, 5: 5 };
/** The cells are about 4.6 km, 460 m and then 19 m high. */
const MAIDENHEAD_PAIR_COUNTS: Record<PrecisionDigits, number> = { 1: 3, 2: 4, 3: 5, 4: 5, 5: 5 };

/** Returns null where the format does not cover `position`. */
function encodeParts(position: Position, options: FormatOptions): PositionParts | null {
  const { format, precisionDigits, datum, localGrid } = options;
  switch (format) {
    case 'mgrs':
    case 'usng': {
      const { zone, band, square, easting, northing } = encodeMgrs(position, format, precisionDigits, datum);
      return { prefix: `${formatGridZone(zone, band)} ${square}`, easting, northing };
    }
    case 'utm': {
      const { zone, band, eastingM, northingM } = encodeUtm(position, precisionDigits, datum);
      const northing = String(northingM).padStart(7, '0');
      return { prefix: formatGridZone(zone, band), easting: String(eastingM), northing };
    }
    case 'dd':
    case 'ddm':
    case 'dms': {
      const { latitude, longitude } = encodeLatitudeLongitude(position, format, precisionDigits, datum);
      return { prefix: '', easting: latitude, northing: longitude };
    }
    case 'georef': {
      const { letters, easting, northing } = encodeGeoref(position, GEOREF_DIGIT_COUNTS[precisionDigits]);
      return { prefix: letters, easting, northing };
    }
    case 'maidenhead':
      return { prefix: '', easting: encodeMaidenhead(position, MAIDENHEAD_PAIR_COUNTS[precisionDigits]), northing: '' };
    case 'bng': {
      const fields = encodeBritishGrid(position, precisionDigits);
      return fields && { prefix: fields.square, easting: fields.easting, northing: fields.northing };
    }
    case 'local': {
      const point = localGrid ? encodeLocalGrid(position, precisionDigits, localGrid) : null;
      return point && { prefix: '', easting: `E ${point.eastingM}`, northing: `N ${point.northingM}` };
    }
  }
}

/** False for `bng` and `local` outside their grid, and for `local` without `localGrid`. Other formats are global. */
export function canFormatPosition(position: Position, options: FormatOptions): boolean {
  return (options.format !== 'bng' && options.format !== 'local') || encodeParts(position, options) !== null;
}

/** Throws a RangeError for an invalid position and where `canFormatPosition` is false. */
export function formatPositionParts(position: Position, options: FormatOptions): PositionParts {
  const { latitude, longitude } = position;
  const parts = Math.abs(latitude) <= 90 && Number.isFinite(longitude) ? encodeParts(position, options) : null;
  if (!parts) {
    throw new RangeError(`Format "${options.format}" does not cover latitude ${latitude}, longitude ${longitude}.`);
  }
  return parts;
}

export function joinPositionParts({ prefix, easting, northing }: PositionParts): string {
  const axes = northing === '' ? easting : `${easting} ${northing}`;
  return prefix === '' ? axes : `${prefix} ${axes}`;
}

/** Writes a WGS 84 position, for example "18S UJ 23487 06483". Throws as `formatPositionParts` does. */
export function formatPosition(position: Position, options: FormatOptions): string {
  return joinPositionParts(formatPositionParts(position, options));
}
