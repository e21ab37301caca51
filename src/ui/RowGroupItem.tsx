import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii } from '../theme';
import { Divider } from './Divider';

type RowGroupItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One cell of a virtualized list; consecutive cells look like a RowGroup. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderStartWidth: 1,
    borderEndWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: { borderBottomWidth: 1, borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
}));
