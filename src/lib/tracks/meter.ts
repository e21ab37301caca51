/**
 * Measures a track one point at a time, in constant time and memory. Summing the raw points would count the
 * receiver's noise, so distance and climb accrue only in steps that are longer than that noise.
 */
import type { Position } from '../geodesy';
import { findCorner } from '../path/simplifyPath';
import { followSlope, type Slope } from './climb';
import { computeNearbyDistanceM, type Estimate, smoothEstimate } from './smoothing';
import type { TrackPoint, TrackTotals, TrackVertex } from './types';

type OpenSegment = {
  lastPoint: TrackPoint;
  /** The last point that was not a spike. */
  acceptedPoint: TrackPoint;
  hasSkippedSpike: boolean;
  estimate: Estimate;
  /** The last vertex, from which the next step is measured. */
  anchor: { position: Position; timeMs: number | null; accuracyM: number };
  /** The vertex before the anchor. */
  previousAnchorPosition: Position;
  /** The estimates since the anchor while moving, among which a corner is looked for. */
  stepPositions: Position[];
  isMoving: boolean;
  slope: Slope | null;
};

/** `segment` is null before the first point and after a pause or a gap. */
export type TrackMeter = { totals: TrackTotals; segment: OpenSegment | null };

/** The next state, and the vertices that it adds to the outline. */
export type Measurement = { meter: TrackMeter; vertices: TrackVertex[] };

export const EMPTY_METER: TrackMeter = {
  totals: { distanceM: 0, climbM: 0, durationMs: 0, pointCount: 0, vertexCount: 0 },
  segment: null,
};

/** Phones report optimistic accuracies, and most files report none. */
const MIN_ACCURACY_M = 4;
/** Thresholds in multiples of the accuracy. Leaving a standstill takes a longer step, which drift does not reach. */
const MOVING_STEP = 4;
const STANDSTILL_STEP = 5;
const CORNER_OFFSET = 1.3;
const SPIKE_DISTANCE = 5;
const MIN_BEND_DETOUR = 0.3;
/** In multiples of the distance by which the estimate trails the last point. */
const MAX_BEND_ALLOWANCE = 1.5;
/** A slope reverses after the first plus the second times the reported accuracy. */
const MIN_SLOPE_REVERSAL_M = 10;
const SLOPE_REVERSAL = 1.4;
/** A step that takes longer than it would at this speed ends in a standstill, unless it turned a corner. */
const MIN_MOVING_SPEED_MPS = 0.4;
const MAX_STEP_POSITION_COUNT = 30;
const MAX_SPIKE_INTERVAL_MS = 6_000;
/** Points without times were drawn and not measured, so they have no noise to filter. */
const DRAWN_STEP_M = 3;

const getAccuracyM = (point: TrackPoint): number => Math.max(MIN_ACCURACY_M, point.accuracyM ?? 0);

function getElapsedMs(start: { timeMs: number | null }, end: TrackPoint): number | null {
  return start.timeMs === null || end.timeMs === null ? null : Math.max(0, end.timeMs - start.timeMs);
}

/**
 * Smoothing and stepping both cut bends. The path is longer than its steps by about as much as two steps are longer
 * than their common chord (Richardson extrapolation). Drawn and sparse points have no lag, and get no allowance.
 */
function computeStepLengthM({ previousAnchorPosition, anchor, estimate, lastPoint }: OpenSegment): number {
  const stepM = computeNearbyDistanceM(anchor.position, estimate.position);
  const previousStepM = computeNearbyDistanceM(previousAnchorPosition, anchor.position);
  const detourM = previousStepM + stepM - computeNearbyDistanceM(previousAnchorPosition, estimate.position);
  const allowanceM = detourM - MIN_BEND_DETOUR * getAccuracyM(lastPoint);
  if (allowanceM <= 0) return stepM;
  const lagM = computeNearbyDistanceM(estimate.position, lastPoint.position);
  return stepM + Math.min(allowanceM, MAX_BEND_ALLOWANCE * lagM);
}

/** Ends a step at `segment.estimate`. */
function addVertex(totals: TrackTotals, segment: OpenSegment): Measurement & { meter: { segment: OpenSegment } } {
  const { estimate, anchor, lastPoint } = segment;
  const reversalM = MIN_SLOPE_REVERSAL_M + SLOPE_REVERSAL * (lastPoint.accuracyM ?? 0);
  const { slope, climbM } =
    estimate.altitudeM === null
      ? { slope: segment.slope, climbM: 0 }
      : followSlope(segment.slope, estimate.altitudeM, reversalM);
  const distanceM = totals.distanceM + computeStepLengthM(segment);
  return {
    meter: {
      totals: { ...totals, distanceM, climbM: totals.climbM + climbM, vertexCount: totals.vertexCount + 1 },
      segment: {
        ...segment,
        slope,
        stepPositions: [],
        previousAnchorPosition: anchor.position,
        anchor: { position: estimate.position, timeMs: lastPoint.timeMs, accuracyM: getAccuracyM(lastPoint) },
      },
    },
    vertices: [{ ...estimate, distanceM, segmentIndex: lastPoint.segmentIndex }],
  };
}

function findStepCorner({ anchor, stepPositions, estimate, lastPoint }: OpenSegment): Position | null {
  return findCorner(anchor.position, stepPositions, estimate.position, CORNER_OFFSET * getAccuracyM(lastPoint));
}

/** As `addVertex`, by way of the corner that the step would otherwise cut, if there is one. */
function addStep(totals: TrackTotals, segment: OpenSegment): Measurement {
  const { estimate } = segment;
  const corner = findStepCorner(segment);
  if (corner === null) return addVertex(totals, segment);

  const toCorner = addVertex(totals, { ...segment, estimate: { ...estimate, position: corner } });
  const toEnd = addVertex(toCorner.meter.totals, { ...toCorner.meter.segment, estimate });
  return { meter: toEnd.meter, vertices: [...toCorner.vertices, ...toEnd.vertices] };
}

function openSegment(totals: TrackTotals, point: TrackPoint): Measurement {
  const { position, altitudeM, timeMs } = point;
  return addVertex(totals, {
    lastPoint: point,
    acceptedPoint: point,
    hasSkippedSpike: false,
    estimate: { position, altitudeM },
    anchor: { position, timeMs, accuracyM: getAccuracyM(point) },
    previousAnchorPosition: position,
    stepPositions: [],
    isMoving: timeMs === null,
    slope: null,
  });
}

/** A sudden jump is ignored once. If the next point is as far away, the movement was real. */
function isSpike({ acceptedPoint, hasSkippedSpike }: OpenSegment, point: TrackPoint): boolean {
  const elapsedMs = getElapsedMs(acceptedPoint, point);
  if (hasSkippedSpike || elapsedMs === null || elapsedMs > MAX_SPIKE_INTERVAL_MS) return false;
  return computeNearbyDistanceM(acceptedPoint.position, point.position) > SPIKE_DISTANCE * getAccuracyM(point);
}

function acceptPoint(segment: OpenSegment, point: TrackPoint): OpenSegment {
  const elapsedMs = getElapsedMs(segment.acceptedPoint, point) ?? Infinity;
  const estimate = smoothEstimate(segment.estimate, point, elapsedMs, getAccuracyM(point));
  return { ...segment, lastPoint: point, acceptedPoint: point, hasSkippedSpike: false, estimate };
}

function getMinStepM({ anchor, lastPoint, isMoving }: OpenSegment): number {
  if (lastPoint.timeMs === null) return DRAWN_STEP_M;
  const accuracyM = getAccuracyM(lastPoint);
  // While the receiver settles, the position moves by as much as its accuracy improves.
  const settlingM = 2 * Math.max(0, anchor.accuracyM - accuracyM);
  return (isMoving ? MOVING_STEP : STANDSTILL_STEP) * accuracyM + settlingM;
}

function measureStep(totals: TrackTotals, segment: OpenSegment): Measurement {
  const minStepM = getMinStepM(segment);
  if (computeNearbyDistanceM(segment.anchor.position, segment.estimate.position) >= minStepM) {
    return addStep(totals, { ...segment, isMoving: true });
  }
  if (!segment.isMoving) return { meter: { totals, segment }, vertices: [] };

  const stepDurationMs = getElapsedMs(segment.anchor, segment.lastPoint) ?? 0;
  if (stepDurationMs > (minStepM / MIN_MOVING_SPEED_MPS) * 1000)
    return addStep(totals, { ...segment, isMoving: findStepCorner(segment) !== null });
  const stepPositions = [...segment.stepPositions.slice(1 - MAX_STEP_POSITION_COUNT), segment.estimate.position];
  return { meter: { totals, segment: { ...segment, stepPositions } }, vertices: [] };
}

/** Counts the unfinished step. The distance to the next point is not counted. */
export function closeSegment({ totals, segment }: TrackMeter): Measurement {
  if (!segment?.isMoving) return { meter: { totals, segment: null }, vertices: [] };
  const estimate = { ...segment.estimate, position: segment.lastPoint.position };
  const { meter, vertices } = addVertex(totals, { ...segment, estimate });
  return { meter: { totals: meter.totals, segment: null }, vertices };
}

export function measurePoint(meter: TrackMeter, point: TrackPoint): Measurement {
  const { segment } = meter;
  if (segment !== null && segment.lastPoint.segmentIndex !== point.segmentIndex) {
    const closed = closeSegment(meter);
    const opened = measurePoint(closed.meter, point);
    return { meter: opened.meter, vertices: [...closed.vertices, ...opened.vertices] };
  }

  const totals = { ...meter.totals, pointCount: meter.totals.pointCount + 1 };
  if (segment === null) return openSegment(totals, point);

  totals.durationMs += getElapsedMs(segment.lastPoint, point) ?? 0;
  if (isSpike(segment, point)) {
    return { meter: { totals, segment: { ...segment, lastPoint: point, hasSkippedSpike: true } }, vertices: [] };
  }
  return measureStep(totals, acceptPoint(segment, point));
}
