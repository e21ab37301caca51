import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type BearingFrame, type DisplayBearing, toDisplayBearing } from '../../lib/bearing';
import { useAppStore, useSetting } from '../../store/StoresContext';
import { useReferencePosition } from '../location/useLocation';
import { useFormatters } from '../units/useFormatters';

/** Without a position the offsets are unknown. They are then 0, and only magnetic bearings are meaningful. */
export type CompassFrame = BearingFrame & { hasPosition: boolean };

export function useCompassFrame(): CompassFrame {
  const { getBearingFrame } = useFormatters();
  const unit = useSetting('angleUnit');
  const position = useReferencePosition();
  return useMemo(
    () =>
      position
        ? { ...getBearingFrame(position), hasPosition: true }
        : { declinationDeg: 0, convergenceDeg: 0, north: 'magnetic', unit, hasPosition: false },
    [position, getBearingFrame, unit],
  );
}

export function toDisplayHeading(magneticHeadingDeg: number, frame: BearingFrame): DisplayBearing {
  return toDisplayBearing(magneticHeadingDeg + frame.declinationDeg, frame);
}

/** The heading as shown. Re-renders the caller when the figure changes, so call it in a small component. */
export function useDisplayHeading(frame: BearingFrame): DisplayBearing | null {
  return useAppStore(
    'orientation',
    useShallow(({ magneticHeadingDeg }) =>
      magneticHeadingDeg === null ? null : toDisplayHeading(magneticHeadingDeg, frame),
    ),
  );
}
