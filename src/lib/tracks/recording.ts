import { getSeaLevelAltitudeM } from '../altitude/altitudes';
import { type Fix, MAX_USABLE_ACCURACY_M } from '../location/fix';
import { closeSegment, EMPTY_METER, type Measurement, measurePoint, type TrackMeter } from './meter';
import { computeNearbyDistanceM } from './smoothing';
import type { Track, TrackPoint, TrackVertex } from './types';

/** An unfinished track with what is needed to continue it. */
export type Recording = { track: Track; meter: TrackMeter; segmentIndex: number };

/** A recording's next state, with the rows that it adds. */
export type RecordingChange = { recording: Recording; points: TrackPoint[]; vertices: TrackVertex[] };

const LOG_DISTANCE_M = 5;
const LOG_INTERVAL_MS = 5_000;
/** A longer time without a usable fix is a gap: the path is unknown, so it adds no distance. */
export const MAX_RECEPTION_LOSS_MS = 60_000;
/** The same limit for the first fix after the app was ended. */
export const MAX_RESTART_LOSS_MS = 2 * LOG_INTERVAL_MS;

export function createRecording(id: string, name: string, nowMs: number): Recording {
  const track: Track = {
    ...EMPTY_METER.totals,
    id,
    name,
    state: 'recording',
    startedAt: nowMs,
    endedAt: null,
    gapCount: 0,
    gapDurationMs: 0,
  };
  return { track, meter: EMPTY_METER, segmentIndex: 0 };
}

function getLastPointTimeMs({ meter }: Recording): number | null {
  return meter.segment?.lastPoint.timeMs ?? null;
}

/** The time since the last point, unless that is a gap. */
function getUnloggedTimeMs(recording: Recording, nowMs: number): number {
  const elapsedMs = nowMs - (getLastPointTimeMs(recording) ?? nowMs);
  return elapsedMs > 0 && elapsedMs <= MAX_RECEPTION_LOSS_MS ? elapsedMs : 0;
}

/** The duration for a running timer. */
export function getElapsedTimeMs(recording: Recording, nowMs: number): number {
  return recording.track.durationMs + getUnloggedTimeMs(recording, nowMs);
}

function applyMeasurement(
  recording: Recording,
  { meter, vertices }: Measurement,
  points: TrackPoint[],
): RecordingChange {
  return { recording: { ...recording, meter, track: { ...recording.track, ...meter.totals } }, points, vertices };
}

function addGap(recording: Recording, durationMs: number): Recording {
  const { track, segmentIndex } = recording;
  return {
    ...recording,
    segmentIndex: segmentIndex + 1,
    track: { ...track, gapCount: track.gapCount + 1, gapDurationMs: track.gapDurationMs + durationMs },
  };
}

function isPointDue(lastPoint: TrackPoint, fix: Fix): boolean {
  // The absolute value keeps the recording running after the clock is set back.
  if (Math.abs(fix.timeMs - (lastPoint.timeMs ?? 0)) >= LOG_INTERVAL_MS) return true;
  return computeNearbyDistanceM(lastPoint.position, fix.position) >= LOG_DISTANCE_M;
}

/** Returns null for a fix that is not logged. More than `maxLossMs` since the last point starts a new segment. */
export function recordFix(recording: Recording, fix: Fix, maxLossMs = MAX_RECEPTION_LOSS_MS): RecordingChange | null {
  const lastPoint = recording.meter.segment?.lastPoint;
  if (recording.track.state !== 'recording' || fix.accuracyM > MAX_USABLE_ACCURACY_M) return null;
  if (lastPoint && !isPointDue(lastPoint, fix)) return null;

  const lossMs = fix.timeMs - (lastPoint?.timeMs ?? fix.timeMs);
  const continued = lossMs > maxLossMs ? addGap(recording, lossMs) : recording;
  const point: TrackPoint = {
    position: fix.position,
    timeMs: fix.timeMs,
    altitudeM: getSeaLevelAltitudeM(fix),
    accuracyM: fix.accuracyM,
    segmentIndex: continued.segmentIndex,
  };
  return applyMeasurement(continued, measurePoint(continued.meter, point), [point]);
}

/** Ends the open segment, if there is one, and changes the state. */
export function changeRecordingState(recording: Recording, state: Track['state'], nowMs: number): RecordingChange {
  const lossMs = nowMs - (getLastPointTimeMs(recording) ?? nowMs);
  const ended = lossMs > MAX_RECEPTION_LOSS_MS ? addGap(recording, lossMs) : recording;
  const totals = { ...recording.meter.totals, durationMs: getElapsedTimeMs(recording, nowMs) };
  const changed: Recording = {
    ...recording,
    segmentIndex: recording.segmentIndex + (recording.meter.segment ? 1 : 0),
    track: { ...ended.track, state, endedAt: state === 'stopped' ? nowMs : null },
  };
  return applyMeasurement(changed, closeSegment({ ...recording.meter, totals }), []);
}
