import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SqlExecutor } from '../db/database';
import { writeRoutes } from '../db/routeRepository';
import { insertTrack } from '../db/trackImport';
import { readTrackPoints } from '../db/trackPointRepository';
import { writeWaypoints } from '../db/waypointRepository';
import { toFileName } from '../lib/files/fileName';
import { planImport, type ImportPlan, type PlannedTrack } from '../lib/interchange/planImport';
import { runTask, throwIfAborted, yieldToEventLoop, type TaskOptions } from '../lib/interchange/runTask';
import type { FileContent, FileTrack } from '../lib/interchange/types';
import {
  collectWaypointsAndRoutes,
  EXPORT_MIME_TYPES,
  writeExportFile,
  type ExportOptions,
  type ExportSelection,
} from '../lib/interchange/writeExportFile';
import type { Track, TrackPoint } from '../lib/tracks/types';
import type { StoreDependencies } from './dependencies';
import type { RouteStore } from './routeStore';
import { shareNewFile } from './shareNewFile';
import type { TrackStore } from './trackStore';
import type { WaypointStore } from './waypointStore';

export type InterchangeState = {
  /** Changes nothing. `title` names the records that have no name. */
  planImport: (
    content: FileContent,
    options: { title: string; skipsDuplicates: boolean } & TaskOptions,
  ) => Promise<ImportPlan>;
  /** Stores the whole plan, or nothing when it rejects or is aborted. */
  commitImport: (plan: ImportPlan, folderId: string | null, options?: TaskOptions) => Promise<void>;
  shareExport: (selection: ExportSelection, options: ExportOptions) => Promise<void>;
};

export type InterchangeStore = StoreApi<InterchangeState>;

type Dependencies = Pick<StoreDependencies, 'clock' | 'database' | 'files' | 'i18n' | 'ids' | 'share'> & {
  waypoints: WaypointStore;
  routes: RouteStore;
  tracks: TrackStore;
};

const WAYPOINTS_PER_BATCH = 500;
const TRACK_POINTS_PER_PAGE = 2000;

function toFileTrack({ name, points }: PlannedTrack): FileTrack {
  const segments: TrackPoint[][] = [];
  points.forEach((point, index) => {
    if (point.segmentIndex !== points[index - 1]?.segmentIndex) segments.push([]);
    segments[segments.length - 1].push(point);
  });
  return { name, segments };
}

async function writePlan(
  transaction: SqlExecutor,
  plan: ImportPlan,
  startedAt: number,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const totalCount = plan.tracks.reduce((count, { points }) => count + points.length, plan.waypoints.length);
  function reportProgress(storedCount: number): void {
    throwIfAborted(signal);
    onProgress?.(storedCount / totalCount);
  }

  for (let start = 0; start < plan.waypoints.length; start += WAYPOINTS_PER_BATCH) {
    reportProgress(start);
    await writeWaypoints(transaction, plan.waypoints.slice(start, start + WAYPOINTS_PER_BATCH));
    await yieldToEventLoop(signal);
  }
  await writeRoutes(transaction, plan.routes);
  let storedCount = plan.waypoints.length;
  for (const { id, name, points } of plan.tracks) {
    await insertTrack(transaction, { id, name, startedAt }, points, (pointCount) =>
      reportProgress(storedCount + pointCount),
    );
    storedCount += points.length;
  }
  await yieldToEventLoop(signal);
}

export function createInterchangeStore(dependencies: Dependencies): InterchangeStore {
  const { clock, database, files, i18n, ids, waypoints, routes, tracks } = dependencies;

  async function readTracksWithPoints(headers: readonly Track[], signal?: AbortSignal): Promise<PlannedTrack[]> {
    const tracksWithPoints: PlannedTrack[] = [];
    for (const { id, name, pointCount } of headers) {
      const pages: TrackPoint[][] = [];
      for (let startIndex = 0; startIndex < pointCount; startIndex += TRACK_POINTS_PER_PAGE) {
        pages.push(await readTrackPoints(database, id, startIndex, TRACK_POINTS_PER_PAGE));
        await yieldToEventLoop(signal);
      }
      tracksWithPoints.push({ id, name, points: pages.flat() });
    }
    return tracksWithPoints;
  }

  return createStore<InterchangeState>(() => ({
    async planImport(content, { title, skipsDuplicates, signal }) {
      const pointCounts = new Set(content.tracks.map(({ segments }) => segments.flat().length));
      const similarTracks = tracks.getState().tracks.filter(({ pointCount }) => pointCounts.has(pointCount));
      const stored = {
        waypoints: waypoints.getState().waypoints,
        routes: routes.getState().routes,
        tracks: await readTracksWithPoints(similarTracks, signal),
      };
      const task = planImport(content, {
        stored,
        skipsDuplicates,
        title,
        getRouteEndName: (name, end) => i18n.t(`interchange:routeEnds.${end}`, { name }),
        createId: ids.createId,
        nowMs: clock.getNowMs(),
      });
      return runTask(task, signal);
    },

    async commitImport(plan, folderId, options = {}) {
      const filedPlan = { ...plan, waypoints: plan.waypoints.map((waypoint) => ({ ...waypoint, folderId })) };
      await database.runTransaction((transaction) => writePlan(transaction, filedPlan, clock.getNowMs(), options));
      await waypoints.getState().reload();
      await Promise.all([routes.getState().load(), tracks.getState().load()]);
    },

    async shareExport(selection, options) {
      const content = {
        ...collectWaypointsAndRoutes(selection, waypoints.getState().waypointsById),
        tracks: (await readTracksWithPoints(selection.tracks ?? [], options.signal)).map(toFileTrack),
      };
      const text = await writeExportFile(content, options);
      await shareNewFile(dependencies, {
        name: toFileName(options.title, options.format),
        mimeType: EXPORT_MIME_TYPES[options.format],
        write: (uri) => files.write(uri, text),
      });
    },
  }));
}
