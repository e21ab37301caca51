import { nameSchema } from '../waypoints';
import { renewOwnMember } from './members';
import type { Invitation, Team, TeamFile, TeamIdentity, TeamRecord } from './types';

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

export function buildInvitation({ id, name, memberName, directory }: Team): Invitation {
  return { team: { id, name }, inviterName: memberName, directoryName: directory?.name.slice(0, 255) ?? null };
}

export function buildTeamFile({ id, name, memberId, members }: Team, records: TeamRecord[]): TeamFile {
  return { team: { id, name }, authorId: memberId, members, records };
}
