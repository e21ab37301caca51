import { createAveragingStore, type AveragingStore } from './averagingStore';
import { createBackgroundStore, type BackgroundStore } from './backgroundStore';
import { createBackupStore, type BackupStore } from './backupStore';
import { createConversionStore, type ConversionStore } from './conversionStore';
import type { StoreDependencies } from './dependencies';
import { createFolderStore, type FolderStore } from './folderStore';
import { createGlanceStore, type GlanceStore } from './glanceStore';
import { createGuidanceStore, type GuidanceStore } from './guidanceStore';
import { createInterchangeStore, type InterchangeStore } from './interchangeStore';
import { createLayerStore, type LayerStore } from './layerStore';
import { createLocationStore, type LocationStore } from './locationStore';
import { createMapStore, type MapStore } from './mapStore';
import { createOrientationStore, type OrientationStore } from './orientationStore';
import { createPhotoStore, type PhotoStore } from './photoStore';
import { createReckoningStore, type ReckoningStore } from './reckoningStore';
import { createReferenceSystemStore, type ReferenceSystemStore } from './referenceSystemStore';
import { createRegionStore, type RegionStore } from './regionStore';
import { createRouteStore, type RouteStore } from './routeStore';
import { createScanRequestStore, type ScanRequestStore } from './scanRequestStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createTeamStore, type TeamStore } from './teamStore';
import { createTrackStore, type TrackStore } from './trackStore';
import { createWaypointStore, type WaypointStore } from './waypointStore';

export type Stores = {
  settings: SettingsStore;
  photos: PhotoStore;
  waypoints: WaypointStore;
  folders: FolderStore;
  layers: LayerStore;
  location: LocationStore;
  orientation: OrientationStore;
  averaging: AveragingStore;
  scanRequest: ScanRequestStore;
  referenceSystems: ReferenceSystemStore;
  conversions: ConversionStore;
  map: MapStore;
  routes: RouteStore;
  regions: RegionStore;
  guidance: GuidanceStore;
  tracks: TrackStore;
  background: BackgroundStore;
  teams: TeamStore;
  interchange: InterchangeStore;
  backup: BackupStore;
  reckoning: ReckoningStore;
  glance: GlanceStore;
};

export function createStores(dependencies: StoreDependencies): Stores {
  const settings = createSettingsStore(dependencies);
  const photos = createPhotoStore(dependencies);
  const waypoints = createWaypointStore({ ...dependencies, photos });
  const folders = createFolderStore({ ...dependencies, waypoints });
  const layers = createLayerStore({ ...dependencies, waypoints });
  const location = createLocationStore(dependencies);
  const orientation = createOrientationStore(dependencies);
  const averaging = createAveragingStore({ ...dependencies, locationStore: location });
  const scanRequest = createScanRequestStore();
  const referenceSystems = createReferenceSystemStore({ ...dependencies, settings });
  const conversions = createConversionStore(dependencies);
  const map = createMapStore(dependencies);
  const routes = createRouteStore({ ...dependencies, waypoints });
  const regions = createRegionStore({ ...dependencies, map, settings });
  const guidance = createGuidanceStore({ ...dependencies, locationStore: location, waypoints, routes });
  const tracks = createTrackStore({ ...dependencies, locationStore: location });
  const backgroundDependencies = {
    ...dependencies,
    locationStore: location,
    guidance,
    tracks,
    waypoints,
    settings,
    referenceSystems,
  };
  const background = createBackgroundStore(backgroundDependencies);
  const teams = createTeamStore({ ...dependencies, waypoints, folders });
  const interchange = createInterchangeStore({ ...dependencies, waypoints, routes, tracks });
  const backup = createBackupStore(dependencies);
  const reckoning = createReckoningStore(dependencies);
  const glance = createGlanceStore(backgroundDependencies);
  return {
    settings,
    photos,
    waypoints,
    folders,
    layers,
    location,
    orientation,
    averaging,
    scanRequest,
    referenceSystems,
    conversions,
    map,
    routes,
    regions,
    guidance,
    tracks,
    background,
    teams,
    interchange,
    backup,
    reckoning,
    glance,
  };
}

/** Reads the stored records into the stores, in the order of their dependencies. */
export async function loadStores(stores: Stores): Promise<void> {
  await stores.settings.getState().load();
  await stores.waypoints.getState().load();
  await stores.folders.getState().load();
  await stores.layers.getState().load();
  await stores.referenceSystems.getState().load();
  await stores.conversions.getState().load();
  await stores.routes.getState().load();
  await stores.map.getState().load();
  await stores.regions.getState().load();
  await stores.guidance.getState().load();
  await stores.tracks.getState().load();
  await stores.background.getState().load();
  await stores.teams.getState().load();
  await stores.reckoning.getState().load();
  await stores.glance.getState().load();
}
