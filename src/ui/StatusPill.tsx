import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, iconSizes, radii, spacing, useAppTheme, withOpacity } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tone';

type StatusPillProps = {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: IconName;
  /** Draws the pill on a surface, for use over the map or a camera view. */
  isFloating?: boolean;
  isMonospace?: boolean;
  accessibilityLabel?: string;
};

export function StatusPill({
  label,
  tone = 'neutral',
  icon,
  isFloating = false,
  isMonospace = false,
  accessibilityLabel,
}: StatusPillProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, isFloating ? styles.floating : { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={iconSizes.small} color={content} />}
      {!icon && tone !== 'neutral' && <View style={[styles.dot, { backgroundColor: colors[content] }]} />}
      <Text
        variant={isMonospace ? 'coordinateSmall' : 'captionStrong'}
        color={isFloating ? 'text' : content}
        accessibilityLabel={accessibilityLabel}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  floating: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    boxShadow: `0 1px 4px ${withOpacity(colors.shadow, 0.12)}`,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
}));
