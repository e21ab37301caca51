import { useContext, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing, useAppTheme } from '../theme';
import { IsInSheetContext } from './sheetContext';
import { TONE_COLORS, type Tone } from './tone';
import { Touchable } from './Touchable';

type CardProps = {
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Colours the outline. */
  tone?: Tone;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({
  onPress,
  accessibilityLabel,
  tone = 'neutral',
  isPadded = true,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isInSheet = useContext(IsInSheetContext);
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    isInSheet && styles.inSheet,
    tone !== 'neutral' && { borderColor: colors[TONE_COLORS[tone].content] },
    style,
  ];

  if (onPress) {
    return (
      <Touchable onPress={onPress} accessibilityLabel={accessibilityLabel} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View accessible={accessibilityLabel !== undefined} accessibilityLabel={accessibilityLabel} style={cardStyle}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.sm },
  inSheet: { backgroundColor: colors.background },
}));
