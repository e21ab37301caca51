import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Checkbox({
  label,
  isChecked,
  onChange,
  isLabelHidden = false,
  isDisabled,
  style,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={label}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, isLabelHidden && styles.centered, style]}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
      {!isLabelHidden && <Text variant="rowTitle">{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.control,
  },
  centered: { justifyContent: 'center' },
});
