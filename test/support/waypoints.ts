import { buildWaypoint, type Folder, type Waypoint } from '../../src/lib/waypoints';

/** The id defaults to the name. */
export function createTestWaypoint(name: string, fields: Partial<Waypoint> = {}): Waypoint {
  return { ...buildWaypoint({ name, position: { latitude: 51.88, longitude: -3.44 } }, name, 0), ...fields };
}

/** The id is the name. */
export function createTestFolder(name: string, fields: Partial<Folder> = {}): Folder {
  return { id: name, name, parentId: null, isExpanded: true, ...fields };
}

export function getNames(records: readonly { name: string }[]): string[] {
  return records.map((record) => record.name);
}
