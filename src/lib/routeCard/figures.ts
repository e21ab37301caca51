import { layOutProfile } from '../elevation/profileLayout';
import { computeScaleBar } from '../map/scaleBar';
import type { Point, Viewport } from '../map/types';
import { projectToScreen } from '../map/viewport';
import { sketchLines } from '../routes';
import { html, type Html } from './html';
import { PROFILE_HEIGHT } from './pagination';
import type { RouteCardContent } from './types';

const FIGURE_WIDTH = 690;
const SKETCH_PADDING = 36;
const MARKER_RADIUS = 8;
const PLOT_MARGINS = { top: 24, left: 56, right: 32, bottom: 22 };

function renderFigure(caption: string, height: number, drawing: Html): Html {
  return html`<figure>
    <figcaption>${caption}</figcaption>
    <svg viewBox="0 0 ${FIGURE_WIDTH} ${height}" height="${height}">${drawing}</svg>
  </figure>`;
}

/** Numbers the stops as the table does, and omits a marker that would cover an earlier one. */
function renderMarkers(points: readonly Point[]): Html[] {
  const drawnPoints: Point[] = [];
  return points.flatMap(({ x, y }, stopIndex) => {
    if (drawnPoints.some((point) => Math.hypot(point.x - x, point.y - y) < 2 * MARKER_RADIUS)) return [];
    drawnPoints.push({ x, y });
    const [fill, textFill] = stopIndex === 0 ? ['black', 'white'] : ['white', 'black'];
    return html`<g transform="translate(${x.toFixed(1)} ${y.toFixed(1)})">
      <circle r="${MARKER_RADIUS}" fill="${fill}" stroke="black" />
      <text y="3.2" fill="${textFill}" font-size="9" font-weight="700" text-anchor="middle">${stopIndex}</text>
    </g>`;
  });
}

function renderScaleBar(viewport: Viewport, { unitSystem, formatLength }: RouteCardContent): Html {
  const { width, ...length } = computeScaleBar(viewport, unitSystem);
  return html`<g transform="translate(12 ${viewport.height - 10})">
    <path d="M0 -5V0H${width.toFixed(1)}V-5" fill="none" stroke="black" stroke-width="1.5" />
    <text x="${(width + 6).toFixed(1)}">${formatLength({ ...length, fractionDigits: 0 })}</text>
  </g>`;
}

export function renderSketch(content: RouteCardContent, height: number): Html {
  const { legs } = content.measurement;
  const paths = legs.map((leg) => leg.path);
  const { viewport, pathData } = sketchLines(paths, { width: FIGURE_WIDTH, height }, SKETCH_PADDING);
  const stopPoints = [legs[0].from, ...legs.map((leg) => leg.to)].map(({ position }) =>
    projectToScreen(position, viewport),
  );
  const drawing = html`<path d="${pathData}" fill="none" stroke="black" stroke-width="1.8" stroke-linejoin="round" />
    ${renderMarkers(stopPoints)} ${renderScaleBar(viewport, content)}
    <g transform="translate(${FIGURE_WIDTH - 16} 18)">
      <text font-weight="700" text-anchor="middle">${content.labels.trueNorth}</text>
      <path d="M0 4L6 26L0 21L-6 26Z" />
    </g>`;
  return renderFigure(content.labels.sketch, height, drawing);
}

/** Returns null when the route has no terrain. */
export function renderProfile({ measurement, unitSystem, labels, formatLength }: RouteCardContent): Html | null {
  const width = FIGURE_WIDTH - PLOT_MARGINS.left - PLOT_MARGINS.right;
  const height = PROFILE_HEIGHT - PLOT_MARGINS.top - PLOT_MARGINS.bottom;
  const layout = layOutProfile(measurement.profile, { width, height, unitSystem });
  if (!layout) return null;

  const stopXs = [0, ...measurement.legs.map((leg) => leg.cumulativeDistanceM)].map(layout.getX);
  const elevationAxis = layout.elevationTicks.map(
    (tick) =>
      html`<path d="M0 ${tick.offset}H${width}" stroke="black" stroke-width="0.3" />
        <text x="-6" y="${tick.offset + 3}" text-anchor="end">${formatLength(tick)}</text>`,
  );
  const distanceAxis = layout.distanceTicks.map(
    (tick) =>
      html`<path d="M${tick.offset} ${height}v4" stroke="black" />
        <text x="${tick.offset}" y="${height + 15}" text-anchor="middle">${formatLength(tick)}</text>`,
  );
  const stopLines = stopXs.map(
    (x) => html`<path d="M${x} -4V${height}" stroke="black" stroke-width="0.5" stroke-dasharray="2 3" />`,
  );
  const drawing = html`<g transform="translate(${PLOT_MARGINS.left} ${PLOT_MARGINS.top})">
    ${elevationAxis} ${distanceAxis} ${stopLines}
    <path d="M0 ${height}H${width}" stroke="black" />
    <path d="${layout.linePath}" fill="none" stroke="black" stroke-width="1.8" stroke-linejoin="round" />
    ${renderMarkers(stopXs.map((x) => ({ x, y: -PLOT_MARGINS.top / 2 })))}
  </g>`;
  return renderFigure(labels.elevation, PROFILE_HEIGHT, drawing);
}
