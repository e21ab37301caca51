import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { FieldMessage } from './FieldMessage';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  unit?: string;
  /** Controls inside the frame, after the text. */
  trailing?: ReactNode;
  /** A control beside the frame. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  unit,
  trailing,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View style={styles.row}>
        <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
          <TextInput
            accessibilityLabel={label}
            accessibilityHint={error ?? hint}
            style={[inputProps.multiline && styles.multiline, Boolean(trailing) && styles.beforeTrailing]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
          {unit ? (
            <Text color="textSecondary" style={styles.unit}>
              {unit}
            </Text>
          ) : null}
          {trailing}
        </View>
        {accessory}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    // The padding gives way to the thicker focused border, so the text does not move.
    padding: 2,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  focused: { padding: 1, borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  multiline: { maxHeight: 160, textAlignVertical: 'top' },
  beforeTrailing: { paddingEnd: 0 },
  unit: { flexShrink: 0, paddingEnd: spacing.md },
}));
