// UTM and UPS coordinates written with a latitude band: "18S 323487 4306483", "Z 2000000 2000000".
import { WGS84_DATUM } from '../geodesy/builtInDatums';
import { convertFromDatum, convertToDatum } from '../geodesy/datumShift';
import {
  getBandLatitudes,
  getLatitudeBand,
  getZoneLongitudes,
  LATITUDE_BANDS,
  UPS_ZONE,
  UTM_ZONE_COUNT,
} from '../geodesy/gridZones';
import type { Datum, Hemisphere, Position, UtmPoint } from '../geodesy/types';
import { projectToUtm, unprojectFromUtm, UTM_SOUTH_FALSE_NORTHING_M } from '../geodesy/utm';
import { getPolarBand, isPolarBand } from './mgrsLettering';
import { getCellSizeM, truncateToCellM } from './squareDigits';
import type { DecodeRefusal, DecodeResult, PrecisionDigits, UtmFields } from './types';

export type UtmCell = UtmPoint & { band: string };

type Range = readonly [minimumM: number, maximumM: number];

const UTM_EASTINGS_M: Range = [100_000, 900_000];
const UTM_NORTHINGS_M: Record<Hemisphere, Range> = { N: [0, 9_400_000], S: [1_000_000, UTM_SOUTH_FALSE_NORTHING_M] };
/** Applies to both axes. */
const UPS_RANGES_M: Record<Hemisphere, Range> = { N: [1_300_000, 2_700_000], S: [800_000, 3_200_000] };

/** About 17 km: truncation to 10 km can move a point across the edge of its band. */
const BAND_MARGIN_DEG = 0.15;

/** Returns the south-west corner of the cell that contains `position`. */
export function encodeUtm(position: Position, precisionDigits: PrecisionDigits, datum: Datum = WGS84_DATUM): UtmCell {
  const datumPosition = convertToDatum(position, datum);
  const { zone, hemisphere, eastingM, northingM } = projectToUtm(datumPosition, datum.ellipsoid);
  const cell = {
    zone,
    hemisphere,
    band: getLatitudeBand(datumPosition.latitude),
    eastingM: truncateToCellM(eastingM, precisionDigits),
    northingM: truncateToCellM(northingM, precisionDigits),
  };
  if (zone === UPS_ZONE) cell.band = getPolarBand(cell);
  // A latitude just south of the equator can round to the equator's northing.
  if (cell.northingM === UTM_SOUTH_FALSE_NORTHING_M) cell.northingM -= getCellSizeM(precisionDigits);
  return cell;
}

/** Writes "18S", or the band alone for a polar cap (`zone` null or `UPS_ZONE`). */
export function formatGridZone(zone: number | null, band: string): string {
  return zone === null || zone === UPS_ZONE ? band : zone + band;
}

export function getBandHemisphere(band: string): Hemisphere {
  return band >= 'N' ? 'N' : 'S';
}

function checkZone(zone: number | null): DecodeRefusal | undefined {
  const isValid = zone === null || (Number.isInteger(zone) && zone >= 1 && zone <= UTM_ZONE_COUNT);
  return isValid ? undefined : { code: 'zoneOutOfRange', values: { zone } };
}

/** Refuses a zone and band that name no grid zone. `zone` is null for a polar band. */
export function checkGridZone(zone: number | null, band: string): DecodeRefusal | undefined {
  const zoneRefusal = checkZone(zone);
  if (zoneRefusal) return zoneRefusal;
  const isValidBand = zone === null ? isPolarBand(band) : band.length === 1 && LATITUDE_BANDS.includes(band);
  if (!isValidBand) return { code: 'invalidBand', values: { band } };
  if (zone !== null && getZoneLongitudes(zone, band) === null) {
    return { code: 'zoneDoesNotExist', values: { gridZone: formatGridZone(zone, band) } };
  }
  return undefined;
}

function isInRange(valueM: number, [minimumM, maximumM]: Range): boolean {
  return valueM >= minimumM && valueM <= maximumM;
}

function checkRanges({ zone, hemisphere, eastingM, northingM }: UtmPoint): DecodeRefusal | undefined {
  if (!isInRange(eastingM, zone === UPS_ZONE ? UPS_RANGES_M[hemisphere] : UTM_EASTINGS_M)) {
    return { code: 'eastingOutOfRange', values: { easting: eastingM } };
  }
  if (!isInRange(northingM, (zone === UPS_ZONE ? UPS_RANGES_M : UTM_NORTHINGS_M)[hemisphere])) {
    return { code: 'northingOutOfRange', values: { northing: northingM } };
  }
  return undefined;
}

function checkBand(point: UtmPoint, latitude: number, band: string): DecodeRefusal | undefined {
  if (point.zone === UPS_ZONE) {
    return getPolarBand(point) === band
      ? undefined
      : { code: 'eastingOutOfRange', values: { easting: point.eastingM } };
  }
  const { south, north } = getBandLatitudes(band);
  const isInBand = latitude >= south - BAND_MARGIN_DEG && latitude <= north + BAND_MARGIN_DEG;
  return isInBand ? undefined : { code: 'northingNotInBand', values: { northing: point.northingM, band } };
}

/** UTM coordinates name a point, so no half cell is added. */
export function decodeUtm(fields: UtmFields, datum: Datum = WGS84_DATUM): DecodeResult {
  const { zone, eastingM, northingM } = fields;
  const hemisphere = 'band' in fields ? getBandHemisphere(fields.band) : fields.hemisphere;
  const point = { zone: zone ?? UPS_ZONE, hemisphere, eastingM, northingM };
  const refusal = ('band' in fields ? checkGridZone(zone, fields.band) : checkZone(zone)) ?? checkRanges(point);
  if (refusal) return { refusal };

  const datumPosition = unprojectFromUtm(point, datum.ellipsoid);
  const bandRefusal = 'band' in fields ? checkBand(point, datumPosition.latitude, fields.band) : undefined;
  return bandRefusal ? { refusal: bandRefusal } : { position: convertFromDatum(datumPosition, datum) };
}
