import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import type { FinderScene } from '../../lib/finder/frame';
import { getHorizontalViewDeg } from '../../lib/finder/projection';
import type { Sighting } from '../../lib/finder/sightings';
import { toRadians } from '../../lib/geodesy';
import { leftToRight, useAppTheme } from '../../theme';
import { useAnimatedHeading, useMagneticField } from '../orientation/useHeading';

const SIZE = 88;
const RADIUS = SIZE / 2 - 1;
const PLOT_RADIUS = RADIUS - 8;
const MAX_DOT_COUNT = 100;
const SVG_PROPS = { width: SIZE, height: SIZE, viewBox: `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}` };

/** Round line caps turn each empty segment into a dot. Points beyond `rimM` lie on the rim. */
function buildDotPath(sightings: readonly Sighting[], rimM: number): string {
  return sightings
    .map(({ direction: { east, north }, chordM }) => {
      const scale = (PLOT_RADIUS * Math.min(1, chordM / rimM)) / Math.hypot(east, north);
      return `M${(east * scale).toFixed(1)} ${(-north * scale).toFixed(1)}h0.01`;
    })
    .join('');
}

/** The nearest waypoints from above, with the camera's view at the top: it shows which way to turn. */
export function Radar({ scene: { sightings, target, lens } }: { scene: FinderScene }): ReactElement {
  const { colors } = useAppTheme();
  const magneticHeadingDeg = useAnimatedHeading();
  const declinationDeg = useMagneticField()?.declinationDeg ?? 0;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-magneticHeadingDeg.get() - declinationDeg}deg` }],
  }));

  const nearest = sightings.slice(0, MAX_DOT_COUNT);
  const rimM = Math.max(1, (nearest.at(-1) ?? target)?.chordM ?? 0);
  const halfView = toRadians(getHorizontalViewDeg(lens) / 2);
  const [edgeX, edgeY] = [RADIUS * Math.sin(halfView), -RADIUS * Math.cos(halfView)];

  return (
    <View aria-hidden style={leftToRight}>
      <Svg {...SVG_PROPS}>
        <Circle r={RADIUS} fill={colors.surface} />
        <Path
          d={`M0 0L${-edgeX} ${edgeY}A${RADIUS} ${RADIUS} 0 0 1 ${edgeX} ${edgeY}Z`}
          fill={colors.primaryContainer}
        />
        <Circle r={RADIUS} fill="none" stroke={colors.outline} />
        <Circle r={RADIUS / 2} fill="none" stroke={colors.outline} />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg {...SVG_PROPS}>
          <Path d={`M0 ${-RADIUS}l3.5 7h-7Z`} fill={colors.error} />
          <Path d={buildDotPath(nearest, rimM)} stroke={colors.textSecondary} strokeWidth={5} strokeLinecap="round" />
          {target && (
            <Path d={buildDotPath([target], rimM)} stroke={colors.primary} strokeWidth={10} strokeLinecap="round" />
          )}
        </Svg>
      </Animated.View>
    </View>
  );
}
