import { SQUARE_SIZE_M } from '../coordinates/squareDigits';
import { projectToWorld } from '../map/mercator';
import type { Point, Viewport } from '../map/types';
import { getWorldSize } from '../map/viewport';
import type { GridLine, GridOverlay } from './types';

/** As on a paper sheet, the two `principal` digits (tens and units of kilometres) are large and the rest small. */
export type EdgeLabelText = { prefix: string; principal: string; suffix: string };

/** `x` and `y` are the label's centre on the screen, which lies on `line`. */
export type EdgeLabel = Point & EdgeLabelText & { line: GridLine };

/** The screen coordinates of the row of labels (`top`), of the columns, and of the columns' lower end. */
export type LabelFrame = { top: number; left: number; right: number; bottom: number };

/** The least distance between two labels, in screen points. */
const MIN_LABEL_DISTANCE = { x: 36, y: 26 };
const MIN_FULL_LABEL_DISTANCE = { x: 50, y: 26 };

export function formatEdgeLabel(
  valueM: number,
  { intervalM, hasSquareLetters }: Pick<GridOverlay, 'intervalM' | 'hasSquareLetters'>,
): EdgeLabelText {
  // A lettered reference counts from its square's south-west corner, also where the grid's values are negative.
  const writtenM = hasSquareLetters ? valueM - Math.floor(valueM / SQUARE_SIZE_M) * SQUARE_SIZE_M : valueM;
  const hectometres = String(Math.abs(writtenM) / 100).padStart(3, '0');
  return {
    prefix: (writtenM < 0 ? '−' : '') + hectometres.slice(0, -3),
    principal: hectometres.slice(-3, -1),
    suffix: intervalM === 100 ? hectometres.slice(-1) : '',
  };
}

/** Finds where a line crosses `point[axis] = value` at more than 45°, and returns the other coordinate. */
function findCrossing(points: Point[], axis: keyof Point, value: number): number | null {
  const otherAxis = axis === 'x' ? 'y' : 'x';
  for (let index = 1; index < points.length; index++) {
    const [start, end] = [points[index - 1], points[index]];
    if (start[axis] < value === end[axis] < value) continue;
    const slope = (end[otherAxis] - start[otherAxis]) / (end[axis] - start[axis]);
    if (Math.abs(slope) <= 1) return start[otherAxis] + slope * (value - start[axis]);
  }
  return null;
}

/**
 * Labels lines along the top and the left of `frame`. Across a zone boundary the northings differ, so the lines of
 * the other zone are labelled on the right.
 */
export function placeEdgeLabels(overlay: GridOverlay, viewport: Viewport, frame: LabelFrame): EdgeLabel[] {
  if (overlay.intervalM === SQUARE_SIZE_M && overlay.hasSquareLetters) return [];
  const center = projectToWorld(viewport.center);
  const worldSize = getWorldSize(viewport.zoom);
  const origin = { x: center.x - viewport.width / 2 / worldSize, y: center.y - viewport.height / 2 / worldSize };
  const minDistance = overlay.hasSquareLetters ? MIN_LABEL_DISTANCE : MIN_FULL_LABEL_DISTANCE;
  const labels: EdgeLabel[] = [];

  function labelEdge(lines: GridLine[], axis: keyof Point, edge: number): void {
    const otherAxis = axis === 'x' ? 'y' : 'x';
    for (const line of lines) {
      const crossing = findCrossing(line.points, axis, origin[axis] + edge / worldSize);
      if (crossing === null) continue;
      const offset = (crossing - origin[otherAxis]) * worldSize;
      const { x, y } = axis === 'x' ? { x: edge, y: offset } : { x: offset, y: edge };
      if (x < frame.left || x > viewport.width - frame.left || y < frame.top || y > frame.bottom) continue;
      if (labels.some((label) => Math.abs(label.x - x) < minDistance.x && Math.abs(label.y - y) < minDistance.y))
        continue;
      const text = formatEdgeLabel(line.valueM, overlay);
      // A polar grid can run at any angle, so a label on the other axis's edge names its axis.
      const isOnUsualEdge = (line.axis === 'easting') === (axis === 'y');
      const axisLetter = isOnUsualEdge ? '' : line.axis[0].toUpperCase();
      labels.push({ x, y, line, ...text, suffix: text.suffix + axisLetter });
    }
  }

  labelEdge(overlay.lines, 'y', frame.top);
  const topLabelCount = labels.length;
  labelEdge(overlay.lines, 'x', frame.left);
  const leftZoneNames = new Set(labels.slice(topLabelCount).map(({ line }) => line.zoneName));
  labelEdge(
    overlay.lines.filter(({ zoneName }) => !leftZoneNames.has(zoneName)),
    'x',
    frame.right,
  );
  return labels;
}
