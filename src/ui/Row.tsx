import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

type RowProps = ViewProps & { gap?: number; isWrapping?: boolean };

export function Row({ gap = spacing.sm, isWrapping = false, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap: isWrapping ? 'wrap' : 'nowrap', gap }, style]}
      {...viewProps}
    />
  );
}
