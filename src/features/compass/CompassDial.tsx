import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { type BearingFrame, getNorthOffsetDeg } from '../../lib/bearing';
import { leftToRight, useAppTheme } from '../../theme';
import { useAnimatedHeading } from '../orientation/useHeading';
import { DeviationArc } from './DeviationArc';
import { DIAL_HALF_SIZE, DIAL_VIEW_BOX, DialFace, RIM_RADIUS } from './DialFace';
import { DialLabels } from './DialLabels';
import { HeadingReadout } from './HeadingReadout';

type CompassDialProps = {
  frame: BearingFrame;
  /** Marked with a dot on the rim. */
  lockedTrueBearingDeg?: number | null;
  /** Marked with an arrowhead on the rim. The deviation arc leads here, and otherwise to the lock. */
  targetTrueBearingDeg?: number | null;
};

const FULL_SIZE = 2 * DIAL_HALF_SIZE;
const INDEX_MARK_PATH = `M0 ${-RIM_RADIUS + 3}l-9 -18h18z`;
const TARGET_MARK_PATH = `M0 ${-RIM_RADIUS - 14}l14 34l-14 -8l-14 8z`;

/** The dial turns on the UI thread. A heading update renders only the readout in its middle. */
export function CompassDial({
  frame,
  lockedTrueBearingDeg = null,
  targetTrueBearingDeg = null,
}: CompassDialProps): ReactElement {
  const { colors } = useAppTheme();
  const [size, setSize] = useState(FULL_SIZE);
  const magneticHeadingDeg = useAnimatedHeading();

  const northOffsetDeg = getNorthOffsetDeg(frame.north, frame);
  const magneticNorthDeg = frame.declinationDeg - northOffsetDeg;
  const headingDeg = useDerivedValue(() => magneticHeadingDeg.get() + magneticNorthDeg);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-headingDeg.get()}deg` }] }));

  const markOutline = { stroke: colors.background, strokeWidth: 2 };
  const arcTrueBearingDeg = targetTrueBearingDeg ?? lockedTrueBearingDeg;
  return (
    <View style={styles.dial} onLayout={(event) => setSize(event.nativeEvent.layout.width)}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, rotationStyle]}>
        <DialFace unit={frame.unit} />
        <DialLabels unit={frame.unit} headingDeg={headingDeg} />
      </Animated.View>
      <Svg aria-hidden width="100%" height="100%" viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
        {arcTrueBearingDeg !== null && (
          <DeviationArc headingDeg={headingDeg} bearingDeg={arcTrueBearingDeg - northOffsetDeg} />
        )}
      </Svg>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
          {lockedTrueBearingDeg !== null && (
            <G transform={`rotate(${lockedTrueBearingDeg - northOffsetDeg})`}>
              <Circle cy={-RIM_RADIUS} r={9} fill={colors.primary} {...markOutline} />
            </G>
          )}
          {targetTrueBearingDeg !== null && (
            <G transform={`rotate(${targetTrueBearingDeg - northOffsetDeg})`}>
              <Path d={TARGET_MARK_PATH} fill={colors.primary} strokeLinejoin="round" {...markOutline} />
            </G>
          )}
        </Svg>
      </Animated.View>
      <Svg aria-hidden width="100%" height="100%" viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Path d={INDEX_MARK_PATH} fill={colors.text} />
      </Svg>
      <HeadingReadout frame={frame} scale={size / FULL_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The rotated layers' corners would otherwise widen the scrollable area.
  dial: { ...leftToRight, width: '100%', maxWidth: FULL_SIZE, aspectRatio: 1, alignSelf: 'center', overflow: 'hidden' },
});
