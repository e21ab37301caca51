import { shortenName } from './fields';
import { ImportError, MAX_POINT_COUNT } from './importError';
import type { FileContent, FileRoutePoint, FileTrackPoint, SkippedRow } from './types';

const MAX_SKIPPED_TEXT_LENGTH = 80;

/** Accumulates the records of one import and enforces the point limit. */
export type Collector = {
  content: FileContent;
  skippedRows: SkippedRow[];
  /** Call it for each point before reading it. Returns the point's number, counted from 1. */
  countPoint: () => number;
  /** Omits a route without points. */
  addRoute: (name: string, points: FileRoutePoint[]) => void;
  /** Omits empty segments, and a track without points. */
  addTrack: (name: string, segments: FileTrackPoint[][]) => void;
  skipRow: (row: SkippedRow) => void;
};

export function createCollector(): Collector {
  const content: FileContent = { waypoints: [], routes: [], tracks: [] };
  const skippedRows: SkippedRow[] = [];
  let pointCount = 0;
  return {
    content,
    skippedRows,
    countPoint() {
      if (pointCount === MAX_POINT_COUNT) throw new ImportError('tooManyPoints');
      return ++pointCount;
    },
    addRoute(name, points) {
      if (points.length > 0) content.routes.push({ name: shortenName(name), points });
    },
    addTrack(name, allSegments) {
      const segments = allSegments.filter((segment) => segment.length > 0);
      if (segments.length > 0) content.tracks.push({ name: shortenName(name), segments });
    },
    skipRow({ name = '', text, ...row }) {
      skippedRows.push({ ...row, name: shortenName(name), text: text?.slice(0, MAX_SKIPPED_TEXT_LENGTH) });
    },
  };
}
