import { clamp } from '../math/clamp';
import { getBoundingRect, getBoxCorners, getDistanceToBox, rotatePoint, type TextBox } from './quad';
import type { Point, Rect, Size } from './types';

/** Shows a photo in a view: scaled, rotated clockwise, and with the photo's point `focus` at the view's centre. */
export type Placement = { focus: Point; scale: number; angleRad: number };

/** A strip of a photo. `textStart` and `textEnd` are measured from the strip's left edge. */
export type Crop = { placement: Placement; viewHeight: number; textStart: number; textEnd: number };

/**
 * Paper shown before and after a crop's text, in text heights. It holds more than one
 * character, so that a digit which recognition dropped at either end is still in view.
 */
const CROP_END_MARGIN_HEIGHTS = 1.2;
/** The height of a crop, in text heights. */
const CROP_HEIGHTS = 1.7;
/** Paper shown around the boxes of an overview, in text heights. */
const OVERVIEW_MARGIN_HEIGHTS = 1.2;
/** An overview enlarges smaller text to this height, in points, as far as its boxes fit. */
const OVERVIEW_TEXT_HEIGHT = 14;

/** Returns where `box` appears, with its centre measured from the view's centre. */
export function transformBox(box: TextBox, { focus, scale, angleRad }: Placement): TextBox {
  return {
    center: rotatePoint({ x: (box.center.x - focus.x) * scale, y: (box.center.y - focus.y) * scale }, angleRad),
    width: box.width * scale,
    height: box.height * scale,
    angleRad: box.angleRad + angleRad,
  };
}

export function getPhotoBox({ width, height }: Size): TextBox {
  return { center: { x: width / 2, y: height / 2 }, width, height, angleRad: 0 };
}

/** Fills the view's width with the photo as far as all of `boxes` stay visible. Without boxes, shows its whole width. */
export function computeOverviewPlacement(photo: Size, view: Size, boxes: TextBox[]): Placement {
  if (boxes.length === 0) return { focus: getPhotoBox(photo).center, scale: view.width / photo.width, angleRad: 0 };

  const bounds = getBoundingRect(boxes.flatMap(getBoxCorners));
  const textHeight = Math.max(1, ...boxes.map((box) => box.height));
  const margin = textHeight * OVERVIEW_MARGIN_HEIGHTS;
  const containScale = Math.min(view.width / photo.width, view.height / photo.height);
  const preferredScale = Math.max(view.width / photo.width, OVERVIEW_TEXT_HEIGHT / textHeight);
  const boundsScale = Math.min(view.width / (bounds.width + 2 * margin), view.height / (bounds.height + 2 * margin));
  const scale = Math.max(containScale, Math.min(preferredScale, boundsScale));
  const focus = {
    x: clampFocus(bounds.left + bounds.width / 2, photo.width, view.width / scale),
    y: clampFocus(bounds.top + bounds.height / 2, photo.height, view.height / scale),
  };
  return { focus, scale, angleRad: 0 };
}

/** Levels the text of `box` and sets it at the start of a strip `viewWidth` wide. */
export function computeCrop(box: TextBox, viewWidth: number, maxTextHeight: number): Crop {
  const croppedWidth = box.width + 2 * CROP_END_MARGIN_HEIGHTS * box.height;
  const scale = Math.min(maxTextHeight / box.height, viewWidth / croppedWidth);
  const shift = rotatePoint({ x: (viewWidth / scale - croppedWidth) / 2, y: 0 }, box.angleRad);
  const focus = { x: box.center.x + shift.x, y: box.center.y + shift.y };
  const textStart = CROP_END_MARGIN_HEIGHTS * box.height * scale;
  return {
    placement: { focus, scale, angleRad: -box.angleRad },
    viewHeight: box.height * scale * CROP_HEIGHTS,
    textStart,
    textEnd: textStart + box.width * scale,
  };
}

/** Returns the whole pixels of the photo that a view shows at `placement`. */
export function getVisibleRect(photo: Size, view: Size, { focus, scale, angleRad }: Placement): Rect {
  const visibleBox = { center: focus, width: view.width / scale, height: view.height / scale, angleRad: -angleRad };
  const bounds = getBoundingRect(getBoxCorners(visibleBox));
  const [left, top] = [Math.max(0, Math.floor(bounds.left)), Math.max(0, Math.floor(bounds.top))];
  return {
    left,
    top,
    width: Math.min(photo.width, Math.ceil(bounds.left + bounds.width)) - left,
    height: Math.min(photo.height, Math.ceil(bounds.top + bounds.height)) - top,
  };
}

/** Keeps the visible span inside the photo, or centres a photo that is smaller than the span. */
function clampFocus(focus: number, photoLength: number, visibleLength: number): number {
  if (visibleLength >= photoLength) return photoLength / 2;
  return clamp(focus, visibleLength / 2, photoLength - visibleLength / 2);
}

/** Returns the index of the box nearest to `point`, or -1 if none is within `maxDistance`. */
export function findNearestBoxIndex(point: Point, boxes: TextBox[], maxDistance: number): number {
  const distances = boxes.map((box) => getDistanceToBox(point, box));
  return distances.indexOf(Math.min(maxDistance, ...distances));
}
