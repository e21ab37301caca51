import { DATUM_FAMILIES } from './datumFamilies';
import { ELLIPSOIDS } from './ellipsoids';
import { isPositionInArea } from './position';
import type { Datum, Position } from './types';

export const WGS84_DATUM: Datum = {
  id: 'WGS84',
  name: 'WGS 84',
  ellipsoid: ELLIPSOIDS.wgs84,
  convention: 'translation',
  parameters: [0, 0, 0],
  accuracyM: null,
  area: null,
  region: null,
  isBuiltIn: true,
  isDefault: true,
};

const REGIONAL_DATUMS = DATUM_FAMILIES.flatMap(({ name, ellipsoid, operations }) =>
  operations.map(([epsgCode, region, accuracyM, [west, south, east, north], parameters, convention], index): Datum => ({
    id: `EPSG:${epsgCode}`,
    name,
    ellipsoid,
    convention: convention ?? 'translation',
    parameters,
    accuracyM,
    area: { west, south, east, north },
    region,
    isBuiltIn: true,
    isDefault: index === 0,
  })),
);

export const BUILT_IN_DATUMS: readonly Datum[] = [WGS84_DATUM, ...REGIONAL_DATUMS];

export function findBuiltInDatum(id: string): Datum | undefined {
  return BUILT_IN_DATUMS.find((datum) => datum.id === id);
}

/** `id` is 'WGS84' or the EPSG code of a transformation, such as 'EPSG:1314'. */
export function getBuiltInDatum(id: string): Datum {
  const datum = findBuiltInDatum(id);
  if (!datum) throw new RangeError(`No built-in datum has id "${id}".`);
  return datum;
}

export function isOutsideDatumArea(position: Position, datum: Datum): boolean {
  return datum.area !== null && !isPositionInArea(position, datum.area);
}

/** Lists every regional transformation whose bounding box contains `position`. */
export function listDatumsAround(position: Position): Datum[] {
  return REGIONAL_DATUMS.filter((datum) => !isOutsideDatumArea(position, datum));
}

/**
 * Lists, for each datum other than WGS 84, its default transformation when `position` is in that one's area, and
 * otherwise every regional one that may apply. Bounding boxes overlap, so no single region is selected.
 */
export function listApplicableDatums(position: Position): Datum[] {
  const candidates = listDatumsAround(position);
  const namesWithDefault = new Set(candidates.filter((datum) => datum.isDefault).map((datum) => datum.name));
  return candidates.filter((datum) => datum.isDefault || !namesWithDefault.has(datum.name));
}
