import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useAppStore } from '../../store/StoresContext';
import { createStyles, leftToRight, radii, TOUCH_TARGET, useAppTheme } from '../../theme';
import { Icon } from '../../ui';
import { useAnimatedHeading, useMagneticField } from '../orientation/useHeading';

const ARROW_SIZE = 30;

/** Points up, or `rotationDeg` clockwise from there. */
export function ArrowShape({ size, rotationDeg = 0 }: { size: number; rotationDeg?: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-12 -12 24 24">
      <Path d="M0 -11L7.5 8.5L0 4.5L-7.5 8.5z" fill={colors.primary} transform={`rotate(${rotationDeg})`} />
    </Svg>
  );
}

function TurningArrow({ magneticBearingDeg }: { magneticBearingDeg: number }): ReactElement {
  const headingDeg = useAnimatedHeading();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${magneticBearingDeg - headingDeg.get()}deg` }],
  }));
  return (
    <Animated.View style={rotationStyle}>
      <ArrowShape size={ARROW_SIZE} />
    </Animated.View>
  );
}

/** Points the way relative to the phone. Without a heading or a position it shows a flag, and no direction. */
export function GuidanceArrow(): ReactElement {
  const styles = useStyles();
  const field = useMagneticField();
  const hasHeading = useAppStore('orientation', (state) => state.magneticHeadingDeg !== null);
  const trueBearingDeg = useAppStore('guidance', ({ reading, progress }) =>
    reading && !progress.hasArrived ? reading.trueBearingDeg : null,
  );
  return (
    <View style={styles.badge}>
      {field && hasHeading && trueBearingDeg !== null ? (
        <TurningArrow magneticBearingDeg={trueBearingDeg - field.declinationDeg} />
      ) : (
        <Icon name="flag-checkered" color="primary" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    ...leftToRight,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
