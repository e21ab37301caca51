// Projected systems from the EPSG Geodetic Parameter Dataset. "GK" is Gauss-Krüger and "CM" is central meridian.
import { computeAngleDifferenceDeg, normalizeLongitudeDeg } from './angles';
import { getBuiltInDatum, isOutsideDatumArea } from './builtInDatums';
import type { Datum, LocalGrid, Position } from './types';

const ZONE_WIDTH_DEG = 3;
const FALSE_EASTING_M = 500_000;
const ZONE_PREFIX_M = 1_000_000;

const ED50_TURKEY = getBuiltInDatum('EPSG:1784');
const PULKOVO_1942 = getBuiltInDatum('EPSG:15865');

export const BRITISH_NATIONAL_GRID: LocalGrid = {
  id: 'OSGB36 / British National Grid',
  name: 'OSGB36 / British National Grid',
  datum: getBuiltInDatum('EPSG:1314'),
  originLatitudeDeg: 49,
  centralMeridianDeg: -2,
  scale: 0.9996012717,
  falseEastingM: 400_000,
  falseNorthingM: -100_000,
};

function listZones(firstZone: number, lastZone: number): number[] {
  return Array.from({ length: lastZone - firstZone + 1 }, (_, index) => firstZone + index);
}

function createZoneGrid(datum: Datum, zone: number, label: string, falseEastingM: number): LocalGrid {
  const name = `${datum.name} / ${label}`;
  const centralMeridianDeg = normalizeLongitudeDeg(zone * ZONE_WIDTH_DEG);
  return {
    id: name,
    name,
    datum,
    originLatitudeDeg: 0,
    centralMeridianDeg,
    scale: 1,
    falseEastingM,
    falseNorthingM: 0,
  };
}

function createPrefixedGrid(datum: Datum, zone: number): LocalGrid {
  return createZoneGrid(datum, zone, `3° GK ${zone}`, zone * ZONE_PREFIX_M + FALSE_EASTING_M);
}

function formatMeridian(longitudeDeg: number): string {
  return longitudeDeg <= 180 ? `${longitudeDeg}E` : `${360 - longitudeDeg}W`;
}

const TURKISH_ZONES = listZones(9, 15);
const SOVIET_ZONES = listZones(7, 64);

export const LOCAL_GRID_PRESETS: readonly LocalGrid[] = [
  BRITISH_NATIONAL_GRID,
  ...TURKISH_ZONES.map((zone) => createZoneGrid(ED50_TURKEY, zone, `TM${zone * ZONE_WIDTH_DEG}`, FALSE_EASTING_M)),
  ...TURKISH_ZONES.map((zone) => createPrefixedGrid(ED50_TURKEY, zone)),
  ...SOVIET_ZONES.map((zone) => createPrefixedGrid(PULKOVO_1942, zone)),
  ...SOVIET_ZONES.map((zone) =>
    createZoneGrid(PULKOVO_1942, zone, `3° GK CM ${formatMeridian(zone * ZONE_WIDTH_DEG)}`, FALSE_EASTING_M),
  ),
];

/** Lists the presets whose datum area and 3° zone contain `position`. The British grid has a single zone. */
export function listPresetsAround(position: Position): LocalGrid[] {
  return LOCAL_GRID_PRESETS.filter((grid) => {
    const offsetDeg = Math.abs(computeAngleDifferenceDeg(grid.centralMeridianDeg, position.longitude));
    const isInZone = grid === BRITISH_NATIONAL_GRID || offsetDeg <= ZONE_WIDTH_DEG / 2;
    return isInZone && !isOutsideDatumArea(position, grid.datum);
  });
}
