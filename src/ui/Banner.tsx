import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, iconSizes, radii, spacing, TOUCH_TARGET, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tone';
import { Touchable } from './Touchable';
import type { Action } from './types';

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
};

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export function Banner({ message, title, tone = 'primary', icon, action, onDismiss }: BannerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const { colors } = useAppTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, tone === 'neutral' ? styles.neutral : { backgroundColor: colors[container] }]}>
      <View style={styles.body}>
        <View accessible role="alert" aria-live="polite" style={styles.message}>
          <Icon name={icon ?? TONE_ICONS[tone]} size={iconSizes.medium} color={content} />
          <View style={styles.text}>
            {title ? (
              <Text variant="bodyStrong" color={content}>
                {title}
              </Text>
            ) : null}
            <Text variant={title ? 'caption' : 'captionStrong'} color={content}>
              {message}
            </Text>
          </View>
        </View>
        {action && (
          <Touchable onPress={action.onPress} accessibilityLabel={action.label} style={styles.action}>
            <Text variant="control" color={content} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon="close" label={t('close')} size={iconSizes.medium} color={content} onPress={onDismiss} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isNight }) => ({
  banner: {
    flexDirection: 'row',
    borderColor: isNight ? colors.outline : colors.transparent,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  neutral: { backgroundColor: colors.surface, borderColor: colors.outline },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexBasis: 220, flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.md },
  text: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
