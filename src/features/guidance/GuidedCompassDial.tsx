import type { ComponentProps, ReactElement } from 'react';

import { useAppStore } from '../../store/StoresContext';
import { CompassDial } from '../compass/CompassDial';

const BEARING_STEP_DEG = 0.5;

/** The dial with the bearing to steer. A fix re-renders it only when that bearing visibly changes. */
export function GuidedCompassDial(
  props: Omit<ComponentProps<typeof CompassDial>, 'targetTrueBearingDeg'>,
): ReactElement {
  const targetTrueBearingDeg = useAppStore('guidance', ({ reading, progress }) =>
    reading && !progress.hasArrived ? Math.round(reading.trueBearingDeg / BEARING_STEP_DEG) * BEARING_STEP_DEG : null,
  );
  return <CompassDial {...props} targetTrueBearingDeg={targetTrueBearingDeg} />;
}
