import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Position } from '../lib/geodesy';
import type { TileArea } from '../lib/map/tileCoverage';
import { createTerrainReader, sampleElevations, type TerrainReader } from '../lib/terrain/terrainReader';
import type { StoreDependencies } from './dependencies';

/** What the map knows about the tiles on disk. Whatever downloads or deletes tiles keeps it current. */
export type MapState = {
  tileAreas: readonly TileArea[];
  isTileRequestSlow: boolean;
  /** Increases whenever the tiles on disk have changed. */
  tileRevision: number;
  readTerrain: TerrainReader;
  setTileAreas: (tileAreas: readonly TileArea[]) => void;
  setTileRequestSlow: (isTileRequestSlow: boolean) => void;
  /** Makes every map, and elevation sampling, read the tiles again. */
  reloadTiles: () => void;
  /** Metres above sea level; null where no terrain tile is stored. */
  sampleElevations: (positions: readonly Position[]) => Promise<(number | null)[]>;
};

export type MapStore = StoreApi<MapState>;

export function createMapStore({ files }: Pick<StoreDependencies, 'files'>): MapStore {
  async function readFile(relativePath: string): Promise<Uint8Array | null> {
    const uri = files.getDataUri(relativePath);
    return (await files.getSizeBytes(uri)) === null ? null : files.readBytes(uri);
  }

  return createStore<MapState>((set, get) => ({
    tileAreas: [],
    isTileRequestSlow: false,
    tileRevision: 0,
    readTerrain: createTerrainReader(readFile),
    setTileAreas: (tileAreas) => set({ tileAreas }),
    setTileRequestSlow: (isTileRequestSlow) => set({ isTileRequestSlow }),
    reloadTiles: () => set({ tileRevision: get().tileRevision + 1, readTerrain: createTerrainReader(readFile) }),
    sampleElevations: (positions) => sampleElevations(get().readTerrain, positions),
  }));
}
