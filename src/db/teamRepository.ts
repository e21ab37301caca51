import type { DeletionNotice, Replica, SharedContent, Team, TeamEntry, TeamMember } from '../lib/team';
import type { SqlExecutor } from './database';
import { readKeptWaypoints } from './formerTeamRepository';
import { upsertRows } from './upsertRows';
import { readTeamWaypoints } from './waypointRepository';

type TeamRow = {
  id: string;
  name: string;
  member_id: string;
  member_name: string;
  members_json: string;
  directory_uri: string | null;
  directory_name: string | null;
  own_file_uri: string | null;
  folder_id: string | null;
  last_sync_at: number | null;
  has_unsent_changes: number;
};

type EntryRow = {
  id: string;
  team_id: string;
  record_id: string;
  owner_id: string;
  editor_id: string;
  epoch: number;
  updated_at: number;
  content_json: string | null;
  waypoint_id: string | null;
  has_deletion_notice: number;
};

function convertToTeam(row: TeamRow): Team {
  return {
    id: row.id,
    name: row.name,
    memberId: row.member_id,
    memberName: row.member_name,
    members: JSON.parse(row.members_json) as TeamMember[],
    directory: row.directory_uri === null ? null : { uri: row.directory_uri, name: row.directory_name ?? '' },
    ownFileUri: row.own_file_uri,
    folderId: row.folder_id,
    lastSyncAt: row.last_sync_at,
    hasUnsentChanges: row.has_unsent_changes === 1,
  };
}

function convertToEntry(row: EntryRow): TeamEntry {
  return {
    record: {
      id: row.record_id,
      ownerId: row.owner_id,
      editorId: row.editor_id,
      epoch: row.epoch,
      updatedAt: row.updated_at,
      content: row.content_json === null ? null : (JSON.parse(row.content_json) as SharedContent),
    },
    waypointId: row.waypoint_id,
    hasDeletionNotice: row.has_deletion_notice === 1,
  };
}

export async function readTeams(executor: SqlExecutor): Promise<Team[]> {
  return (await executor.getRows<TeamRow>('SELECT * FROM teams ORDER BY rowid')).map(convertToTeam);
}

/** Rejects when no team has `teamId`. */
export async function readTeam(executor: SqlExecutor, teamId: string): Promise<Team> {
  const rows = await executor.getRows<TeamRow>('SELECT * FROM teams WHERE id = ?', [teamId]);
  if (rows.length === 0) throw new Error(`No team has id ${teamId}.`);
  return convertToTeam(rows[0]);
}

export async function readReplica(transaction: SqlExecutor, teamId: string): Promise<Replica> {
  const rows = await transaction.getRows<EntryRow>('SELECT * FROM team_entries WHERE team_id = ?', [teamId]);
  return {
    team: await readTeam(transaction, teamId),
    entries: rows.map(convertToEntry),
    waypoints: await readTeamWaypoints(transaction, teamId, { isDeleted: false }),
    deletedWaypoints: await readTeamWaypoints(transaction, teamId, { isDeleted: true }),
    keptWaypoints: await readKeptWaypoints(transaction, teamId),
  };
}

export async function countEntries(executor: SqlExecutor, teamId: string): Promise<number> {
  const sql = 'SELECT count(*) AS entry_count FROM team_entries WHERE team_id = ?';
  return (await executor.getRows<{ entry_count: number }>(sql, [teamId]))[0].entry_count;
}

/** Maps the id of each shared waypoint to the id of the member who shared it. */
export async function readOwnerIds(executor: SqlExecutor): Promise<Map<string, string>> {
  const rows = await executor.getRows<{ waypoint_id: string; owner_id: string }>(
    `SELECT waypoint_id, owner_id FROM team_entries
     JOIN waypoints ON waypoints.id = waypoint_id AND waypoints.team_id = team_entries.team_id`,
  );
  return new Map(rows.map((row) => [row.waypoint_id, row.owner_id]));
}

export function readDeletionNotices(executor: SqlExecutor): Promise<DeletionNotice[]> {
  return executor.getRows<DeletionNotice>(
    `SELECT team_entries.team_id AS teamId, waypoint_id AS waypointId, name AS waypointName, editor_id AS editorId
     FROM team_entries JOIN waypoints ON waypoints.id = waypoint_id
     WHERE has_deletion_notice AND is_deleted ORDER BY waypoints.updated_at DESC, name`,
  );
}

export function writeTeam(transaction: SqlExecutor, team: Team): Promise<void> {
  const row: TeamRow = {
    id: team.id,
    name: team.name,
    member_id: team.memberId,
    member_name: team.memberName,
    members_json: JSON.stringify(team.members),
    directory_uri: team.directory?.uri ?? null,
    directory_name: team.directory?.name ?? null,
    own_file_uri: team.ownFileUri,
    folder_id: team.folderId,
    last_sync_at: team.lastSyncAt,
    has_unsent_changes: Number(team.hasUnsentChanges),
  };
  return upsertRows(transaction, 'teams', [row]);
}

export function writeEntries(transaction: SqlExecutor, teamId: string, entries: readonly TeamEntry[]): Promise<void> {
  const rows = entries.map(({ record, waypointId, hasDeletionNotice }): EntryRow => ({
    id: `${teamId}/${record.id}`,
    team_id: teamId,
    record_id: record.id,
    owner_id: record.ownerId,
    editor_id: record.editorId,
    epoch: record.epoch,
    updated_at: record.updatedAt,
    content_json: record.content && JSON.stringify(record.content),
    waypoint_id: waypointId,
    has_deletion_notice: Number(hasDeletionNotice),
  }));
  return upsertRows(transaction, 'team_entries', rows);
}

export async function clearDeletionNotices(executor: SqlExecutor, teamId: string): Promise<void> {
  await executor.run('UPDATE team_entries SET has_deletion_notice = 0 WHERE team_id = ?', [teamId]);
}

/** The team's waypoints become private, and its deleted ones are purged at the next launch. */
export async function deleteTeam(transaction: SqlExecutor, teamId: string): Promise<void> {
  await transaction.run('UPDATE waypoints SET team_id = NULL WHERE team_id = ?', [teamId]);
  await transaction.run('DELETE FROM teams WHERE id = ?', [teamId]);
}
