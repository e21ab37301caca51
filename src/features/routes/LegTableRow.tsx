import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../theme';

type LegTableRowProps = {
  /** The badge and the name. */
  children: ReactNode;
  /** Bearing, distance, cumulative distance and time. */
  figures?: ReactElement[];
};

const FIGURE_WIDTHS = [58, 48, 52, 40];
const STACKED_SHARES = [4, 3, 3, 2.5];
/** On a narrower screen, or with larger text, the figures get a line of their own. */
const MIN_WIDTH_FOR_ONE_LINE = 360;

export function useIsLegTableStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_ONE_LINE;
}

/** The columns that the header and the rows of the leg table share. */
export function LegTableRow({ children, figures = [] }: LegTableRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsLegTableStacked();
  return (
    <View style={[styles.row, isStacked ? styles.stack : styles.line]}>
      <View style={[styles.line, styles.name, !isStacked && styles.fill]}>{children}</View>
      <View style={styles.line}>
        {figures.map((figure, index) => (
          <View
            key={index}
            style={isStacked ? { flex: STACKED_SHARES[index] } : { width: FIGURE_WIDTHS[index] * fontScale }}
          >
            {figure}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  stack: { gap: spacing.xs },
  name: { gap: spacing.sm },
  fill: { flex: 1, paddingEnd: spacing.xs },
});
