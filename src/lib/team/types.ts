import type { Waypoint } from '../waypoints';

export const MAX_TEAM_FILE_BYTES = 20_000_000;
/** Deletion markers count too. */
export const MAX_TEAM_RECORD_COUNT = 20_000;
export const MAX_TEAM_MEMBER_COUNT = 100;

/** The fields that teammates receive. Folder, layer and photos stay on the device. */
export type SharedContent = Pick<
  Waypoint,
  'name' | 'symbolCode' | 'position' | 'precisionDigits' | 'altitudeM' | 'note'
>;

/** One version of a shared waypoint. */
export type TeamRecord = {
  /** Unrelated to the id of the waypoint on any device. */
  id: string;
  /** The member who shared the waypoint. */
  ownerId: string;
  /** The member who wrote this version. */
  editorId: string;
  /** Increases when a member replaces a version that is dated in the future. */
  epoch: number;
  updatedAt: number;
  /** Null in a deletion marker. */
  content: SharedContent | null;
};

export type TeamMember = {
  id: string;
  name: string;
  /** Increases with each file that the member writes. It orders their entries without a clock. */
  sequence: number;
  /** By the member's own clock. */
  syncedAt: number;
  hasLeft: boolean;
};

export type TeamIdentity = { id: string; name: string };

/** All that one member knows of a team, so that changes also travel through members who did not make them. */
export type TeamFile = { team: TeamIdentity; authorId: string; members: TeamMember[]; records: TeamRecord[] };

export type Invitation = { team: TeamIdentity; inviterName: string; directoryName: string | null };

export type TeamFileError = 'damaged' | 'newerVersion' | 'tooLarge' | 'unreadable' | 'notTeamDocument' | 'teamFull';

export type Team = TeamIdentity & {
  /** The member on this device. */
  memberId: string;
  memberName: string;
  members: TeamMember[];
  /** Null while files are exchanged manually. */
  directory: { uri: string; name: string } | null;
  /** The file of `memberId` in `directory`. */
  ownFileUri: string | null;
  /** The waypoint folder that receives teammates' waypoints. */
  folderId: string | null;
  lastSyncAt: number | null;
  hasUnsentChanges: boolean;
};

/** Links the newest known version of a shared waypoint to the waypoint on this device. */
export type TeamEntry = {
  record: TeamRecord;
  waypointId: string | null;
  /** A teammate deleted the waypoint, and the user has neither restored it nor dismissed the notice. */
  hasDeletionNotice: boolean;
};

/** What a device remembers of a team that it left, so that joining again adds no second member, folder or waypoint. */
export type FormerMembership = Pick<Team, 'memberId' | 'folderId'> & {
  teamId: string;
  sequence: number;
  /** `updatedAt` is that of the waypoint when the user left. */
  links: { recordId: string; waypointId: string; updatedAt: number }[];
};

/** A private waypoint that belonged to the team until the user left it. */
export type KeptWaypoint = { recordId: string; waypoint: Waypoint; isEdited: boolean };

/** A device's copy of one team. It holds no waypoint that was never the team's, so a merge cannot change one. */
export type Replica = {
  team: Team;
  entries: readonly TeamEntry[];
  waypoints: readonly Waypoint[];
  deletedWaypoints: readonly Waypoint[];
  keptWaypoints: readonly KeptWaypoint[];
};

export type DeletionNotice = { teamId: string; waypointId: string; waypointName: string; editorId: string };
