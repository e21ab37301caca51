// UTM zones and latitude bands (NGA.STND.0037). Each includes its western and its southern edge.
import { clamp } from '../math/clamp';
import { normalizeLongitudeDeg } from './angles';
import type { Position, UtmZone } from './types';

export const LATITUDE_BANDS = 'CDEFGHJKLMNPQRSTUVWX';
export const UTM_SOUTH_LIMIT_DEG = -80;
export const UTM_NORTH_LIMIT_DEG = 84;
export const UTM_ZONE_COUNT = 60;
/** The `zone` of both polar caps. */
export const UPS_ZONE = 0;

const BAND_HEIGHT_DEG = 8;
const ZONE_WIDTH_DEG = 6;

export type LongitudeRange = { west: number; east: number };
export type LatitudeRange = { south: number; north: number };

/** The zones of Norway (band V) and Svalbard (band X); null marks a zone that does not exist. */
const IRREGULAR_ZONES = new Map<string, Record<number, LongitudeRange | null>>([
  ['V', { 31: { west: 0, east: 3 }, 32: { west: 3, east: 12 } }],
  [
    'X',
    {
      31: { west: 0, east: 9 },
      32: null,
      33: { west: 9, east: 21 },
      34: null,
      35: { west: 21, east: 33 },
      36: null,
      37: { west: 33, east: 42 },
    },
  ],
]);

/** Latitudes beyond the UTM limits give the nearest band, C or X. */
export function getLatitudeBand(latitude: number): string {
  const index = Math.floor(latitude / BAND_HEIGHT_DEG) - UTM_SOUTH_LIMIT_DEG / BAND_HEIGHT_DEG;
  return LATITUDE_BANDS[clamp(index, 0, LATITUDE_BANDS.length - 1)];
}

/** `band` is a letter of `LATITUDE_BANDS`. */
export function getBandLatitudes(band: string): LatitudeRange {
  const south = UTM_SOUTH_LIMIT_DEG + BAND_HEIGHT_DEG * LATITUDE_BANDS.indexOf(band);
  return { south, north: band === 'X' ? UTM_NORTH_LIMIT_DEG : south + BAND_HEIGHT_DEG };
}

export function getCentralMeridianDeg(zone: number): number {
  return ZONE_WIDTH_DEG * zone - 183;
}

/** Returns null for 32X, 34X and 36X. */
export function getZoneLongitudes(zone: number, band: string): LongitudeRange | null {
  const irregularRange = IRREGULAR_ZONES.get(band)?.[zone];
  if (irregularRange !== undefined) return irregularRange;
  const west = getCentralMeridianDeg(zone) - ZONE_WIDTH_DEG / 2;
  return { west, east: west + ZONE_WIDTH_DEG };
}

export function getUtmZone({ latitude, longitude }: Position): UtmZone {
  const hemisphere = latitude >= 0 ? 'N' : 'S';
  if (latitude >= UTM_NORTH_LIMIT_DEG || latitude < UTM_SOUTH_LIMIT_DEG) return { zone: UPS_ZONE, hemisphere };

  const reducedLongitude = normalizeLongitudeDeg(longitude);
  const regularZone = Math.floor(reducedLongitude / ZONE_WIDTH_DEG) + 31;
  const irregularZones = IRREGULAR_ZONES.get(getLatitudeBand(latitude));
  if (irregularZones?.[regularZone] === undefined) return { zone: regularZone, hemisphere };

  const [zone] = Object.entries(irregularZones).find(([, range]) => range !== null && reducedLongitude < range.east)!;
  return { zone: Number(zone), hemisphere };
}
