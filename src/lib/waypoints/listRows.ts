import { flattenFolderTree, getFolderPath } from './folders';
import type { Folder, Waypoint } from './types';

/** `waypointCount` includes the waypoints of descendant folders. */
export type FolderRow = { kind: 'folder'; key: string; folder: Folder; depth: number; waypointCount: number };

/** Separates the waypoints without a folder from the folders above them. */
export type UnfiledRow = { kind: 'unfiled'; key: string; waypointCount: number };

/** `isFirst` and `isLast` give the row's position among the waypoints of its folder. */
export type WaypointRow = {
  kind: 'waypoint';
  key: string;
  waypoint: Waypoint;
  depth: number;
  isFirst: boolean;
  isLast: boolean;
};

export type ListRow = FolderRow | UnfiledRow | WaypointRow;

export function buildWaypointRows(waypoints: readonly Waypoint[], depth = 0): WaypointRow[] {
  return waypoints.map((waypoint, index) => ({
    kind: 'waypoint',
    key: waypoint.id,
    waypoint,
    depth,
    isFirst: index === 0,
    isLast: index === waypoints.length - 1,
  }));
}

function groupByFolderId(waypoints: readonly Waypoint[], folders: readonly Folder[]): Map<string | null, Waypoint[]> {
  const unfiledWaypoints: Waypoint[] = [];
  const groups = new Map<string | null, Waypoint[]>(folders.map((folder) => [folder.id, []]));
  for (const waypoint of waypoints) (groups.get(waypoint.folderId) ?? unfiledWaypoints).push(waypoint);
  return groups.set(null, unfiledWaypoints);
}

/**
 * Flattens the folder tree for a virtualised list: each expanded folder is followed by its waypoints, in the order
 * given, and then by its child folders. Waypoints without a folder come last.
 */
export function buildTreeRows(waypoints: readonly Waypoint[], folders: readonly Folder[]): ListRow[] {
  const groups = groupByFolderId(waypoints, folders);
  const getWaypoints = (folderId: string | null): Waypoint[] => groups.get(folderId) ?? [];
  const nodes = flattenFolderTree(folders).map((node) => ({ ...node, path: getFolderPath(folders, node.folder.id) }));

  const countsByFolderId = new Map<string, number>();
  for (const { folder, path } of nodes) {
    for (const { id } of path)
      countsByFolderId.set(id, (countsByFolderId.get(id) ?? 0) + getWaypoints(folder.id).length);
  }

  const folderRows = nodes
    .filter(({ path }) => path.slice(0, -1).every((ancestor) => ancestor.isExpanded))
    .flatMap(({ folder, depth }): ListRow[] => [
      { kind: 'folder', key: folder.id, folder, depth, waypointCount: countsByFolderId.get(folder.id) ?? 0 },
      ...(folder.isExpanded ? buildWaypointRows(getWaypoints(folder.id), depth) : []),
    ]);

  const unfiledRows = buildWaypointRows(getWaypoints(null));
  if (folderRows.length === 0 || unfiledRows.length === 0) return [...folderRows, ...unfiledRows];
  return [...folderRows, { kind: 'unfiled', key: 'unfiled', waypointCount: unfiledRows.length }, ...unfiledRows];
}
