import type { Point, Quad, Rect, Size } from './types';

export function convertRectToQuad({ left, top, width, height }: Rect): Quad {
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
}

export function getBoundingRect(points: readonly Point[]): Rect {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

/** A rectangle rotated clockwise about its centre. */
export type TextBox = Size & { center: Point; angleRad: number };

/** Returns the smallest box that contains `points` and whose long axis has the direction `angleRad`. */
export function encloseInBox(points: readonly Point[], angleRad: number): TextBox {
  const { left, top, width, height } = getBoundingRect(points.map((point) => rotatePoint(point, -angleRad)));
  return { center: rotatePoint({ x: left + width / 2, y: top + height / 2 }, angleRad), width, height, angleRad };
}

/** Returns the direction in which the text of `quad` runs, clockwise from the x axis. */
export function getTextAngleRad([topStart, topEnd, bottomEnd, bottomStart]: Quad): number {
  return Math.atan2(
    topEnd.y - topStart.y + bottomEnd.y - bottomStart.y,
    topEnd.x - topStart.x + bottomEnd.x - bottomStart.x,
  );
}

export function getBoxCorners({ center, width, height, angleRad }: TextBox): Quad {
  const getCorner = (xSign: number, ySign: number): Point => {
    const offset = rotatePoint({ x: (xSign * width) / 2, y: (ySign * height) / 2 }, angleRad);
    return { x: center.x + offset.x, y: center.y + offset.y };
  };
  return [getCorner(-1, -1), getCorner(1, -1), getCorner(1, 1), getCorner(-1, 1)];
}

/** Returns the part of `quad` between two fractions of its length. */
export function sliceQuad([topStart, topEnd, bottomEnd, bottomStart]: Quad, start: number, end: number): Quad {
  return [
    interpolatePoint(topStart, topEnd, start),
    interpolatePoint(topStart, topEnd, end),
    interpolatePoint(bottomStart, bottomEnd, end),
    interpolatePoint(bottomStart, bottomEnd, start),
  ];
}

/** Rotates clockwise about the origin, with y pointing down. */
export function rotatePoint({ x, y }: Point, angleRad: number): Point {
  const [sine, cosine] = [Math.sin(angleRad), Math.cos(angleRad)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the distance from `point` to the edge of `box`, or 0 inside it. */
export function getDistanceToBox(point: Point, { center, width, height, angleRad }: TextBox): number {
  const { x, y } = rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -angleRad);
  return Math.hypot(Math.max(0, Math.abs(x) - width / 2), Math.max(0, Math.abs(y) - height / 2));
}
