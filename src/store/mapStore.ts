import { createStore, type StoreApi } from 'zustand/vanilla';

import { readMapCamera, writeMapCamera } from '../db/mapCameraRepository';
import type { Position } from '../lib/geodesy';
import type { TileArea } from '../lib/map/tileCoverage';
import type { MapCamera } from '../lib/map/types';
import { memoizeTerrainReader, sampleElevations, type TerrainReader } from '../lib/terrain/terrainReader';
import type { StoreDependencies } from './dependencies';
import { readTerrainFile } from './terrainFiles';

/** Whatever downloads or deletes tiles keeps the tile state current. */
export type MapState = {
  /** Of the Map tab, when the app last left the foreground. */
  savedCamera: MapCamera | null;
  tileAreas: readonly TileArea[];
  isTileRequestSlow: boolean;
  /** Increases whenever the tiles on disk have changed. */
  tileRevision: number;
  readTerrain: TerrainReader;
  load: () => Promise<void>;
  saveCamera: (camera: MapCamera) => Promise<void>;
  setTileAreas: (tileAreas: readonly TileArea[]) => void;
  setTileRequestSlow: (isTileRequestSlow: boolean) => void;
  /** Makes every map, and elevation sampling, read the tiles again. */
  reloadTiles: () => void;
  /** Metres above sea level; null where no terrain tile is stored. */
  sampleElevations: (positions: readonly Position[]) => Promise<(number | null)[]>;
};

export type MapStore = StoreApi<MapState>;

export function createMapStore({ database, files }: Pick<StoreDependencies, 'database' | 'files'>): MapStore {
  const createTerrainReader = (): TerrainReader => memoizeTerrainReader((address) => readTerrainFile(files, address));

  return createStore<MapState>((set, get) => ({
    savedCamera: null,
    tileAreas: [],
    isTileRequestSlow: false,
    tileRevision: 0,
    readTerrain: createTerrainReader(),
    load: async () => set({ savedCamera: await readMapCamera(database) }),
    saveCamera: async (camera) => {
      await writeMapCamera(database, camera);
      set({ savedCamera: camera });
    },
    setTileAreas: (tileAreas) => set({ tileAreas }),
    setTileRequestSlow: (isTileRequestSlow) => set({ isTileRequestSlow }),
    reloadTiles: () => set({ tileRevision: get().tileRevision + 1, readTerrain: createTerrainReader() }),
    sampleElevations: (positions) => sampleElevations(get().readTerrain, positions),
  }));
}
