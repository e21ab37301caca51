import about from './about.json';
import assistant from './assistant.json';
import astronomy from './astronomy.json';
import backup from './backup.json';
import camera from './camera.json';
import common from './common.json';
import compass from './compass.json';
import convert from './convert.json';
import coordinateInput from './coordinateInput.json';
import coordinates from './coordinates.json';
import deadReckoning from './deadReckoning.json';
import finder from './finder.json';
import glance from './glance.json';
import gridCamera from './gridCamera.json';
import guidance from './guidance.json';
import interchange from './interchange.json';
import map from './map.json';
import permissions from './permissions.json';
import position from './position.json';
import qr from './qr.json';
import regions from './regions.json';
import routes from './routes.json';
import scan from './scan.json';
import settings from './settings.json';
import shell from './shell.json';
import symbols from './symbols.json';
import team from './team.json';
import tools from './tools.json';
import tracks from './tracks.json';
import units from './units.json';
import waypoints from './waypoints.json';

export const en = {
  about,
  assistant,
  astronomy,
  backup,
  camera,
  common,
  compass,
  convert,
  coordinateInput,
  coordinates,
  deadReckoning,
  finder,
  glance,
  gridCamera,
  guidance,
  interchange,
  map,
  permissions,
  position,
  qr,
  regions,
  routes,
  scan,
  settings,
  shell,
  symbols,
  team,
  tools,
  tracks,
  units,
  waypoints,
};
