import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, spacing } from '../../theme';
import { Row, Text } from '../../ui';

type ScanPanelProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
};

/** The panel below the photo. It takes the height of its content, as far as the screen allows. */
export function ScanPanel({ title, subtitle, leading, trailing, footer, children }: ScanPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
      <Row gap={spacing.md} style={styles.header}>
        {leading}
        <View style={styles.title}>
          <Text variant="section" role="heading" aria-live="polite" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="captionStrong" color="error">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </Row>
      {children}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderTopWidth: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
  },
  header: { minHeight: 56, paddingTop: spacing.sm, paddingStart: spacing.lg, paddingEnd: spacing.xs },
  title: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
}));
