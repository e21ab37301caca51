import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing, withOpacity } from '../../theme';
import { Divider } from '../../ui';
import { TargetRow } from '../guidance/TargetRow';
import { MapToolbar } from './MapToolbar';
import { OwnGridRow } from './OwnGridRow';

/** The panel covers this much of the map, which shows behind its rounded corners. */
export const MAP_PANEL_OVERLAP = radii.sheet;

/** The instrument panel below the map. */
export function MapPanel(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.rows}>
        <OwnGridRow />
        <TargetRow />
      </View>
      <Divider />
      <MapToolbar />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    marginTop: -MAP_PANEL_OVERLAP,
    marginHorizontal: -1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    boxShadow: `0 -2px 12px ${withOpacity(colors.shadow, 0.12)}`,
  },
  rows: { gap: spacing.xs, paddingBottom: spacing.sm },
}));
