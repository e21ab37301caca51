import { createI18n } from '../../src/i18n/createI18n';
import { createRouteCardContent } from '../../src/i18n/routeCardContent';
import { computeDestination, type Position } from '../../src/lib/geodesy';
import { listLegs, measureFlatRoute, measureTerrain, type ResolvedStop } from '../../src/lib/routes';
import { DEFAULT_SETTINGS } from '../../src/lib/settings';
import { createTestWaypoint } from './waypoints';

/** The id of each waypoint is its name. */
export function createTestStops(positionsByName: Record<string, Position>): ResolvedStop[] {
  return Object.entries(positionsByName).map(([name, position]) => ({
    waypoint: createTestWaypoint(name, { position }),
    shape: null,
  }));
}

/** A route that wanders eastwards in legs of `legLengthM`. */
export function createWanderingStops(legCount: number, legLengthM: number, getName = (index: number) => `CP ${index}`) {
  const positions = [{ latitude: 51.88, longitude: -3.44 }];
  for (let index = 0; index < legCount; index++) {
    positions.push(computeDestination(positions[index], 90 + 110 * Math.sin(index / 2.5), legLengthM));
  }
  return createTestStops(Object.fromEntries(positions.map((position, index) => [getName(index), position])));
}

export function getHillElevationM({ latitude, longitude }: Position): number {
  return 600 + 180 * Math.sin(latitude * 190) * Math.cos(longitude * 110) + 25 * Math.sin(longitude * 900);
}

export function measureStops(stops: ResolvedStop[], getElevationM: (position: Position) => number | null = () => null) {
  return measureTerrain(measureFlatRoute(listLegs(stops)), async (positions) => positions.map(getElevationM));
}

type CardOptions = Parameters<typeof createRouteCardContent>[0];

export function createTestCard(options: Pick<CardOptions, 'measurement'> & Partial<CardOptions>) {
  return createRouteCardContent({
    route: { name: 'Ridge sweep', speedProfile: 'foot' },
    i18n: createI18n(),
    settings: DEFAULT_SETTINGS,
    formatOptions: { format: 'mgrs', precisionDigits: 5 },
    nowMs: Date.UTC(2027, 5, 14, 12),
    ...options,
  });
}
