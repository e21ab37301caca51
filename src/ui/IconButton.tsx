import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, radii, TOUCH_TARGET, withOpacity, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** `floating` is for buttons over the map or a camera view. */
  variant?: 'plain' | 'tonal' | 'floating';
  color?: ColorName;
  size?: number;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size,
  isSelected,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isTinted = isSelected || variant === 'tonal';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      style={[styles.button, variant === 'floating' && styles.floating, isTinted && styles.tinted, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={isTinted ? 'primary' : color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  tinted: { backgroundColor: colors.primaryContainer },
  floating: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    boxShadow: `0 2px 8px ${withOpacity(colors.shadow, 0.16)}`,
  },
}));
