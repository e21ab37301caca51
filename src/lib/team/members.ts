import type { Team, TeamMember } from './types';

/** Keeps the entry with the highest sequence number of each member. */
export function mergeMembers(known: readonly TeamMember[], received: readonly TeamMember[]): TeamMember[] {
  const membersById = new Map<string, TeamMember>();
  for (const member of [...known, ...received]) {
    if (member.sequence > (membersById.get(member.id)?.sequence ?? -1)) membersById.set(member.id, member);
  }
  return [...membersById.values()];
}

export function findMember(team: Pick<Team, 'members'>, memberId: string): TeamMember | undefined {
  return team.members.find(({ id }) => id === memberId);
}

/** Returns the members of `team` with a new entry for the member on this device. */
export function renewOwnMember(team: Team, nowMs: number, hasLeft = false): TeamMember[] {
  const sequence = (findMember(team, team.memberId)?.sequence ?? -1) + 1;
  const ownMember = { id: team.memberId, name: team.memberName, sequence, syncedAt: Math.floor(nowMs), hasLeft };
  return mergeMembers(team.members, [ownMember]);
}

export function countActiveMembers(team: Pick<Team, 'members'>): number {
  return team.members.filter(({ hasLeft }) => !hasLeft).length;
}
