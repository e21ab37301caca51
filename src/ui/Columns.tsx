import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../theme';

/** The share of the row that is divided equally; the rest holds the gaps and wider content. */
const EQUAL_SHARE_PERCENT = 88;

/** Lays children out side by side at near-equal widths, and wraps those whose content does not fit. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const columnCount = Children.toArray(children).length;
  const gap = columnCount > 2 ? spacing.sm : spacing.md;
  const minWidth = `${EQUAL_SHARE_PERCENT / columnCount}%` as const;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap }}>
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, maxWidth: '100%', minWidth }}>{child}</View>,
      )}
    </View>
  );
}
