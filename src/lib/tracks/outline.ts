import type { ProfilePoint } from '../elevation/profile';
import type { Position } from '../geodesy';
import { simplifyPath } from '../path/simplifyPath';
import type { TrackVertex } from './types';

/** `breaks` join the end of each segment to the start of the next: the pauses and gaps. */
export type TrackLines = { segments: Position[][]; breaks: Position[][] };

const DRAWING_TOLERANCE_M = 2;

function splitIntoSegments(outline: readonly TrackVertex[]): Position[][] {
  const segments: Position[][] = [];
  outline.forEach(({ position, segmentIndex }, index) => {
    if (segmentIndex !== outline[index - 1]?.segmentIndex) segments.push([]);
    segments[segments.length - 1].push(position);
  });
  return segments;
}

export function buildTrackLines(outline: readonly TrackVertex[]): TrackLines {
  const segments = splitIntoSegments(outline).map((segment) => simplifyPath(segment, DRAWING_TOLERANCE_M));
  const breaks = segments.slice(1).map((segment, index) => [segments[index][segments[index].length - 1], segment[0]]);
  return { segments, breaks };
}

export function buildTrackProfile(outline: readonly TrackVertex[]): ProfilePoint[] {
  return outline.map(({ distanceM, altitudeM }) => ({ distanceM, elevationM: altitudeM }));
}
