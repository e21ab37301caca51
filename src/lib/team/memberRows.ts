import type { Waypoint } from '../waypoints';
import { sortByName } from '../waypoints/sorting';
import type { Team, TeamMember } from './types';

export type MemberRow = { key: string; isLast: boolean } & (
  | { kind: 'member'; member: TeamMember; waypointCount: number; isExpanded: boolean }
  | { kind: 'waypoint'; waypoint: Waypoint }
);

type MemberRowInput = {
  team: Team;
  waypoints: readonly Waypoint[];
  ownerIdsByWaypointId: ReadonlyMap<string, string>;
  collapsedMemberIds: ReadonlySet<string>;
};

/** Lists the user, then teammates by name, each followed by the waypoints that they shared. */
export function listMemberRows(input: MemberRowInput): MemberRow[] {
  const { team, waypoints, ownerIdsByWaypointId, collapsedMemberIds } = input;
  const teamWaypoints = sortByName(waypoints.filter(({ teamId }) => teamId === team.id));
  const ownMembers = team.members.filter(({ id }) => id === team.memberId);
  const teammates = team.members.filter(({ id }) => id !== team.memberId);

  return [...ownMembers, ...sortByName(teammates)].flatMap((member): MemberRow[] => {
    const owned = teamWaypoints.filter(({ id }) => (ownerIdsByWaypointId.get(id) ?? team.memberId) === member.id);
    if (member.hasLeft && owned.length === 0) return [];
    const isExpanded = !collapsedMemberIds.has(member.id);
    const listed = isExpanded ? owned : [];
    return [
      { kind: 'member', key: member.id, member, waypointCount: owned.length, isExpanded, isLast: listed.length === 0 },
      ...listed.map((waypoint, index): MemberRow => {
        return { kind: 'waypoint', key: waypoint.id, waypoint, isLast: index === listed.length - 1 };
      }),
    ];
  });
}
