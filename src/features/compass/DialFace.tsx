import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { getDialPoint, listDialTicks } from '../../lib/compass/dialScale';
import type { AngleUnit } from '../../lib/settings';
import { useAppTheme } from '../../theme';

/** The dial's drawings share this coordinate system and scale with its view. */
export const DIAL_HALF_SIZE = 180;
export const DIAL_VIEW_BOX = `${-DIAL_HALF_SIZE} ${-DIAL_HALF_SIZE} ${2 * DIAL_HALF_SIZE} ${2 * DIAL_HALF_SIZE}`;
export const RIM_RADIUS = 164;

const TICK_OUTER_RADIUS = RIM_RADIUS - 8;

function buildTickPath(anglesDeg: number[], length: number): string {
  const segments = anglesDeg.map((angleDeg) => {
    const outer = getDialPoint(angleDeg, TICK_OUTER_RADIUS);
    const inner = getDialPoint(angleDeg, TICK_OUTER_RADIUS - length);
    return `M${outer.x.toFixed(2)} ${outer.y.toFixed(2)}L${inner.x.toFixed(2)} ${inner.y.toFixed(2)}`;
  });
  return segments.join('');
}

/** The disc and its ticks, with north at the top. */
export const DialFace = memo(function DialFace({ unit }: { unit: AngleUnit }): ReactElement {
  const { colors } = useAppTheme();
  const { minor, medium, major } = listDialTicks(unit);
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <Circle r={RIM_RADIUS} fill={colors.surface} stroke={colors.outline} />
      <Path d={buildTickPath(minor, 6)} stroke={colors.textSecondary} strokeWidth={1} />
      <Path d={buildTickPath(medium, 10)} stroke={colors.textSecondary} strokeWidth={1.4} />
      <Path d={buildTickPath(major, 15)} stroke={colors.text} strokeWidth={2.5} />
    </Svg>
  );
});
