import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useState, type ReactElement, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { createStyles, inputTypography, spacing, TOUCH_TARGET, useAppTheme, withOpacity } from '../theme';
import { getCoordinateDirectionStyle, isRightToLeft } from './direction';
import { IsInSheetContext } from './sheetContext';

export type TextInputProps = NativeTextInputProps & {
  value: string;
  onChangeText: (text: string) => void;
  /** Sets the coordinate typeface and left-to-right order. */
  isMonospace?: boolean;
  ref?: Ref<NativeTextInput>;
};

/** The themed input, without a frame. */
export function TextInput({
  value,
  onChangeText,
  isMonospace = false,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, dark } = useAppTheme();
  const isInSheet = useContext(IsInSheetContext);
  const Input = isInSheet ? (BottomSheetTextInput as unknown as typeof NativeTextInput) : NativeTextInput;

  // A portal delivers the new `value` one render late. Rendering the old one meanwhile would move the cursor.
  const [pendingText, setPendingText] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- pendingText must last exactly one render
  useEffect(() => setPendingText(undefined), [pendingText]);

  function handleChangeText(text: string): void {
    if (isInSheet) setPendingText(text);
    onChangeText(text);
  }

  const textStyle = isMonospace
    ? [inputTypography.monospace, getCoordinateDirectionStyle()]
    : [inputTypography.text, isRightToLeft() && styles.rightAligned];
  return (
    <Input
      value={pendingText ?? value}
      onChangeText={handleChangeText}
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      selectionColor={withOpacity(colors.primary, 0.5)}
      underlineColorAndroid={colors.transparent}
      maxFontSizeMultiplier={2}
      style={[styles.input, textStyle, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingStart: spacing.md,
    paddingEnd: spacing.md,
    paddingVertical: spacing.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  rightAligned: { textAlign: 'right' },
}));
