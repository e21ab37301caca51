import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../theme';

/** `fraction` runs from 0 to 1. `label` is for screen readers. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: spacing.sm, alignSelf: 'stretch', backgroundColor: colors.outline, borderRadius: radii.pill },
  fill: { height: '100%', backgroundColor: colors.primary, borderRadius: radii.pill },
}));
