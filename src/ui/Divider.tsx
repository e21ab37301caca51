import type { ReactElement } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';

import { spacing } from '../theme';

export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  return <PaperDivider bold style={isInset && { marginHorizontal: spacing.lg }} />;
}
