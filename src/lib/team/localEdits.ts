import type { Waypoint } from '../waypoints';
import type { Replica, TeamEntry } from './types';
import { createNextVersion, getSharedContent, isSameContent } from './versions';

export type MergeContext = { nowMs: number; createId: () => string };

export function indexWaypoints(waypoints: readonly Waypoint[]): Map<string | null, Waypoint> {
  return new Map(waypoints.map((waypoint) => [waypoint.id, waypoint]));
}

/**
 * Returns an entry for each waypoint that was shared, edited, deleted, restored or withdrawn since its entry was
 * written. Contents are compared, so a move to another folder or layer cannot overwrite a teammate's edit.
 */
export function findLocalEdits(replica: Replica, { nowMs, createId }: MergeContext): TeamEntry[] {
  const editorId = replica.team.memberId;
  const waypointsById = indexWaypoints(replica.waypoints);
  const deletedWaypointsById = indexWaypoints(replica.deletedWaypoints);
  // A waypoint keeps a future `updatedAt` after the clock of this device is corrected.
  const getEditTime = (waypoint?: Waypoint): number => Math.floor(Math.min(waypoint?.updatedAt ?? nowMs, nowMs));

  const editedEntries = replica.entries.flatMap(({ record, waypointId }): TeamEntry[] => {
    const waypoint = waypointsById.get(waypointId);
    const content = waypoint ? getSharedContent(waypoint) : null;
    if (isSameContent(content, record.content)) return [];
    const updatedAt = getEditTime(waypoint ?? deletedWaypointsById.get(waypointId));
    const nextRecord = createNextVersion(record, { editorId, updatedAt, content });
    return [{ record: nextRecord, waypointId, hasDeletionNotice: false }];
  });

  const linkedIds = new Set(replica.entries.map(({ waypointId }) => waypointId));
  const newEntries = replica.waypoints
    .filter((waypoint) => !linkedIds.has(waypoint.id))
    .map((waypoint): TeamEntry => ({
      record: {
        id: createId(),
        ownerId: editorId,
        editorId,
        epoch: 0,
        updatedAt: getEditTime(waypoint),
        content: getSharedContent(waypoint),
      },
      waypointId: waypoint.id,
      hasDeletionNotice: false,
    }));

  return [...editedEntries, ...newEntries];
}
