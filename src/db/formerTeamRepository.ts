import type { FormerMembership, KeptWaypoint } from '../lib/team';
import type { SqlExecutor } from './database';
import { upsertRows } from './upsertRows';
import { readWaypointsByIds } from './waypointRepository';

type FormerTeamRow = {
  id: string;
  member_id: string;
  member_sequence: number;
  folder_id: string | null;
  links_json: string;
};

export function writeFormerMembership(transaction: SqlExecutor, membership: FormerMembership): Promise<void> {
  const row: FormerTeamRow = {
    id: membership.teamId,
    member_id: membership.memberId,
    member_sequence: membership.sequence,
    folder_id: membership.folderId,
    links_json: JSON.stringify(membership.links),
  };
  return upsertRows(transaction, 'former_teams', [row]);
}

export async function readFormerMembership(executor: SqlExecutor, teamId: string): Promise<FormerMembership | null> {
  const [row] = await executor.getRows<FormerTeamRow>('SELECT * FROM former_teams WHERE id = ?', [teamId]);
  if (!row) return null;
  const links = JSON.parse(row.links_json) as FormerMembership['links'];
  return { teamId, memberId: row.member_id, sequence: row.member_sequence, folderId: row.folder_id, links };
}

/** The waypoints that the user kept on leaving the team, unless they were deleted or shared since. */
export async function readKeptWaypoints(executor: SqlExecutor, teamId: string): Promise<KeptWaypoint[]> {
  const links = (await readFormerMembership(executor, teamId))?.links ?? [];
  const linksByWaypointId = new Map(links.map((link) => [link.waypointId, link]));
  const waypoints = await readWaypointsByIds(executor, [...linksByWaypointId.keys()]);
  return waypoints.flatMap((waypoint) => {
    const link = linksByWaypointId.get(waypoint.id);
    if (!link || waypoint.teamId !== null) return [];
    return { recordId: link.recordId, waypoint, isEdited: waypoint.updatedAt !== link.updatedAt };
  });
}
