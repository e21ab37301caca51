import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, leftToRight, radii, spacing } from '../../theme';
import { getScanBoxColor } from '../../theme/scanColors';

const CORNER_SIZE = 36;
/** Clockwise, so each corner is the previous one turned by 90°. */
const CORNER_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Marks the area to aim at over a camera view. `style` gives its size. */
export function AimingCorners({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[leftToRight, style]}>
      {CORNER_POSITIONS.map((position, index) => (
        <View key={index} style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]} />
      ))}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: getScanBoxColor('primary', theme),
    borderTopWidth: spacing.xs,
    borderLeftWidth: spacing.xs,
    borderTopLeftRadius: radii.card,
  },
}));
