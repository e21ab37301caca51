import { useRef, type ReactElement } from 'react';
import { Platform, type KeyboardTypeOptions, type TextInput } from 'react-native';

import { useAppTheme } from '../../theme';
import type { TextFieldProps } from '../../ui';
import { KeypadField } from './KeypadField';
import { createNumberLayout } from './keypadLayouts';

type NumberFieldProps = Omit<TextFieldProps, 'ref'> & { allowsDecimal?: boolean; allowsNegative?: boolean };

function getKeyboardType(allowsDecimal: boolean, allowsNegative: boolean): KeyboardTypeOptions {
  // The numeric keyboards of iOS have no minus key.
  if (allowsNegative) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return allowsDecimal ? 'decimal-pad' : 'number-pad';
}

/** A field for a number as typed. It uses the in-app keypad in the night themes. */
export function NumberField({
  allowsDecimal = false,
  allowsNegative = false,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { isNight } = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  return (
    <KeypadField
      isMonospace
      inputRef={inputRef}
      autoCorrect={false}
      returnKeyType="done"
      keyboardType={getKeyboardType(allowsDecimal, allowsNegative)}
      keypad={isNight ? { digitLayout: createNumberLayout(allowsDecimal, allowsNegative) } : undefined}
      {...fieldProps}
    />
  );
}
