import { nameSchema } from '../waypoints';
import { indexWaypoints } from './localEdits';
import { findMember, renewOwnMember } from './members';
import type { FormerMembership, Invitation, Replica, Team, TeamFile, TeamIdentity, TeamRecord } from './types';

/** Throws a ZodError when a name is invalid. */
export function buildTeam(identity: TeamIdentity, memberId: string, memberName: string, nowMs: number): Team {
  const team: Team = {
    id: identity.id,
    name: nameSchema.parse(identity.name),
    memberId,
    memberName: nameSchema.parse(memberName),
    members: [],
    directory: null,
    ownFileUri: null,
    folderId: null,
    lastSyncAt: null,
    hasUnsentChanges: false,
  };
  return { ...team, members: renewOwnMember(team, nowMs) };
}

export function buildFormerMembership({ team, entries, waypoints, keptWaypoints }: Replica): FormerMembership {
  const waypointsById = indexWaypoints(waypoints);
  const sharedWaypoints = entries.flatMap(({ record, waypointId }) => {
    const waypoint = waypointsById.get(waypointId);
    return waypoint ? { recordId: record.id, waypoint } : [];
  });
  // Waypoints are still kept when the user joined again and leaves before any file arrived.
  const links = [...keptWaypoints.filter(({ isEdited }) => !isEdited), ...sharedWaypoints].map(
    ({ recordId, waypoint }) => ({ recordId, waypointId: waypoint.id, updatedAt: waypoint.updatedAt }),
  );
  const sequence = findMember(team, team.memberId)?.sequence ?? 0;
  return { teamId: team.id, memberId: team.memberId, folderId: team.folderId, sequence, links };
}

/** Makes the only member of a newly built `team` the one who left it. */
export function resumeMembership(team: Team, { memberId, folderId, sequence }: FormerMembership): Team {
  const members = [{ ...team.members[0], id: memberId, sequence: sequence + 1 }];
  return { ...team, memberId, folderId, members, hasUnsentChanges: true };
}

export function buildInvitation({ id, name, memberName, directory }: Team): Invitation {
  return { team: { id, name }, inviterName: memberName, directoryName: directory?.name.slice(0, 255) ?? null };
}

export function buildTeamFile({ id, name, memberId, members }: Team, records: TeamRecord[]): TeamFile {
  return { team: { id, name }, authorId: memberId, members, records };
}
