import { AVERAGING_SCHEMA } from './averaging';
import { CONVERSIONS_SCHEMA } from './conversions';
import { DEAD_RECKONING_SCHEMA } from './deadReckoning';
import { GUIDANCE_SCHEMA } from './guidance';
import { MAP_SCHEMA } from './map';
import { REFERENCE_SYSTEMS_SCHEMA } from './referenceSystems';
import { REGIONS_SCHEMA } from './regions';
import { ROUTES_SCHEMA } from './routes';
import { SETTINGS_SCHEMA } from './settings';
import { TEAMS_SCHEMA } from './teams';
import { TRACKS_SCHEMA } from './tracks';
import { WATCH_MARKS_SCHEMA } from './watchMarks';
import { WAYPOINTS_SCHEMA } from './waypoints';

export const MIGRATION_001 = [
  SETTINGS_SCHEMA,
  REFERENCE_SYSTEMS_SCHEMA,
  CONVERSIONS_SCHEMA,
  WAYPOINTS_SCHEMA,
  AVERAGING_SCHEMA,
  MAP_SCHEMA,
  REGIONS_SCHEMA,
  ROUTES_SCHEMA,
  TRACKS_SCHEMA,
  GUIDANCE_SCHEMA,
  TEAMS_SCHEMA,
  DEAD_RECKONING_SCHEMA,
  WATCH_MARKS_SCHEMA,
].join('\n');
