import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, iconSizes, radii, spacing, TOUCH_TARGET } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';

type PickerFieldProps = { label: string; value: string; leading: ReactNode; onPress: () => void };

/** A form field whose value is chosen in a sheet. */
export function PickerField({ label, value, leading, onPress }: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('common');
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Touchable accessibilityLabel={t('labelledValue', { label, value })} onPress={onPress} style={styles.frame}>
        {leading}
        <Text variant="row" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
        <Icon name="menu-down" size={iconSizes.medium} color="textSecondary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    minHeight: TOUCH_TARGET + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  value: { flexGrow: 1 },
}));
