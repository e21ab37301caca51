import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useAppTheme } from '../../theme';
import { RIM_RADIUS } from './DialFace';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type DeviationArcProps = { headingDeg: SharedValue<number>; bearingDeg: number };

/** The shorter way along the rim from the top of the dial to `bearingDeg`. */
export function DeviationArc({ headingDeg, bearingDeg }: DeviationArcProps): ReactElement {
  const { colors } = useAppTheme();
  const animatedProps = useAnimatedProps(() => {
    const turnRad = ((bearingDeg - headingDeg.get()) * Math.PI) / 180;
    const x = RIM_RADIUS * Math.sin(turnRad);
    const y = -RIM_RADIUS * Math.cos(turnRad);
    const sweepFlag = x > 0 ? 1 : 0;
    return { d: `M0 ${-RIM_RADIUS}A${RIM_RADIUS} ${RIM_RADIUS} 0 0 ${sweepFlag} ${x.toFixed(2)} ${y.toFixed(2)}` };
  });
  return <AnimatedPath animatedProps={animatedProps} fill="none" stroke={colors.primary} strokeWidth={7} />;
}
