import { sortByName } from './sorting';
import type { Folder, Waypoint } from './types';

export type FolderNode = { folder: Folder; depth: number };

/** Lists the descendants of `parentId` depth first, with siblings in name order. */
export function flattenFolderTree(folders: readonly Folder[], parentId: string | null = null): FolderNode[] {
  const childrenByParentId = new Map<string | null, Folder[]>();
  for (const folder of sortByName(folders)) {
    childrenByParentId.set(folder.parentId, [...(childrenByParentId.get(folder.parentId) ?? []), folder]);
  }

  function listDescendants(id: string | null, depth: number): FolderNode[] {
    const children = childrenByParentId.get(id) ?? [];
    return children.flatMap((folder) => [{ folder, depth }, ...listDescendants(folder.id, depth + 1)]);
  }
  return listDescendants(parentId, 0);
}

/** Lists the folder `folderId` and its descendants, parents first; none when it does not exist. */
export function listFolderSubtree(folders: readonly Folder[], folderId: string): Folder[] {
  const root = folders.find((folder) => folder.id === folderId);
  return root ? [root, ...flattenFolderTree(folders, folderId).map((node) => node.folder)] : [];
}

/** Lists the folders from the top level down to `folderId`. */
export function getFolderPath(folders: readonly Folder[], folderId: string | null): Folder[] {
  const folder = folders.find((candidate) => candidate.id === folderId);
  return folder ? [...getFolderPath(folders, folder.parentId), folder] : [];
}

/** Selects the waypoints of the folder `folderId` and of its descendants. */
export function selectFolderWaypoints(
  waypoints: readonly Waypoint[],
  folders: readonly Folder[],
  folderId: string,
): Waypoint[] {
  const subtreeIds = new Set<string | null>(listFolderSubtree(folders, folderId).map((folder) => folder.id));
  return waypoints.filter((waypoint) => subtreeIds.has(waypoint.folderId));
}
