import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Text } from '../../ui';

const MAX_LINE_COUNT = 6;

/** The command as it was typed or heard. */
export function CommandBubble({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text variant="bodyStrong" color="primary" numberOfLines={MAX_LINE_COUNT}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderBottomEndRadius: spacing.xs,
    backgroundColor: colors.primaryContainer,
  },
}));
