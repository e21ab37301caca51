import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { joinCaption } from '../../i18n/coordinateNames';
import { LABEL_SIZE } from '../../lib/finder/frame';
import type { FinderPoint } from '../../lib/finder/sightings';
import { computeDistanceM, type Position } from '../../lib/geodesy';
import { useOpenTab } from '../../navigation/useOpenTab';
import { createStyles, iconSizes, radii, spacing, withOpacity } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';
import { WaypointSymbol } from '../symbols/WaypointSymbol';
import { useFormatters } from '../units/useFormatters';
import type { AnimatedFrame } from './useFinderFrame';

type MarkerProps = { frame: AnimatedFrame; point: FinderPoint; isTarget: boolean };

const DOT_SIZE = 12;
const STEM_WIDTH = 2;
/** The stem is scaled from this length, because a transform needs no layout pass. */
const STEM_LENGTH = 100;

/** A dot where the point is in the picture, and a line from it to its label. */
export function FinderStem({ frame, point: { id }, isTarget }: MarkerProps): ReactElement {
  const styles = useStyles();
  const dotStyle = useAnimatedStyle(() => {
    const label = frame.get()?.labels.find((placement) => placement.id === id);
    if (!label) return { opacity: 0 };
    const { x, y } = label.anchor;
    return { opacity: 1, transform: [{ translateX: x - DOT_SIZE / 2 }, { translateY: y - DOT_SIZE / 2 }] };
  });
  const stemStyle = useAnimatedStyle(() => {
    const label = frame.get()?.labels.find((placement) => placement.id === id);
    if (!label) return { opacity: 0 };
    const { x, y } = label.anchor;
    const labelEdgeY = label.y < y ? label.y + LABEL_SIZE.height : label.y;
    return {
      opacity: 1,
      transform: [
        { translateX: x - STEM_WIDTH / 2 },
        { translateY: (y + labelEdgeY - STEM_LENGTH) / 2 },
        { scaleY: Math.abs(y - labelEdgeY) / STEM_LENGTH },
      ],
    };
  });
  return (
    <>
      <Animated.View style={[styles.moving, styles.stem, isTarget && styles.targetFill, stemStyle]} />
      <Animated.View style={[styles.moving, styles.dot, isTarget && styles.targetFill, dotStyle]} />
    </>
  );
}

export function FinderLabel({ frame, point, isTarget, origin }: MarkerProps & { origin: Position }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { id, name, symbolCode, waypointId } = point;
  const distance = useFormatters().formatDistance(computeDistanceM(origin, point.position)).text;
  const placementStyle = useAnimatedStyle(() => {
    const label = frame.get()?.labels.find((placement) => placement.id === id);
    return label ? { opacity: 1, transform: [{ translateX: label.x }, { translateY: label.y }] } : { opacity: 0 };
  });

  return (
    <Animated.View style={[styles.moving, placementStyle]}>
      <Touchable
        accessibilityLabel={joinCaption(name, distance)}
        onPress={() =>
          waypointId === null ? openTab('Compass') : navigation.navigate('WaypointDetail', { waypointId })
        }
        style={[styles.label, isTarget && styles.targetLabel]}
      >
        {isTarget ? (
          <Icon name="navigation-variant" size={iconSizes.large} color="primary" />
        ) : (
          <WaypointSymbol code={symbolCode} size={28} />
        )}
        <View style={styles.text}>
          <Text variant="captionStrong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="bodyStrong" color={isTarget ? 'primary' : 'text'} numberOfLines={1}>
            {distance}
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  moving: { position: 'absolute', top: 0, start: 0 },
  stem: { width: STEM_WIDTH, height: STEM_LENGTH, backgroundColor: colors.text, pointerEvents: 'none' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    backgroundColor: colors.text,
    borderColor: colors.background,
    borderRadius: radii.pill,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  targetFill: { backgroundColor: colors.primary },
  label: {
    ...LABEL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    backgroundColor: withOpacity(colors.background, 0.92),
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  targetLabel: { borderColor: colors.primary, borderWidth: 2 },
  text: { flex: 1 },
}));
