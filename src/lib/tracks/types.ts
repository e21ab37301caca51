import type { Position } from '../geodesy';

export type TrackTotals = {
  distanceM: number;
  climbM: number;
  /** Excludes pauses and gaps. */
  durationMs: number;
  pointCount: number;
  vertexCount: number;
};

export type Track = TrackTotals & {
  id: string;
  name: string;
  state: 'recording' | 'paused' | 'stopped';
  startedAt: number;
  endedAt: number | null;
  /** The times that a running recording received no usable fix, and their total length. */
  gapCount: number;
  gapDurationMs: number;
};

/** A position as it was measured. Imported points can lack time and accuracy. */
export type TrackPoint = {
  position: Position;
  timeMs: number | null;
  /** Above mean sea level. */
  altitudeM: number | null;
  accuracyM: number | null;
  /** Increases after each pause or gap. */
  segmentIndex: number;
};

/** A vertex of a track's outline: the filtered line that is measured, drawn and followed back. */
export type TrackVertex = {
  position: Position;
  altitudeM: number | null;
  /** From the start of the track. */
  distanceM: number;
  segmentIndex: number;
};
