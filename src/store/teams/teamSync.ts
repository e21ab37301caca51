import type { SqlExecutor } from '../../db/database';
import { writeFolders } from '../../db/folderRepository';
import { readReplica, readTeam, writeEntries, writeTeam } from '../../db/teamRepository';
import { markWaypointsDeleted, writeWaypoints } from '../../db/waypointRepository';
import {
  buildTeamFile,
  findMember,
  hasAllVersions,
  MAX_TEAM_FILE_BYTES,
  planMerge,
  renewOwnMember,
  serializeTeamFile,
  type MergePlan,
  type Team,
  type TeamFile,
  type TeamRecord,
} from '../../lib/team';
import { countUtf8Bytes } from '../../lib/text/json';
import type { StoreDependencies } from '../dependencies';
import { createOwnFile, getAuthorName, readDirectory, type DirectoryContent, type SkippedFile } from './teamFiles';

export type SyncDependencies = Pick<StoreDependencies, 'database' | 'clock' | 'ids' | 'files' | 'directories'>;

export type SyncFailure = 'directoryUnavailable' | 'writeFailed' | 'ownFileTooLarge';

export type SyncReport = {
  addedCount: number;
  updatedCount: number;
  deletedNames: string[];
  skippedFiles: SkippedFile[];
  failure: SyncFailure | null;
};

type MergeResult = { team: Team; plan: MergePlan };

/** An unchanged file is rewritten only this often, to tell teammates the sync time without constant uploads. */
const MIN_REWRITE_INTERVAL_MS = 10 * 60_000;

export function updateTeam({ database }: SyncDependencies, teamId: string, changes: Partial<Team>): Promise<Team> {
  return database.runTransaction(async (transaction) => {
    const team = { ...(await readTeam(transaction, teamId)), ...changes };
    await writeTeam(transaction, team);
    return team;
  });
}

async function createTeamFolder(transaction: SqlExecutor, id: string, name: string): Promise<string> {
  await writeFolders(transaction, [{ id, name, parentId: null, isExpanded: true }]);
  return id;
}

/** Reads, merges and writes in one transaction, so that no edit falls between them. */
export function mergeFiles(
  { database, clock, ids }: SyncDependencies,
  teamId: string,
  files: readonly TeamFile[],
): Promise<MergeResult> {
  return database.runTransaction(async (transaction) => {
    const replica = await readReplica(transaction, teamId);
    const nowMs = clock.getNowMs();
    const plan = planMerge(replica, files, { nowMs, createId: ids.createId });

    let { folderId } = replica.team;
    if (plan.addedWaypoints.length > 0) {
      folderId ??= await createTeamFolder(transaction, ids.createId(), replica.team.name);
    }
    const addedWaypoints = plan.addedWaypoints.map((waypoint) => ({ ...waypoint, folderId }));
    const deletedIds = plan.deletedWaypoints.map(({ id }) => id);
    const hasUnsentChanges = replica.team.hasUnsentChanges || plan.hasLocalEdits;
    const team = { ...replica.team, folderId, members: plan.members, hasUnsentChanges };

    await writeWaypoints(transaction, [...addedWaypoints, ...plan.updatedWaypoints]);
    await markWaypointsDeleted(transaction, deletedIds, nowMs);
    await writeEntries(transaction, teamId, plan.changedEntries);
    await writeTeam(transaction, team);
    return { team, plan };
  });
}

export function buildReport(plan: MergePlan, skippedFiles: SkippedFile[], failure: SyncFailure | null): SyncReport {
  const refusedFiles = plan.refusedFiles.map((file): SkippedFile => ({
    sourceName: getAuthorName(file),
    error: 'teamFull',
  }));
  return {
    addedCount: plan.addedWaypoints.length,
    updatedCount: plan.updatedWaypoints.length,
    deletedNames: plan.deletedWaypoints.map(({ name }) => name),
    skippedFiles: [...skippedFiles, ...refusedFiles],
    failure,
  };
}

/** Hands the own file to `deliver`, unless teammates would refuse it for its size. Rejects when `deliver` does. */
export async function publishOwnFile(
  dependencies: SyncDependencies,
  { team, records, hasLeft = false }: { team: Team; records: TeamRecord[]; hasLeft?: boolean },
  deliver: (text: string) => Promise<void>,
): Promise<SyncFailure | null> {
  const nowMs = dependencies.clock.getNowMs();
  const members = renewOwnMember(team, nowMs, hasLeft);
  const text = serializeTeamFile(buildTeamFile({ ...team, members }, records));
  if (countUtf8Bytes(text) > MAX_TEAM_FILE_BYTES) return 'ownFileTooLarge';
  await deliver(text);
  await updateTeam(dependencies, team.id, { members, hasUnsentChanges: false, lastSyncAt: nowMs });
  return null;
}

/** The content is compared because a phone that was restored from the member's backup writes the same file. */
function isOwnFileCurrent({ ownFile }: DirectoryContent, { team, plan }: MergeResult, nowMs: number): boolean {
  if (!ownFile) return false;
  const ownMember = findMember(ownFile, team.memberId);
  const isRecent = ownMember !== undefined && Math.abs(nowMs - ownMember.syncedAt) < MIN_REWRITE_INTERVAL_MS;
  return isRecent && !team.hasUnsentChanges && hasAllVersions(ownFile.records, plan.records);
}

/** Merges the files of the team's directory and writes the own one. Without a directory, only records local edits. */
export async function syncDirectory(
  dependencies: SyncDependencies,
  teamId: string,
  { hasLeft = false } = {},
): Promise<SyncReport> {
  const storedTeam = await readTeam(dependencies.database, teamId);
  const { directory } = storedTeam;
  const content = directory && (await readDirectory(dependencies, storedTeam, directory.uri).catch(() => null));
  // A member who leaves receives nothing, because a deletion could no longer be restored.
  const { team, plan } = await mergeFiles(dependencies, teamId, content && !hasLeft ? content.files : []);
  if (!directory) return buildReport(plan, [], null);
  if (!content) return buildReport(plan, [], 'directoryUnavailable');

  const nowMs = dependencies.clock.getNowMs();
  if (!hasLeft && isOwnFileCurrent(content, { team, plan }, nowMs)) {
    await updateTeam(dependencies, teamId, { lastSyncAt: nowMs });
    return buildReport(plan, content.skippedFiles, null);
  }

  const failure = await publishOwnFile(dependencies, { team, records: plan.records, hasLeft }, async (text) => {
    const ownFileUri = content.ownFileUri ?? (await createOwnFile(dependencies, team, directory.uri));
    await updateTeam(dependencies, teamId, { ownFileUri });
    await dependencies.directories.overwriteFile(ownFileUri, text);
  }).catch((): SyncFailure => 'writeFailed');
  return buildReport(plan, content.skippedFiles, failure);
}
