import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteFolder, readFolders, writeFolders } from '../db/folderRepository';
import { markWaypointsDeleted, readWaypointsInFolders, writeWaypoints } from '../db/waypointRepository';
import { applyWaypointChanges, folderSchema, listFolderSubtree, type Folder } from '../lib/waypoints';
import type { StoreDependencies } from './dependencies';
import type { WaypointStore } from './waypointStore';

/** What happens to the waypoints of a deleted folder and of its descendants. */
export type FolderContentAction = { kind: 'delete' } | { kind: 'move'; folderId: string | null };

export type FolderState = {
  folders: Folder[];
  load: () => Promise<void>;
  createFolder: (name: string, parentId?: string | null) => Promise<Folder>;
  /** Rejects a `parentId` inside the folder itself. */
  updateFolder: (id: string, changes: Partial<Omit<Folder, 'id'>>) => Promise<void>;
  /** Deletes the folder and its descendants. */
  deleteFolder: (id: string, contentAction: FolderContentAction) => Promise<void>;
};

export type FolderStore = StoreApi<FolderState>;

type Dependencies = Pick<StoreDependencies, 'database' | 'clock' | 'ids'> & { waypoints: WaypointStore };

function assertOutsideSubtree(subtree: readonly Folder[], destinationId: string | null): void {
  if (subtree.some((folder) => folder.id === destinationId)) {
    throw new RangeError(`Destination folder ${destinationId} is inside folder ${subtree[0].id}.`);
  }
}

export function createFolderStore({ database, clock, ids, waypoints }: Dependencies): FolderStore {
  return createStore<FolderState>((set, get) => ({
    folders: [],

    async load() {
      set({ folders: await readFolders(database) });
    },

    async createFolder(name, parentId = null) {
      const folder = folderSchema.parse({ id: ids.createId(), name, parentId, isExpanded: true });
      await database.runTransaction((transaction) => writeFolders(transaction, [folder]));
      await get().load();
      return folder;
    },

    async updateFolder(id, changes) {
      await database.runTransaction(async (transaction) => {
        const subtree = listFolderSubtree(await readFolders(transaction), id);
        const folder = folderSchema.parse({ ...subtree[0], ...changes });
        assertOutsideSubtree(subtree, folder.parentId);
        await writeFolders(transaction, [folder]);
      });
      await get().load();
    },

    async deleteFolder(id, contentAction) {
      await database.runTransaction(async (transaction) => {
        const subtree = listFolderSubtree(await readFolders(transaction), id);
        const subtreeIds = subtree.map((folder) => folder.id);
        const content = await readWaypointsInFolders(transaction, subtreeIds);
        const nowMs = clock.getNowMs();

        if (contentAction.kind === 'move') {
          const { folderId } = contentAction;
          assertOutsideSubtree(subtree, folderId);
          const movedWaypoints = content.map((waypoint) => applyWaypointChanges(waypoint, { folderId }, nowMs));
          await writeWaypoints(transaction, movedWaypoints);
        } else {
          const contentIds = content.map((waypoint) => waypoint.id);
          await markWaypointsDeleted(transaction, contentIds, nowMs);
        }
        await deleteFolder(transaction, id);
      });
      await waypoints.getState().reload();
      await get().load();
    },
  }));
}
