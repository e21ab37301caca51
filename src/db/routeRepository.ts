import type { LegShape, Route, SpeedProfile } from '../lib/routes';
import type { SqlExecutor } from './database';
import { upsertRows } from './upsertRows';

type RouteRow = { id: string; name: string; speed_profile: SpeedProfile; created_at: number };
type StopRow = { route_id: string; waypoint_id: string; shape_json: string | null };

function convertToRow({ id, name, speedProfile, createdAt }: Route): RouteRow {
  return { id, name, speed_profile: speedProfile, created_at: createdAt };
}

function convertToRoute(row: RouteRow): Route {
  return { id: row.id, name: row.name, stops: [], speedProfile: row.speed_profile, createdAt: row.created_at };
}

/** The stops include those of waypoints that are deleted but not yet purged. */
export async function readRoutes(executor: SqlExecutor): Promise<Route[]> {
  const routes = (await executor.getRows<RouteRow>('SELECT * FROM routes ORDER BY rowid')).map(convertToRoute);
  const routesById = new Map(routes.map((route) => [route.id, route]));
  for (const row of await executor.getRows<StopRow>('SELECT * FROM route_stops ORDER BY route_id, stop_index')) {
    const shape = row.shape_json === null ? null : (JSON.parse(row.shape_json) as LegShape);
    routesById.get(row.route_id)?.stops.push({ waypointId: row.waypoint_id, shape });
  }
  return routes;
}

/** Inserts or replaces `routes` with their stops. Their waypoints must be stored already. */
export async function writeRoutes(transaction: SqlExecutor, routes: readonly Route[]): Promise<void> {
  await upsertRows(transaction, 'routes', routes.map(convertToRow));
  for (const { id, stops } of routes) {
    await transaction.run('DELETE FROM route_stops WHERE route_id = ?', [id]);
    await transaction.run(
      `INSERT INTO route_stops (route_id, stop_index, waypoint_id, shape_json)
       SELECT ?, key, value ->> 'waypointId', value ->> 'shape' FROM json_each(?)`,
      [id, JSON.stringify(stops)],
    );
  }
}

export async function writeSpeedProfile(executor: SqlExecutor, id: string, speedProfile: SpeedProfile): Promise<void> {
  await executor.run('UPDATE routes SET speed_profile = ? WHERE id = ?', [speedProfile, id]);
}

export async function deleteRouteRow(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM routes WHERE id = ?', [id]);
}
