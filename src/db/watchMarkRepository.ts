import type { Waypoint } from '../lib/waypoints';
import type { SqlExecutor } from './database';
import { writeWaypoints } from './waypointRepository';

/** Writes `waypoint` unless the mark was saved before. Returns the name that the mark was first saved under. */
export async function saveMarkOnce(transaction: SqlExecutor, markId: string, waypoint: Waypoint): Promise<string> {
  const [savedMark] = await transaction.getRows<{ waypoint_name: string }>(
    'SELECT waypoint_name FROM watch_marks WHERE id = ?',
    [markId],
  );
  if (savedMark) return savedMark.waypoint_name;

  await transaction.run('INSERT INTO watch_marks (id, waypoint_name) VALUES (?, ?)', [markId, waypoint.name]);
  await writeWaypoints(transaction, [waypoint]);
  return waypoint.name;
}
