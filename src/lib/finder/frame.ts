import { clamp } from '../math/clamp';
import type { Attitude } from '../orientation/attitude';
import type { Point } from '../photoGeometry/types';
import { type Lens, computeEdgeArrowPose, computeHorizonPose, projectDirection, type ScreenPose } from './projection';
import type { Sighting } from './sightings';

/** `anchor` is where the point is in the picture; `x` and `y` are the top left corner of its label. */
type Placement = Point & { anchor: Point };
export type LabelPlacement = Placement & { id: string };

export type FinderFrame = {
  labels: LabelPlacement[];
  /** Points in view for whose labels there is no room. */
  unlabelledCount: number;
  /** Present while the target is outside the view. */
  arrow: ScreenPose | null;
  horizon: ScreenPose;
};

/** `sightings` is in order of priority and excludes `target`. */
export type FinderScene = { sightings: readonly Sighting[]; target: Sighting | null; lens: Lens };

export const LABEL_SIZE = { width: 132, height: 52 };
export const ARROW_SIZE = 56;

const MAX_LABEL_COUNT = 10;
/** After this many points without room the view counts as full, which bounds the cost of a frame. */
const MAX_FAILED_PLACEMENTS = 50;
const GAP = 6;
const MIN_STEM_LENGTH = 22;
const ROW_HEIGHT = LABEL_SIZE.height + GAP;
const FIRST_ROW_ABOVE = -MIN_STEM_LENGTH - LABEL_SIZE.height;

/** The top of a label relative to its anchor, in order of preference: the sky first, as it hides the least. */
const ROW_OFFSETS = [
  ...[0, 1, 2].map((row) => FIRST_ROW_ABOVE - row * ROW_HEIGHT),
  ...[0, 1].map((row) => MIN_STEM_LENGTH + row * ROW_HEIGHT),
];

function isOccupied(x: number, y: number, corners: readonly Point[]): boolean {
  for (const corner of corners) {
    // Half the gap, so that rounding cannot make two adjacent rows collide.
    const isSameRow = Math.abs(corner.y - y) < LABEL_SIZE.height + GAP / 2;
    if (isSameRow && Math.abs(corner.x - x) < LABEL_SIZE.width + GAP) return true;
  }
  return false;
}

function isUnderArrow(x: number, y: number, arrow: Point | null): boolean {
  if (arrow === null) return false;
  const isSameRow = Math.abs(y + LABEL_SIZE.height / 2 - arrow.y) < (LABEL_SIZE.height + ARROW_SIZE) / 2;
  return isSameRow && Math.abs(x + LABEL_SIZE.width / 2 - arrow.x) < (LABEL_SIZE.width + ARROW_SIZE) / 2;
}

/** Whether the stem of `stemOwner` passes behind `label`, where it would look like that label's own. */
function isStemCovered(stemOwner: Placement, label: Placement): boolean {
  const { anchor } = stemOwner;
  if (anchor.x < label.x || anchor.x > label.x + LABEL_SIZE.width) return false;
  return Math.min(anchor.y, stemOwner.y) < label.y + LABEL_SIZE.height && Math.max(anchor.y, stemOwner.y) > label.y;
}

/** Takes the first free row in which no stem is covered, or else the first free row. */
function findLabelPlacement(
  anchor: Point,
  labels: readonly Placement[],
  arrow: Point | null,
  lens: Lens,
): Placement | null {
  const x = clamp(anchor.x - LABEL_SIZE.width / 2, GAP, lens.width - LABEL_SIZE.width - GAP);
  const candidates = ROW_OFFSETS.map((offset) => ({ anchor, x, y: anchor.y + offset })).filter(
    ({ y }) =>
      y >= 0 && y + LABEL_SIZE.height <= lens.height && !isOccupied(x, y, labels) && !isUnderArrow(x, y, arrow),
  );
  const hasClearStems = (candidate: Placement): boolean =>
    labels.every((label) => !isStemCovered(candidate, label) && !isStemCovered(label, candidate));
  return candidates.find(hasClearStems) ?? candidates.at(0) ?? null;
}

/** `attitude` is relative to true north. The target is labelled first. */
export function computeFrame({ sightings, target, lens }: FinderScene, attitude: Attitude): FinderFrame {
  const isTargetOutside = target !== null && projectDirection(target.direction, attitude, lens) === null;
  const arrow = isTargetOutside ? computeEdgeArrowPose(target.direction, attitude, lens, ARROW_SIZE / 2 + GAP) : null;
  const labels: LabelPlacement[] = [];
  let unlabelledCount = 0;

  function addSighting({ point, direction }: Sighting): void {
    const anchor = projectDirection(direction, attitude, lens);
    if (anchor === null) return;
    const hasRoom = labels.length < MAX_LABEL_COUNT && unlabelledCount < MAX_FAILED_PLACEMENTS;
    const placement = hasRoom ? findLabelPlacement(anchor, labels, arrow, lens) : null;
    if (placement) labels.push({ ...placement, id: point.id });
    else unlabelledCount += 1;
  }

  if (target) addSighting(target);
  sightings.forEach(addSighting);
  return { labels, unlabelledCount, arrow, horizon: computeHorizonPose(attitude, lens) };
}
