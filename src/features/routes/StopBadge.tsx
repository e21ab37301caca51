import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, iconSizes, radii, spacing } from '../../theme';
import { Icon, Text } from '../../ui';

export const STOP_BADGE_SIZE = 26;

/** A flag for the start, and for every other stop the number of the leg that ends there. */
export function StopBadge({ stopIndex }: { stopIndex: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {stopIndex === 0 ? (
        <Icon name="flag-variant" size={iconSizes.small} color="primary" />
      ) : (
        <Text variant="captionStrong" color="primary">
          {stopIndex}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: STOP_BADGE_SIZE,
    minHeight: STOP_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.primaryContainer,
    borderRadius: radii.pill,
  },
}));
