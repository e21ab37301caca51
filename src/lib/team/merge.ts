import { buildWaypoint, type Waypoint } from '../waypoints';
import { findLocalEdits, indexWaypoints, type MergeContext } from './localEdits';
import { mergeMembers } from './members';
import {
  MAX_TEAM_MEMBER_COUNT,
  MAX_TEAM_RECORD_COUNT,
  type Replica,
  type TeamEntry,
  type TeamFile,
  type TeamMember,
  type TeamRecord,
} from './types';
import { compareVersions, isSameContent } from './versions';

/** What a merge changes in a replica. */
export type MergePlan = {
  members: TeamMember[];
  /** Every record after the merge. */
  records: TeamRecord[];
  changedEntries: TeamEntry[];
  addedWaypoints: Waypoint[];
  /** Includes those that a teammate restored, and kept ones that return to the team. */
  updatedWaypoints: Waypoint[];
  deletedWaypoints: Waypoint[];
  hasLocalEdits: boolean;
  /** Files that would take the team past its limits. */
  refusedFiles: TeamFile[];
};

type ReceivedVersions = Pick<MergePlan, 'members' | 'refusedFiles'> & { recordsById: Map<string, TeamRecord> };

function selectNewestVersions(replica: Replica, entries: TeamEntry[], files: readonly TeamFile[]): ReceivedVersions {
  const recordsById = new Map(entries.map(({ record }) => [record.id, record]));
  const refusedFiles: TeamFile[] = [];
  let { members } = replica.team;

  for (const file of files) {
    const mergedMembers = mergeMembers(members, file.members);
    const recordCount = recordsById.size + file.records.filter(({ id }) => !recordsById.has(id)).length;
    if (mergedMembers.length > MAX_TEAM_MEMBER_COUNT || recordCount > MAX_TEAM_RECORD_COUNT) {
      refusedFiles.push(file);
      continue;
    }
    members = mergedMembers;
    for (const record of file.records) {
      const knownRecord = recordsById.get(record.id);
      if (!knownRecord || compareVersions(record, knownRecord) > 0) recordsById.set(record.id, record);
    }
  }
  return { members, refusedFiles, recordsById };
}

/** Records the local edits, then takes the newest version of each record. Files of other teams are ignored. */
export function planMerge(replica: Replica, files: readonly TeamFile[], context: MergeContext): MergePlan {
  const { team } = replica;
  const localEdits = findLocalEdits(replica, context);
  const entriesById = new Map([...replica.entries, ...localEdits].map((entry) => [entry.record.id, entry]));
  const teamFiles = files.filter((file) => file.team.id === team.id);
  const { recordsById, ...received } = selectNewestVersions(replica, [...entriesById.values()], teamFiles);

  const waypointsById = indexWaypoints(replica.waypoints);
  const deletedWaypointsById = indexWaypoints(replica.deletedWaypoints);
  const keptWaypointsByRecordId = new Map(replica.keptWaypoints.map((kept) => [kept.recordId, kept]));
  const changedEntriesById = new Map(localEdits.map((entry) => [entry.record.id, entry]));
  const addedWaypoints: Waypoint[] = [];
  const updatedWaypoints: Waypoint[] = [];
  const deletedWaypoints: Waypoint[] = [];

  function applyVersion(record: TeamRecord, entry: TeamEntry | undefined): TeamEntry {
    const waypointId = entry?.waypointId ?? null;
    const liveWaypoint = waypointsById.get(waypointId);
    if (!record.content) {
      if (liveWaypoint) deletedWaypoints.push(liveWaypoint);
      return { record, waypointId, hasDeletionNotice: Boolean(liveWaypoint ?? entry?.hasDeletionNotice) };
    }

    // The next local edit is dated after the waypoint's `updatedAt`, which must therefore not lie in the future.
    const updatedAt = Math.min(record.updatedAt, context.nowMs);
    const kept = entry ? undefined : keptWaypointsByRecordId.get(record.id);
    // A private edit is neither shared nor overwritten: the team's version is added beside it.
    if (kept && (!kept.isEdited || isSameContent(kept.waypoint, record.content))) {
      updatedWaypoints.push({ ...kept.waypoint, ...record.content, teamId: team.id, updatedAt });
      return { record, waypointId: kept.waypoint.id, hasDeletionNotice: false };
    }
    const waypoint = liveWaypoint ?? deletedWaypointsById.get(waypointId);
    if (!waypoint) {
      const draft = { ...record.content, source: 'team', teamId: team.id } as const;
      const addedWaypoint = buildWaypoint(draft, context.createId(), updatedAt);
      addedWaypoints.push(addedWaypoint);
      return { record, waypointId: addedWaypoint.id, hasDeletionNotice: false };
    }
    if (!isSameContent(liveWaypoint ?? null, record.content)) {
      updatedWaypoints.push({ ...waypoint, ...record.content, updatedAt });
    }
    return { record, waypointId, hasDeletionNotice: false };
  }

  for (const record of recordsById.values()) {
    const entry = entriesById.get(record.id);
    if (entry?.record !== record) changedEntriesById.set(record.id, applyVersion(record, entry));
  }

  return {
    ...received,
    records: [...recordsById.values()],
    changedEntries: [...changedEntriesById.values()],
    addedWaypoints,
    updatedWaypoints,
    deletedWaypoints,
    hasLocalEdits: localEdits.length > 0,
  };
}
