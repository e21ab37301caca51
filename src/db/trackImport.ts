import { closeSegment, EMPTY_METER, type Measurement, measurePoint, type TrackMeter } from '../lib/tracks/meter';
import type { Track, TrackPoint, TrackVertex } from '../lib/tracks/types';
import type { SqlExecutor } from './database';
import { insertTrackPoints, insertTrackVertices } from './trackPointRepository';
import { deleteTrack, writeTrack } from './trackRepository';

/** `startedAt` is used when no point has a time. A backup also gives the gaps, which the points do not tell from pauses. */
export type TrackHeader = Pick<Track, 'id' | 'name' | 'startedAt'> & Partial<Pick<Track, 'gapCount' | 'gapDurationMs'>>;

const POINTS_PER_BATCH = 500;

function measureBatch(startMeter: TrackMeter, points: readonly TrackPoint[]): Measurement {
  let meter = startMeter;
  const vertices: TrackVertex[] = [];
  for (const point of points) {
    const measurement = measurePoint(meter, point);
    meter = measurement.meter;
    vertices.push(...measurement.vertices);
  }
  return { meter, vertices };
}

/**
 * Stores a finished track, measured as a recording would be, in place of any track with the same id. `onProgress`
 * receives the number of points stored so far; throwing from it cancels the transaction.
 */
export async function insertTrack(
  transaction: SqlExecutor,
  { id, name, startedAt, gapCount = 0, gapDurationMs = 0 }: TrackHeader,
  points: readonly TrackPoint[],
  onProgress?: (pointCount: number) => void,
): Promise<Track> {
  const hasTime = (point: TrackPoint): boolean => point.timeMs !== null;
  const header = {
    id,
    name,
    state: 'stopped' as const,
    startedAt: points.find(hasTime)?.timeMs ?? startedAt,
    endedAt: points.findLast(hasTime)?.timeMs ?? null,
    gapCount,
    gapDurationMs,
  };
  await deleteTrack(transaction, id);
  await writeTrack(transaction, { ...header, ...EMPTY_METER.totals });

  let meter = EMPTY_METER;
  async function storeMeasurement(measurement: Measurement): Promise<void> {
    await insertTrackVertices(transaction, id, meter.totals.vertexCount, measurement.vertices);
    meter = measurement.meter;
  }
  for (let startIndex = 0; startIndex < points.length; startIndex += POINTS_PER_BATCH) {
    const batch = points.slice(startIndex, startIndex + POINTS_PER_BATCH);
    await insertTrackPoints(transaction, id, startIndex, batch);
    await storeMeasurement(measureBatch(meter, batch));
    onProgress?.(meter.totals.pointCount);
  }
  await storeMeasurement(closeSegment(meter));

  const track = { ...header, ...meter.totals };
  await writeTrack(transaction, track);
  return track;
}
