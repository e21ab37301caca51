import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppStore } from '../../store/StoresContext';
import { CompassDial } from '../compass/CompassDial';

const BEARING_STEP_DEG = 0.5;
/** The height of the bars, the controls and the guidance card. The dial gives way, so that the card stays in view. */
const HEIGHT_AROUND_DIAL = 490;
const MIN_DIAL_SIZE = 240;

/** The dial with the bearing to steer. A fix re-renders it only when that bearing visibly changes. */
export function GuidedCompassDial(
  props: Omit<ComponentProps<typeof CompassDial>, 'targetTrueBearingDeg'>,
): ReactElement {
  const targetTrueBearingDeg = useAppStore('guidance', ({ reading, progress }) =>
    reading && !progress.hasArrived ? Math.round(reading.trueBearingDeg / BEARING_STEP_DEG) * BEARING_STEP_DEG : null,
  );
  const hasPlan = useAppStore('guidance', (state) => state.plan !== null);
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.frame, hasPlan && { maxWidth: Math.max(MIN_DIAL_SIZE, height - HEIGHT_AROUND_DIAL) }]}>
      <CompassDial {...props} targetTrueBearingDeg={targetTrueBearingDeg} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', alignSelf: 'center' } });
