import { getMagneticField } from '../bearing';
import { normalizeBearingDeg } from '../geodesy';
import type { Fix } from '../location/fix';
import { hasPosition, type LocationStatus } from '../location/locationStatus';

/** What the sensors said at the moment of a photo. */
export type Capture = {
  takenAt: number;
  locationStatus: LocationStatus;
  fix: Fix | null;
  magneticHeadingDeg: number | null;
  isCompassCalibrated: boolean;
};

/** What EXIF and the database record of a capture. */
export type PhotoMetadata = { takenAt: number; fix: Fix | null; trueHeadingDeg: number | null };

/** The fix that the stamp shows, which may be stale or approximate. */
export function getStampedFix({ fix, locationStatus }: Capture): Fix | null {
  return hasPosition(locationStatus) ? fix : null;
}

/** Null without a position, because the declination is then unknown. */
export function getTrueHeadingDeg(capture: Capture): number | null {
  const fix = getStampedFix(capture);
  if (fix === null || capture.magneticHeadingDeg === null) return null;
  const { declinationDeg } = getMagneticField(fix.position, capture.takenAt);
  return normalizeBearingDeg(capture.magneticHeadingDeg + declinationDeg);
}

/** Whether the photo was taken so near a magnetic pole that a compass is of no use. */
export function isInBlackoutZone(capture: Capture): boolean {
  const fix = getStampedFix(capture);
  return fix !== null && getMagneticField(fix.position, capture.takenAt).compassZone === 'blackout';
}

/** Programs that read metadata show it without a warning, so a doubtful position or heading is left out. */
export function getPhotoMetadata(capture: Capture): PhotoMetadata {
  return {
    takenAt: capture.takenAt,
    fix: capture.locationStatus === 'fresh' ? capture.fix : null,
    trueHeadingDeg: capture.isCompassCalibrated && !isInBlackoutZone(capture) ? getTrueHeadingDeg(capture) : null,
  };
}
