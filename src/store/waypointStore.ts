import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlExecutor } from '../db/database';
import {
  markWaypointsDeleted,
  purgeDeletedWaypoints,
  readDeletedWaypoints,
  readPurgeablePhotoPaths,
  readWaypoints,
  readWaypointsByIds,
  writeWaypoints,
} from '../db/waypointRepository';
import {
  applyWaypointChanges,
  buildWaypoint,
  type Waypoint,
  type WaypointChanges,
  type WaypointDraft,
} from '../lib/waypoints';
import type { StoreDependencies } from './dependencies';
import type { PhotoChanges, PhotoStore } from './photoStore';

type WaypointCollection = {
  /** Excludes deleted waypoints. */
  waypoints: Waypoint[];
  waypointsById: ReadonlyMap<string, Waypoint>;
};

type GetChanges = (waypoint: Waypoint) => WaypointChanges;

export type WaypointState = WaypointCollection & {
  /** Purges the deletions of the previous launch, then reads waypoints and photos. */
  load: () => Promise<void>;
  /** Reads the waypoints again after another store's transaction wrote them. */
  reload: () => Promise<void>;
  createWaypoint: (draft: WaypointDraft, photoChanges?: PhotoChanges) => Promise<Waypoint>;
  createWaypoints: (drafts: readonly WaypointDraft[]) => Promise<Waypoint[]>;
  /** Rejects when the waypoint no longer exists. */
  updateWaypoint: (id: string, changes: WaypointChanges, photoChanges?: PhotoChanges) => Promise<Waypoint>;
  updateWaypoints: (ids: readonly string[], getChanges: GetChanges) => Promise<void>;
  deleteWaypoints: (ids: readonly string[]) => Promise<void>;
  /** Undoes `deleteWaypoints`. */
  restoreWaypoints: (ids: readonly string[]) => Promise<void>;
};

export type WaypointStore = StoreApi<WaypointState>;

type Dependencies = Pick<StoreDependencies, 'database' | 'clock' | 'ids' | 'files'> & { photos: PhotoStore };

function buildCollection(waypoints: readonly Waypoint[]): WaypointCollection {
  const waypointsById = new Map(waypoints.map((waypoint) => [waypoint.id, waypoint]));
  return { waypoints: [...waypointsById.values()], waypointsById };
}

export function createWaypointStore({ database, clock, ids, files, photos }: Dependencies): WaypointStore {
  /** Changes the stored rows and not their copies in memory, so that overlapping updates all apply. */
  async function writeChanges(
    transaction: SqlExecutor,
    storedWaypoints: readonly Waypoint[],
    getChanges: GetChanges,
  ): Promise<Waypoint[]> {
    const waypoints = storedWaypoints.map((waypoint) =>
      applyWaypointChanges(waypoint, getChanges(waypoint), clock.getNowMs()),
    );
    await writeWaypoints(transaction, waypoints);
    return waypoints;
  }

  async function purgeDeletions(): Promise<void> {
    for (const filePath of await readPurgeablePhotoPaths(database)) await files.deleteFile(files.getDataUri(filePath));
    await purgeDeletedWaypoints(database);
  }

  return createStore<WaypointState>((set, get) => {
    function mergeWaypoints(changedWaypoints: readonly Waypoint[]): void {
      set(buildCollection([...get().waypoints, ...changedWaypoints]));
    }

    return {
      ...buildCollection([]),

      async load() {
        // A failed purge, as on a full disk, is repeated at the next launch and must not block this one.
        await Promise.allSettled([purgeDeletions()]);
        await Promise.all([get().reload(), photos.getState().reload()]);
      },

      async reload() {
        set(buildCollection(await readWaypoints(database)));
      },

      async createWaypoint(draft, photoChanges = {}) {
        const waypoint = buildWaypoint(draft, ids.createId(), clock.getNowMs());
        await photos
          .getState()
          .savePhotos(waypoint.id, photoChanges, (transaction) => writeWaypoints(transaction, [waypoint]));
        mergeWaypoints([waypoint]);
        return waypoint;
      },

      async createWaypoints(drafts) {
        const nowMs = clock.getNowMs();
        const waypoints = drafts.map((draft) => buildWaypoint(draft, ids.createId(), nowMs));
        await database.runTransaction((transaction) => writeWaypoints(transaction, waypoints));
        mergeWaypoints(waypoints);
        return waypoints;
      },

      async updateWaypoint(id, changes, photoChanges = {}) {
        let updatedWaypoints: Waypoint[] = [];
        await photos.getState().savePhotos(id, photoChanges, async (transaction) => {
          updatedWaypoints = await writeChanges(
            transaction,
            await readWaypointsByIds(transaction, [id]),
            () => changes,
          );
          if (updatedWaypoints.length === 0) throw new Error(`No waypoint has id ${id}.`);
        });
        mergeWaypoints(updatedWaypoints);
        return updatedWaypoints[0];
      },

      async updateWaypoints(waypointIds, getChanges) {
        const updatedWaypoints = await database.runTransaction(async (transaction) =>
          writeChanges(transaction, await readWaypointsByIds(transaction, waypointIds), getChanges),
        );
        mergeWaypoints(updatedWaypoints);
      },

      async deleteWaypoints(waypointIds) {
        await markWaypointsDeleted(database, waypointIds, clock.getNowMs());
        const deletedIds = new Set(waypointIds);
        set(buildCollection(get().waypoints.filter((waypoint) => !deletedIds.has(waypoint.id))));
      },

      async restoreWaypoints(waypointIds) {
        const restoredIds = new Set(waypointIds);
        const restoredWaypoints = await database.runTransaction(async (transaction) => {
          const deletedWaypoints = await readDeletedWaypoints(transaction);
          return writeChanges(
            transaction,
            deletedWaypoints.filter((waypoint) => restoredIds.has(waypoint.id)),
            () => ({}),
          );
        });
        mergeWaypoints(restoredWaypoints);
      },
    };
  });
}
