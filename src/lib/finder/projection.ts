/** A pinhole model of the rear camera. Screen coordinates are in points from the view's top left corner. */
import { toDegrees, toRadians } from '../geodesy';
import { type Attitude, getTiltDeg, toDeviceVector, type WorldVector } from '../orientation/attitude';
import type { Point, Size } from '../photoGeometry/types';

export type Lens = Size & { focalLength: number };

/** `angleDeg` is clockwise: from straight up for an arrow, and from level for the horizon. */
export type ScreenPose = Point & { angleDeg: number };

/** Between the two limits the previous verdict holds, so that the hint does not flicker. */
const UPRIGHT_ENTER_PITCH_DEG = 40;
const UPRIGHT_LEAVE_PITCH_DEG = 48;

/** The portrait picture is scaled to cover the view, which crops either its width or its height. */
export function createLens(size: Size, fieldOfView: { longSideDeg: number; shortSideDeg: number }): Lens {
  const getFocalLength = (extent: number, angleDeg: number): number => extent / 2 / Math.tan(toRadians(angleDeg / 2));
  const focalLength = Math.max(
    getFocalLength(size.width, fieldOfView.shortSideDeg),
    getFocalLength(size.height, fieldOfView.longSideDeg),
  );
  return { ...size, focalLength };
}

export function getHorizontalViewDeg({ width, focalLength }: Lens): number {
  return 2 * toDegrees(Math.atan(width / 2 / focalLength));
}

/** Returns null if `direction` is outside the view. Runs for every waypoint in every frame, so it exits early. */
export function projectDirection({ east, north, up }: WorldVector, attitude: Attitude, lens: Lens): Point | null {
  const { x: right, y: top, z: back } = attitude;
  const depth = -(east * back.east + north * back.north + up * back.up);
  if (depth <= 0) return null;
  const scale = lens.focalLength / depth;
  const x = lens.width / 2 + scale * (east * right.east + north * right.north + up * right.up);
  if (x < 0 || x > lens.width) return null;
  const y = lens.height / 2 - scale * (east * top.east + north * top.north + up * top.up);
  return y < 0 || y > lens.height ? null : { x, y };
}

/** An arrow `inset` from the view's edge that points to `direction`. For a point behind, it shows the shorter turn. */
export function computeEdgeArrowPose(
  direction: WorldVector,
  attitude: Attitude,
  lens: Lens,
  inset: number,
): ScreenPose {
  const { x, y, z } = toDeviceVector(attitude, direction);
  const sideAngle = (x < 0 ? -Math.PI : Math.PI) / 2;
  const angle = z >= 0 ? sideAngle : Math.atan2(x, y);
  const reach = Math.min(
    (lens.width / 2 - inset) / Math.abs(Math.sin(angle)),
    (lens.height / 2 - inset) / Math.abs(Math.cos(angle)),
  );
  return {
    x: lens.width / 2 + reach * Math.sin(angle),
    y: lens.height / 2 - reach * Math.cos(angle),
    angleDeg: toDegrees(angle),
  };
}

/** The horizon's slope, and its point nearest to the view's centre. The camera must not look straight up or down. */
export function computeHorizonPose({ x, y, z }: Attitude, lens: Lens): ScreenPose {
  const scale = (lens.focalLength * z.up) / (x.up * x.up + y.up * y.up);
  return {
    x: lens.width / 2 + scale * x.up,
    y: lens.height / 2 - scale * y.up,
    angleDeg: toDegrees(Math.atan2(x.up, y.up)),
  };
}

export function isPhoneUpright(attitude: Attitude, wasUpright: boolean): boolean {
  return Math.abs(getTiltDeg(attitude) - 90) <= (wasUpright ? UPRIGHT_LEAVE_PITCH_DEG : UPRIGHT_ENTER_PITCH_DEG);
}
