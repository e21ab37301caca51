import { getStoredPrecision } from '../conversion';
import { getNextWaypointName, type Waypoint, type WaypointDraft } from '../waypoints';
import type { ValidScanRow } from './scanRow';

/** Returns each row's label, or for a row without one the next unused name such as "WP 004". */
export function proposeWaypointNames(
  rows: ValidScanRow[],
  waypoints: readonly Pick<Waypoint, 'name'>[],
  defaultPrefix: string,
): string[] {
  const namesInUse = [...waypoints, ...rows.map(({ label = '' }) => ({ name: label }))];
  return rows.map(({ label }) => {
    const name = label ?? getNextWaypointName(namesInUse, defaultPrefix);
    namesInUse.push({ name });
    return name;
  });
}

export function createWaypointDrafts(rows: ValidScanRow[], names: string[], folderId: string | null): WaypointDraft[] {
  return rows.map(({ reading, sources }, index) => ({
    name: names[index],
    position: reading.position,
    precisionDigits: getStoredPrecision(reading),
    folderId,
    source: sources.length > 0 ? 'scan' : 'manual',
  }));
}
