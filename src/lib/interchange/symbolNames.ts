import { GENERIC_SYMBOL_CODE, SYMBOLS, type MarkerType } from '../symbols/catalog';

/** The names that other apps give to Romer's markers. The first is Garmin's, which GPX exports use. */
const FOREIGN_NAMES: Partial<Record<MarkerType, string[]>> = {
  firstAid: ['Medical Facility'],
  helicopter: ['Heliport', 'Helipad'],
  hazard: ['Danger Area', 'Skull and Crossbones', 'Danger'],
  footprints: ['Animal Tracks'],
  flag: ['Flag, Blue', 'Flag, Green', 'Flag, Red'],
  summit: ['Summit', 'Peak'],
  camp: ['Campground', 'Campsite'],
  shelter: ['Lodge', 'Lodging', 'Cabin'],
  water: ['Drinking Water', 'Water Source'],
  food: ['Restaurant', 'Picnic Area'],
  junction: ['Crossing'],
  bridge: ['Bridge'],
  viewpoint: ['Scenic Area'],
  tree: ['Forest'],
  cache: ['Geocache'],
  vehicle: ['Car', 'Truck'],
  parking: ['Parking Area'],
  boat: ['Boat Ramp', 'Anchor'],
};

function toLookupKey(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

function listForeignNames(symbolCode: string): string[] {
  return FOREIGN_NAMES[symbolCode as MarkerType] ?? [];
}

const CODES_BY_KEY = new Map(
  SYMBOLS.flatMap(({ code }) => [code, ...listForeignNames(code)].map((name) => [toLookupKey(name), code] as const)),
);

/** Takes a Romer code or another app's name, and returns the generic code for an unknown one. */
export function findSymbolCode(name: string): string {
  return CODES_BY_KEY.get(toLookupKey(name)) ?? GENERIC_SYMBOL_CODE;
}

export function getGarminSymbolName(symbolCode: string): string {
  return listForeignNames(symbolCode)[0] ?? 'Waypoint';
}
