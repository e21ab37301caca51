import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

/** Interpolates linearly between the values of `stops`, whose keys are whole zoom levels. */
export function interpolateByZoom(
  stops: Record<number, number | string | ExpressionSpecification>,
): ExpressionSpecification {
  const zoomsAndValues = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['linear'], ['zoom'], ...zoomsAndValues] as ExpressionSpecification;
}

/** Matches features whose `class` property is one of `classes`. */
export function matchClass(...classes: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}
