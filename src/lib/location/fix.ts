import type { Position } from '../geodesy';

/** iOS reports heights above sea level and Android above the WGS 84 ellipsoid. */
export type AltitudeReference = 'seaLevel' | 'ellipsoid';

export type ReportedAltitude = { heightM: number; reference: AltitudeReference };

/** One measurement of the device's position. */
export type Fix = {
  position: Position;
  timeMs: number;
  /** Horizontal accuracy radius. */
  accuracyM: number;
  /** As the platform reported it. Read it through `getSeaLevelAltitudeM` or `getAltitudes`. */
  altitude: ReportedAltitude | null;
  altitudeAccuracyM: number | null;
  speedMps: number | null;
  /** Direction of travel, clockwise from true north. */
  courseDeg: number | null;
};

/** Averaging and track recording discard fixes that are less accurate than this. */
export const MAX_USABLE_ACCURACY_M = 50;
