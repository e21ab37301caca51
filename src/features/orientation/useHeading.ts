import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { Easing, ReduceMotion, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { getMagneticField, type MagneticField } from '../../lib/bearing';
import { normalizeBearingDeg } from '../../lib/geodesy';
import { unwrapHeadingDeg } from '../../lib/orientation/headingFilter';
import { useServices } from '../../services/ServicesContext';
import type { OrientationState, OrientationStatus } from '../../store/orientationStore';
import { useAppStore, useStores } from '../../store/StoresContext';
import { useReferencePosition } from '../location/useLocation';

/** Bridges the time between two sensor readings, so that motion is continuous at any frame rate. */
const INTERPOLATION = { duration: 90, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Runs the sensors while the calling screen is focused. */
export function useOrientationWatch(): void {
  const { orientation } = useStores();
  useFocusEffect(useCallback(() => orientation.getState().startWatching(), [orientation]));
}

export function useOrientationStatus(): OrientationStatus {
  useOrientationWatch();
  return useAppStore('orientation', (state) => state.status);
}

/** Today's magnetic field at the user's position, or null without one. */
export function useMagneticField(): MagneticField | null {
  const { clock } = useServices();
  const position = useReferencePosition();
  return useMemo(() => position && getMagneticField(position, clock.getNowMs()), [position, clock]);
}

/**
 * The magnetic heading for animated styles; it never re-renders the caller. The value is continuous across north
 * (359, 360, 361…). Add the declination for the true heading.
 */
export function useAnimatedHeading(): SharedValue<number> {
  const { orientation } = useStores();
  const animatedHeadingDeg = useSharedValue(orientation.getState().magneticHeadingDeg ?? 0);
  useOrientationWatch();

  useFocusEffect(
    useCallback(() => {
      let unwrappedDeg: number | null = null;
      function followHeading({ magneticHeadingDeg }: OrientationState): void {
        if (magneticHeadingDeg === null) return;
        const isFirstReading = unwrappedDeg === null;
        unwrappedDeg = unwrapHeadingDeg(unwrappedDeg ?? magneticHeadingDeg, magneticHeadingDeg);
        animatedHeadingDeg.set(isFirstReading ? unwrappedDeg : withTiming(unwrappedDeg, INTERPOLATION));
      }
      followHeading(orientation.getState());
      return orientation.subscribe(followHeading);
    }, [orientation, animatedHeadingDeg]),
  );
  return animatedHeadingDeg;
}

/** The true heading rounded to `stepDeg`, or null without a sensor or a position. Re-renders the caller on each step. */
export function useTrueHeadingDeg(stepDeg: number): number | null {
  const field = useMagneticField();
  useOrientationWatch();
  return useAppStore('orientation', ({ magneticHeadingDeg }) => {
    if (magneticHeadingDeg === null || field === null) return null;
    return normalizeBearingDeg(Math.round((magneticHeadingDeg + field.declinationDeg) / stepDeg) * stepDeg);
  });
}
