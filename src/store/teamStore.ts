import { createStore, type StoreApi } from 'zustand/vanilla';

import { readFormerMembership, writeFormerMembership } from '../db/formerTeamRepository';
import {
  clearDeletionNotices,
  countEntries,
  deleteTeam,
  readDeletionNotices,
  readOwnerIds,
  readReplica,
  readTeams,
  writeTeam,
} from '../db/teamRepository';
import { markWaypointsDeleted } from '../db/waypointRepository';
import {
  buildFormerMembership,
  buildTeam,
  getMemberFileName,
  MAX_TEAM_RECORD_COUNT,
  resumeMembership,
  TEAM_MIME_TYPE,
  type DeletionNotice,
  type Team,
  type TeamFile,
  type TeamIdentity,
} from '../lib/team';
import { nameSchema, resolveWaypoints } from '../lib/waypoints';
import type { StoreDependencies } from './dependencies';
import type { FolderStore } from './folderStore';
import { shareNewFile } from './shareNewFile';
import { createTaskQueue } from '../lib/concurrency/taskQueue';
import {
  buildReport,
  mergeFiles,
  publishOwnFile,
  syncDirectory,
  updateTeam,
  type SyncDependencies,
  type SyncReport,
} from './teams/teamSync';
import type { WaypointStore } from './waypointStore';

export type ShareResult = { sharedCount: number; otherTeamCount: number } | { error: 'teamFull' };

export type TeamState = {
  teams: Team[];
  ownerIdsByWaypointId: ReadonlyMap<string, string>;
  deletionNotices: DeletionNotice[];
  /** The outcome of each team's latest exchange since the launch. */
  reportsByTeamId: Record<string, SyncReport | undefined>;
  load: () => Promise<void>;
  createTeam: (name: string, memberName: string) => Promise<Team>;
  /** Resolves to the existing team when the user is a member already. */
  joinTeam: (identity: TeamIdentity, memberName: string) => Promise<Team>;
  renameMember: (teamId: string, memberName: string) => Promise<void>;
  setDirectory: (teamId: string, directory: Team['directory']) => Promise<void>;
  /** Skips waypoints of other teams: a waypoint belongs to one team at most. */
  shareWaypoints: (teamId: string, waypointIds: readonly string[]) => Promise<ShareResult>;
  /** Keeps the waypoints on this device and deletes them for teammates. */
  withdrawWaypoints: (teamId: string, waypointIds: readonly string[]) => Promise<void>;
  /** Restores waypoints that a teammate deleted, for the whole team. */
  restoreWaypoints: (teamId: string, waypointIds: readonly string[]) => Promise<void>;
  dismissDeletionNotices: (teamId: string) => Promise<void>;
  syncTeam: (teamId: string) => Promise<SyncReport>;
  /** Opens the share sheet with the own file. */
  sendOwnFile: (teamId: string) => Promise<SyncReport>;
  receiveFile: (file: TeamFile) => Promise<SyncReport>;
  /** Teammates keep their copies of the user's waypoints. */
  leaveTeam: (teamId: string, options: { keepsTeammateWaypoints: boolean }) => Promise<void>;
};

export type TeamStore = StoreApi<TeamState>;

type Dependencies = SyncDependencies &
  Pick<StoreDependencies, 'share'> & { waypoints: WaypointStore; folders: FolderStore };

export function createTeamStore(dependencies: Dependencies): TeamStore {
  const { database, clock, ids, files, waypoints, folders } = dependencies;
  const enqueue = createTaskQueue();

  return createStore<TeamState>((set, get) => {
    /** Runs operations one at a time, because a sync spans several transactions, and reloads the state after each. */
    function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
      return enqueue(() => operation().finally(get().load));
    }

    function runExchange(teamId: string, exchange: () => Promise<SyncReport>): Promise<SyncReport> {
      return enqueueOperation(async () => {
        const report = await exchange();
        if (report.addedCount + report.updatedCount + report.deletedNames.length > 0) {
          await Promise.all([folders.getState().load(), waypoints.getState().reload()]);
        }
        set({ reportsByTeamId: { ...get().reportsByTeamId, [teamId]: report } });
        return report;
      });
    }

    async function setWaypointTeam(teamId: string, waypointIds: readonly string[], isShared: boolean): Promise<void> {
      await waypoints.getState().updateWaypoints(waypointIds, () => ({ teamId: isShared ? teamId : null }));
      await mergeFiles(dependencies, teamId, []);
    }

    return {
      teams: [],
      ownerIdsByWaypointId: new Map(),
      deletionNotices: [],
      reportsByTeamId: {},

      async load() {
        set({
          teams: await readTeams(database),
          ownerIdsByWaypointId: await readOwnerIds(database),
          deletionNotices: await readDeletionNotices(database),
        });
      },

      createTeam: (name, memberName) => get().joinTeam({ id: ids.createId(), name }, memberName),

      joinTeam: (identity, memberName) =>
        enqueueOperation(async () => {
          const existingTeam = get().teams.find(({ id }) => id === identity.id);
          if (existingTeam) return existingTeam;
          const newTeam = buildTeam(identity, ids.createId(), memberName, clock.getNowMs());
          const formerMembership = await readFormerMembership(database, identity.id);
          const team = formerMembership ? resumeMembership(newTeam, formerMembership) : newTeam;
          await database.runTransaction((transaction) => writeTeam(transaction, team));
          return team;
        }),

      renameMember: (teamId, memberName) =>
        enqueueOperation(async () => {
          await updateTeam(dependencies, teamId, { memberName: nameSchema.parse(memberName), hasUnsentChanges: true });
        }),

      setDirectory: (teamId, directory) =>
        enqueueOperation(async () => {
          await updateTeam(dependencies, teamId, { directory });
          set({ reportsByTeamId: { ...get().reportsByTeamId, [teamId]: undefined } });
        }),

      shareWaypoints: (teamId, waypointIds) =>
        enqueueOperation(async (): Promise<ShareResult> => {
          const selection = resolveWaypoints(waypointIds, waypoints.getState().waypointsById);
          const privateIds = selection.filter((waypoint) => waypoint.teamId === null).map(({ id }) => id);
          const sharedCount = selection.filter((waypoint) => (waypoint.teamId ?? teamId) === teamId).length;
          if ((await countEntries(database, teamId)) + privateIds.length > MAX_TEAM_RECORD_COUNT) {
            return { error: 'teamFull' };
          }
          await setWaypointTeam(teamId, privateIds, true);
          return { sharedCount, otherTeamCount: selection.length - sharedCount };
        }),

      withdrawWaypoints: (teamId, waypointIds) => enqueueOperation(() => setWaypointTeam(teamId, waypointIds, false)),

      restoreWaypoints: (teamId, waypointIds) =>
        enqueueOperation(async () => {
          await waypoints.getState().restoreWaypoints(waypointIds);
          await mergeFiles(dependencies, teamId, []);
        }),

      dismissDeletionNotices: (teamId) => enqueueOperation(() => clearDeletionNotices(database, teamId)),

      syncTeam: (teamId) => runExchange(teamId, () => syncDirectory(dependencies, teamId)),

      sendOwnFile: (teamId) =>
        enqueueOperation(async () => {
          const { team, plan } = await mergeFiles(dependencies, teamId, []);
          const failure = await publishOwnFile(dependencies, { team, records: plan.records }, (text) =>
            shareNewFile(dependencies, {
              name: getMemberFileName(team.id, team.memberId),
              mimeType: TEAM_MIME_TYPE,
              write: (uri) => files.write(uri, text),
            }),
          );
          // The share sheet does not deliver the changes to the directory.
          if (team.directory) await updateTeam(dependencies, teamId, { hasUnsentChanges: team.hasUnsentChanges });
          return buildReport(plan, [], failure);
        }),

      receiveFile: (file) =>
        runExchange(file.team.id, async () => {
          const { team, plan } = await mergeFiles(dependencies, file.team.id, [file]);
          if (plan.refusedFiles.length === 0) await updateTeam(dependencies, team.id, { lastSyncAt: clock.getNowMs() });
          return buildReport(plan, [], null);
        }),

      leaveTeam: (teamId, { keepsTeammateWaypoints }) =>
        enqueueOperation(async () => {
          await syncDirectory(dependencies, teamId, { hasLeft: true });
          await database.runTransaction(async (transaction) => {
            const replica = await readReplica(transaction, teamId);
            const { team, entries, waypoints: teamWaypoints } = replica;
            const ownIds = new Set(
              entries.filter(({ record }) => record.ownerId === team.memberId).map(({ waypointId }) => waypointId),
            );
            const teammateIds = teamWaypoints.map(({ id }) => id).filter((id) => !ownIds.has(id));
            if (!keepsTeammateWaypoints) await markWaypointsDeleted(transaction, teammateIds, clock.getNowMs());
            await writeFormerMembership(transaction, buildFormerMembership(replica));
            await deleteTeam(transaction, teamId);
          });
          await waypoints.getState().reload();
          set({ reportsByTeamId: { ...get().reportsByTeamId, [teamId]: undefined } });
        }),
    };
  });
}
