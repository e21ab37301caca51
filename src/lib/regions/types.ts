import type { TileArea } from '../map/tileCoverage';
import type { TileAddress, TileKind } from '../map/types';

export type Tile = TileAddress & { kind: TileKind };

export type RequestFailure = 'unreachable' | 'timeout' | 'refused' | 'serverError' | 'rateLimited' | 'invalidTile';

/** `sizeLimit`: the tiles were larger than estimated, and the rest needs another download. */
export type DownloadFailure = RequestFailure | 'storageFull' | 'sizeLimit';

/** Counts the tiles of a region that are on disk, including those that it shares. */
export type StoredTiles = { storedTileCount: number; sizeBytes: number };

/** Its tiles follow from its bounds and zoom range; see `listAreaTiles`. */
export type Region = TileArea &
  StoredTiles & {
    id: string;
    name: string;
    /** A `view` is one screen of tiles, downloaded to find an area. It has no name. */
    kind: 'region' | 'view';
    /** A running download is `incomplete`, so that a killed process leaves a true record. */
    state: 'incomplete' | 'ready' | 'deleting';
    failure: DownloadFailure | null;
    createdAt: number;
  };

export type RegionDraft = TileArea & Pick<Region, 'name' | 'kind'>;
