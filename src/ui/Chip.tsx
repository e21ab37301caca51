import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, iconSizes, radii, spacing, toThemeColor, TOUCH_TARGET, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ChipProps = {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  isDropdown?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A six-digit hexadecimal colour; night themes map it to their channel. */
  dotColor?: string;
  accessibilityLabel?: string;
};

const DOT_SIZE = 10;

export function Chip({
  label,
  isDropdown = false,
  isSelected,
  icon,
  trailingIcon,
  dotColor,
  accessibilityLabel = label,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isDropdown ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      {dotColor && <View style={[styles.dot, { backgroundColor: toThemeColor(dotColor, theme) }]} />}
      {icon && <Icon name={icon} size={iconSizes.small} color={color} />}
      <Text variant="control" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSizes.medium} color={color} />}
      {isDropdown && <Icon name="menu-down" size={iconSizes.medium} color={color} style={styles.caret} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isNight }) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  selected: {
    backgroundColor: colors.primaryContainer,
    borderColor: isNight ? colors.outline : colors.primaryContainer,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  // The glyph has wide empty margins.
  caret: { marginHorizontal: -6 },
}));
