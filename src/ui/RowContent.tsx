import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type RowContentProps = { title: string; subtitle?: ReactNode; icon?: IconName; color?: ColorName };

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});

/** The icon, title and subtitle that every kind of row starts with. */
export function RowContent({ title, subtitle, icon, color }: RowContentProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} color={color ?? 'primary'} />}
      <View style={rowStyles.text}>
        <Text variant="rowTitle" color={color}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
    </>
  );
}
