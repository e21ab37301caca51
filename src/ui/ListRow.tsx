import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSizes, spacing } from '../theme';
import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = Omit<RowContentProps, 'color'> & {
  value?: ReactNode;
  leading?: ReactNode;
  /** Controls at the end of the row, outside its press area. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  leading,
  trailing,
  onPress,
  hasChevron = false,
  isDestructive = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const mainStyle = [rowStyles.row, styles.main, Boolean(trailing) && styles.mainBeforeTrailing];
  const content = (
    <>
      {leading}
      <RowContent title={title} subtitle={subtitle} icon={icon} color={isDestructive ? 'error' : undefined} />
      {typeof value === 'string' ? (
        <Text color="textSecondary" align="end" style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
      {hasChevron && <Icon name="chevron-right" size={iconSizes.medium} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable onPress={onPress} style={mainStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible accessibilityLabel={touchableProps.accessibilityLabel} style={mainStyle}>
          {content}
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  mainBeforeTrailing: { paddingEnd: spacing.xs },
  value: { maxWidth: '50%' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
});
