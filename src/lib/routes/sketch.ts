import type { Position } from '../geodesy';
import type { MapSize, Viewport } from '../map/types';
import { fitCamera, projectToScreen } from '../map/viewport';

/** `pathData` is SVG path data in the coordinates of `viewport`, with true north up. */
export type Sketch = { viewport: Viewport; pathData: string };

/** Fits `lines`, which hold at least one position, into `size`. */
export function sketchLines(lines: readonly (readonly Position[])[], size: MapSize, padding: number): Sketch {
  const viewport = { ...fitCamera(lines.flat(), size, padding), ...size };
  const subpaths = lines.map((line) => {
    const points = line.map((position) => projectToScreen(position, viewport));
    return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  });
  return { viewport, pathData: subpaths.join('') };
}
