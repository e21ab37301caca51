import { z } from 'zod';

import { BackupError } from '../lib/backup/format';
import { assertValidSettings } from '../lib/backup/settingsSchema';
import { routeSchema } from '../lib/routes';
import {
  DEFAULT_LAYER_ID,
  flattenFolderTree,
  folderSchema,
  layerSchema,
  nameSchema,
  photoSchema,
  waypointSchema,
} from '../lib/waypoints';
import type { SqlExecutor } from './database';
import { readCustomDatums } from './datumRepository';
import { readFolders } from './folderRepository';
import { readLayers } from './layerRepository';
import { readLocalGrids } from './localGridRepository';
import { readPhotos } from './photoRepository';
import { readReckoning } from './reckoningRepository';
import { readRoutes } from './routeRepository';
import { readSettings } from './settingsRepository';
import { readTeams } from './teamRepository';
import { readTracks } from './trackRepository';
import { readWaypoints } from './waypointRepository';

export type RecordCounts = Record<'waypoints' | 'routes' | 'tracks' | 'photos', number>;

const stoppedTrackSchema = z.object({
  name: nameSchema,
  state: z.literal('stopped'),
  startedAt: z.number(),
  distanceM: z.number(),
});

async function readValidRecords(transaction: SqlExecutor): Promise<RecordCounts> {
  const violations = await transaction.getRows<{ table: string }>('PRAGMA foreign_key_check');
  if (violations.length > 0) throw new Error(`Table ${violations[0].table} refers to a missing row.`);

  const folders = z.array(folderSchema).parse(await readFolders(transaction));
  if (flattenFolderTree(folders).length !== folders.length) throw new Error('The folders contain a cycle.');
  const layers = z.array(layerSchema).parse(await readLayers(transaction));
  if (!layers.some(({ id }) => id === DEFAULT_LAYER_ID)) throw new Error('The default layer is missing.');
  assertValidSettings(await readSettings(transaction));
  await readLocalGrids(transaction, await readCustomDatums(transaction));
  await readTeams(transaction);
  await readReckoning(transaction);

  return {
    waypoints: z.array(waypointSchema).parse(await readWaypoints(transaction)).length,
    routes: z.array(routeSchema).parse(await readRoutes(transaction)).length,
    tracks: z.array(stoppedTrackSchema).parse(await readTracks(transaction)).length,
    photos: z.array(photoSchema).parse(await readPhotos(transaction)).length,
  };
}

/** Reads the restored rows as a launch would, so that a backup cannot leave the app unable to start. */
export async function validateRestoredData(transaction: SqlExecutor): Promise<RecordCounts> {
  try {
    return await readValidRecords(transaction);
  } catch (error) {
    throw new BackupError('damaged', `The backup has an invalid record: ${error}`);
  }
}
