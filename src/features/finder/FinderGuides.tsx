import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ARROW_SIZE } from '../../lib/finder/frame';
import { createStyles, radii, spacing, useAppTheme, withOpacity } from '../../theme';
import { Icon } from '../../ui';
import type { AnimatedFrame } from './useFinderFrame';

/** Longer than the diagonal of any screen. */
const HORIZON_LENGTH = 3_000;

export function HorizonLine({ frame }: { frame: AnimatedFrame }): ReactElement {
  const styles = useStyles();
  const poseStyle = useAnimatedStyle(() => {
    const horizon = frame.get()?.horizon;
    if (!horizon) return { opacity: 0 };
    const { x, y, angleDeg } = horizon;
    return {
      opacity: 1,
      transform: [{ translateX: x - HORIZON_LENGTH / 2 }, { translateY: y }, { rotate: `${angleDeg}deg` }],
    };
  });
  return <Animated.View style={[styles.moving, styles.horizon, poseStyle]} />;
}

export function TargetArrow({ frame, name }: { frame: AnimatedFrame; name: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('finder');
  const { isNight } = useAppTheme();
  const poseStyle = useAnimatedStyle(() => {
    const arrow = frame.get()?.arrow;
    if (!arrow) return { opacity: 0 };
    const { x, y, angleDeg } = arrow;
    return {
      opacity: 1,
      transform: [{ translateX: x - ARROW_SIZE / 2 }, { translateY: y - ARROW_SIZE / 2 }, { rotate: `${angleDeg}deg` }],
    };
  });
  return (
    <Animated.View
      accessible
      role="img"
      accessibilityLabel={t('arrow', { name })}
      style={[styles.moving, styles.arrow, poseStyle]}
    >
      <Icon name="arrow-up-bold" size={spacing.xxl} color={isNight ? 'primary' : 'onPrimary'} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, isNight }) => ({
  moving: { position: 'absolute', top: 0, start: 0, pointerEvents: 'none' },
  horizon: { width: HORIZON_LENGTH, height: 1, backgroundColor: withOpacity(colors.text, 0.6) },
  arrow: {
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: isNight ? colors.background : colors.primary,
    borderColor: isNight ? colors.primary : colors.background,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
}));
