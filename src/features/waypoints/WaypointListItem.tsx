import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Waypoint } from '../../lib/waypoints';
import { createStyles, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';
import { WaypointSymbol } from '../symbols/WaypointSymbol';
import { WaypointGrid } from './WaypointGrid';
import { WaypointRange } from './WaypointRange';

type WaypointListItemProps = {
  waypoint: Waypoint;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: (waypoint: Waypoint) => void;
  onLongPress?: (waypoint: Waypoint) => void;
};

/** At the default text size. In a narrower row the range goes below the grid, which would otherwise wrap. */
const MIN_WIDTH_FOR_RANGE_COLUMN = 350;

export const WaypointListItem = memo(function WaypointListItem({
  waypoint,
  isChecked,
  onPress,
  onLongPress,
}: WaypointListItemProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasRangeColumn = width / fontScale >= MIN_WIDTH_FOR_RANGE_COLUMN;
  const isCheckbox = isChecked !== undefined;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      onPress={() => onPress(waypoint)}
      onLongPress={onLongPress && (() => onLongPress(waypoint))}
      style={[styles.row, isChecked && styles.checked]}
    >
      <WaypointSymbol code={waypoint.symbolCode} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {waypoint.name}
        </Text>
        <WaypointGrid waypoint={waypoint} size="small" color="textSecondary" />
        {!hasRangeColumn && <WaypointRange isInline position={waypoint.position} />}
      </View>
      {isCheckbox ? (
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'primary' : 'textSecondary'}
        />
      ) : (
        hasRangeColumn && <WaypointRange position={waypoint.position} />
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  checked: { backgroundColor: colors.primaryContainer },
  text: { flex: 1 },
}));
