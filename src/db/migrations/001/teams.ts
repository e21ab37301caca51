export const TEAMS_SCHEMA = `
CREATE TABLE teams (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  member_id TEXT NOT NULL,
  member_name TEXT NOT NULL,
  members_json TEXT NOT NULL,
  directory_uri TEXT,
  directory_name TEXT,
  own_file_uri TEXT,
  folder_id TEXT REFERENCES folders (id) ON DELETE SET NULL,
  last_sync_at INTEGER,
  has_unsent_changes INTEGER NOT NULL
);

CREATE TABLE team_entries (
  id TEXT PRIMARY KEY,
  team_id TEXT NOT NULL REFERENCES teams (id) ON DELETE CASCADE,
  record_id TEXT NOT NULL,
  owner_id TEXT NOT NULL,
  editor_id TEXT NOT NULL,
  epoch INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  content_json TEXT,
  waypoint_id TEXT,
  has_deletion_notice INTEGER NOT NULL
);
CREATE INDEX team_entries_by_team ON team_entries (team_id);

CREATE TABLE former_teams (
  id TEXT PRIMARY KEY,
  member_id TEXT NOT NULL,
  member_sequence INTEGER NOT NULL,
  folder_id TEXT REFERENCES folders (id) ON DELETE SET NULL,
  links_json TEXT NOT NULL
);
`;
