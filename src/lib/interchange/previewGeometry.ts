import type { Position } from '../geodesy';
import type { FileContent } from './types';

const MAX_MARKER_COUNT = 300;
const MAX_LINE_COUNT = 200;
const MAX_VERTEX_COUNT = 4000;

export type PreviewGeometry = {
  markers: { position: Position; label: string }[];
  lines: Position[][];
  positions: Position[];
};

/** Keeps about `count` evenly spaced items, including the first and the last. */
function sampleEvenly<Item>(items: readonly Item[], count: number): Item[] {
  const step = Math.ceil(items.length / count);
  return items.filter((_, index) => index % step === 0 || index === items.length - 1);
}

/** Thins `content` to what a small map can draw at once. */
export function buildPreviewGeometry({ waypoints, routes, tracks }: FileContent): PreviewGeometry {
  const markers = sampleEvenly(waypoints, MAX_MARKER_COUNT).map(({ position, name }) => ({ position, label: name }));
  const allLines: { position: Position }[][] = [
    ...routes.map(({ points }) => points),
    ...tracks.flatMap(({ segments }) => segments),
  ];
  const drawnLines = sampleEvenly(
    allLines.filter((points) => points.length > 1),
    MAX_LINE_COUNT,
  );
  const lines = drawnLines.map((points) =>
    sampleEvenly(points, MAX_VERTEX_COUNT / drawnLines.length).map(({ position }) => position),
  );
  return { markers, lines, positions: [...markers.map(({ position }) => position), ...lines.flat()] };
}
