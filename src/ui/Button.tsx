import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { createStyles, iconSizes, radii, spacing, TOUCH_TARGET, useAppTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'text' | 'destructive';

type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

type ButtonColors = { fill: ColorName; border: ColorName; content: ColorName };

const DAY_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', border: 'primaryContainer', content: 'primary' },
  text: { fill: 'transparent', border: 'transparent', content: 'primary' },
  destructive: { fill: 'errorContainer', border: 'errorContainer', content: 'error' },
};

/** Night buttons are outlined, because a filled one lights too much of the screen. */
const NIGHT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { fill: 'primaryContainer', border: 'primary', content: 'primary' },
  tonal: { fill: 'surface', border: 'outline', content: 'primary' },
  text: DAY_COLORS.text,
  destructive: { fill: 'surface', border: 'error', content: 'error' },
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors, isNight } = useAppTheme();
  const { fill, border, content } = (isNight ? NIGHT_COLORS : DAY_COLORS)[variant];
  return (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      accessibilityLabel={accessibilityLabel}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size={iconSizes.medium} color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={iconSizes.medium} color={content} />}
      <Text variant={isCompact ? 'bodyStrong' : 'rowTitle'} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  button: {
    minHeight: TOUCH_TARGET + spacing.xs,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md },
}));
