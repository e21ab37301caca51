import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteRouteRow, readRoutes, writeRoutes, writeSpeedProfile } from '../db/routeRepository';
import { writeWaypoints } from '../db/waypointRepository';
import { routeSchema, type Route, type SpeedProfile } from '../lib/routes';
import type { Waypoint } from '../lib/waypoints';
import type { StoreDependencies } from './dependencies';
import type { WaypointStore } from './waypointStore';

/** Without `id`, the route is new. */
export type RouteDraft = Pick<Route, 'name' | 'stops'> & Partial<Route>;

export type RouteState = {
  routes: Route[];
  load: () => Promise<void>;
  /** Creates or replaces a route, in one transaction with the `newWaypoints` that it uses. */
  saveRoute: (draft: RouteDraft, newWaypoints?: readonly Waypoint[]) => Promise<Route>;
  setSpeedProfile: (id: string, speedProfile: SpeedProfile) => Promise<void>;
  /** Keeps the waypoints. Saving the route again undoes it. */
  deleteRoute: (id: string) => Promise<void>;
};

export type RouteStore = StoreApi<RouteState>;

type Dependencies = Pick<StoreDependencies, 'database' | 'clock' | 'ids'> & { waypoints: WaypointStore };

export function createRouteStore({ database, clock, ids, waypoints }: Dependencies): RouteStore {
  return createStore<RouteState>((set, get) => ({
    routes: [],

    async load() {
      set({ routes: await readRoutes(database) });
    },

    async saveRoute(draft, newWaypoints = []) {
      const route = routeSchema.parse({
        ...draft,
        id: draft.id ?? ids.createId(),
        speedProfile: draft.speedProfile ?? 'foot',
        createdAt: draft.createdAt ?? clock.getNowMs(),
      });
      await database.runTransaction(async (transaction) => {
        await writeWaypoints(transaction, newWaypoints);
        await writeRoutes(transaction, [route]);
      });
      if (newWaypoints.length > 0) await waypoints.getState().reload();
      set({ routes: [...get().routes.filter(({ id }) => id !== route.id), route] });
      return route;
    },

    async setSpeedProfile(id, speedProfile) {
      await writeSpeedProfile(database, id, speedProfile);
      set({ routes: get().routes.map((route) => (route.id === id ? { ...route, speedProfile } : route)) });
    },

    async deleteRoute(id) {
      await deleteRouteRow(database, id);
      set({ routes: get().routes.filter((route) => route.id !== id) });
    },
  }));
}
