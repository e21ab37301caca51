import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSizes, radii, spacing, useAppTheme } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tone';
import type { Action } from './types';

type EmptyStateKind = 'empty' | 'error' | 'denied';

type EmptyStateProps = {
  kind?: EmptyStateKind;
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  children?: ReactNode;
};

const KIND_TONES: Record<EmptyStateKind, Tone> = { empty: 'primary', error: 'error', denied: 'warning' };
const BADGE_SIZE = 96;

export function EmptyState({
  kind = 'empty',
  icon,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  const { content, container } = TONE_COLORS[KIND_TONES[kind]];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[container] }]}>
        <Icon name={icon} size={iconSizes.hero} color={content} />
      </View>
      <Text variant="section" role="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});
