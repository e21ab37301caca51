import { encodeBritishGrid } from '../coordinates/britishGrid';
import { getFormatDatum } from '../coordinates/formatOptions';
import { getLettering, getSquareLetters, type Lettering } from '../coordinates/mgrsLettering';
import type { FormatOptions } from '../coordinates/types';
import {
  BRITISH_NATIONAL_GRID,
  type Datum,
  getBandLatitudes,
  getZoneLongitudes,
  LATITUDE_BANDS,
  type LocalGrid,
  projectToUtm,
  UPS_ZONE,
  UTM_NORTH_LIMIT_DEG,
  UTM_SOUTH_LIMIT_DEG,
  UTM_ZONE_COUNT,
  type UtmZone,
} from '../geodesy';
import { projectTransverseMercator } from '../geodesy/transverseMercator';
import { MAX_LATITUDE_DEG, unwrapLongitude } from '../map/mercator';
import type { MapBounds } from '../map/types';
import type { GridDefinition, GridZone } from './types';

type ZoneArea = MapBounds & { name: string; utmZone: UtmZone };

const LOCAL_GRID_HALF_WIDTH_DEG = 60;

function listBandAreas(band: string): ZoneArea[] {
  const latitudes = getBandLatitudes(band);
  const hemisphere = latitudes.south >= 0 ? 'N' : 'S';
  return Array.from({ length: UTM_ZONE_COUNT }, (_, index) => index + 1).flatMap((zone) => {
    const longitudes = getZoneLongitudes(zone, band);
    return longitudes ? [{ name: `${zone}${band}`, utmZone: { zone, hemisphere }, ...latitudes, ...longitudes }] : [];
  });
}

function listPolarAreas([westName, eastName]: string, south: number, north: number): ZoneArea[] {
  const utmZone: UtmZone = { zone: UPS_ZONE, hemisphere: south > 0 ? 'N' : 'S' };
  return [
    { name: westName, utmZone, south, north, west: -180, east: 0 },
    { name: eastName, utmZone, south, north, west: 0, east: 180 },
  ];
}

const AREAS_BY_BAND = [
  listPolarAreas('AB', -MAX_LATITUDE_DEG, UTM_SOUTH_LIMIT_DEG),
  ...[...LATITUDE_BANDS].map(listBandAreas),
  listPolarAreas('YZ', UTM_NORTH_LIMIT_DEG, MAX_LATITUDE_DEG),
];

function listUtmZones(bounds: MapBounds, { ellipsoid }: Datum, lettering: Lettering): GridZone[] {
  const bands = AREAS_BY_BAND.filter(([{ south, north }]) => south < bounds.north && north > bounds.south);
  const zones: GridZone[] = [];
  // Each turn is one copy of the world; there are two when the bounds cross the antimeridian.
  for (let turnDeg = unwrapLongitude(0, bounds.west); turnDeg - 180 < bounds.east; turnDeg += 360) {
    for (const areas of bands) {
      for (const { name, utmZone, west, south, east, north } of areas) {
        if (east + turnDeg <= bounds.west || west + turnDeg >= bounds.east) continue;
        zones.push({
          name,
          bounds: { west: west + turnDeg, south, east: east + turnDeg, north },
          project: (datumPosition) => projectToUtm(datumPosition, ellipsoid, utmZone),
          getSquareLetters: (point) => getSquareLetters({ ...utmZone, ...point }, lettering),
        });
      }
    }
  }
  return zones;
}

function defineLocalGrid(grid: LocalGrid, hasSquareLetters: boolean): GridDefinition {
  return {
    datum: grid.datum,
    hasSquareLetters,
    listZones: (bounds) => {
      const meridianDeg = unwrapLongitude(grid.centralMeridianDeg, bounds.west);
      const zone: GridZone = {
        name: '',
        bounds: {
          west: meridianDeg - LOCAL_GRID_HALF_WIDTH_DEG,
          south: -UTM_NORTH_LIMIT_DEG,
          east: meridianDeg + LOCAL_GRID_HALF_WIDTH_DEG,
          north: UTM_NORTH_LIMIT_DEG,
        },
        project: (datumPosition) => projectTransverseMercator(datumPosition, grid, grid.datum.ellipsoid),
        getSquareLetters: (_point, position) => encodeBritishGrid(position, 1)?.square ?? null,
      };
      return [zone];
    },
  };
}

/** A format that is not a grid, such as degrees, gets the MGRS grid on its datum. */
export function defineGrid(options: FormatOptions): GridDefinition {
  if (options.format === 'bng') return defineLocalGrid(BRITISH_NATIONAL_GRID, true);
  if (options.format === 'local' && options.localGrid) return defineLocalGrid(options.localGrid, false);
  const datum = getFormatDatum(options);
  const lettering = getLettering(options.format === 'usng' ? 'usng' : 'mgrs', datum);
  return {
    datum,
    hasSquareLetters: options.format !== 'utm',
    listZones: (bounds) => listUtmZones(bounds, datum, lettering),
  };
}
