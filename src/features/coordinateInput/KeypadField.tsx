import { useRef, useState, type ReactElement, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { applyTextEdit, createEditState, type EditState, type TextEdit } from '../../lib/textEditing';
import { KeypadDock, TextField, useBackHandler, type TextFieldProps } from '../../ui';
import { Keypad, type KeypadOptions } from './Keypad';

type KeypadFieldProps = Omit<TextFieldProps, 'ref'> & {
  inputRef: RefObject<TextInput | null>;
  /** The in-app keypad that replaces the system keyboard, if any. */
  keypad?: KeypadOptions;
};

export function KeypadField({ inputRef, keypad, onFocus, onBlur, ...fieldProps }: KeypadFieldProps): ReactElement {
  const { value, onChangeText, maxLength = Infinity } = fieldProps;
  const [isFocused, setIsFocused] = useState(false);
  const [lastEditState, setLastEditState] = useState<EditState>();
  const editState = lastEditState?.text === value ? lastEditState : createEditState(value);
  const isKeypadOpen = isFocused && keypad !== undefined;

  // The input also reports the cursor after each key, and a late report would move it back between two digits.
  // Reports therefore count only after a touch on the input.
  const acceptsSelectionRef = useRef(true);
  const acceptSelection = (): void => {
    acceptsSelectionRef.current = true;
  };

  function applyEdit(edit: TextEdit): void {
    const nextState = applyTextEdit(editState, edit);
    if (nextState.text.length > maxLength) return;
    acceptsSelectionRef.current = false;
    setLastEditState(nextState);
    if (nextState.text !== value) onChangeText(nextState.text);
  }

  function closeKeypad(): void {
    setIsFocused(false);
    inputRef.current?.blur();
  }

  useBackHandler(isKeypadOpen, closeKeypad);

  const keypadProps: Partial<TextFieldProps> | undefined = keypad && {
    showSoftInputOnFocus: false,
    contextMenuHidden: true,
    selection: { start: editState.start, end: editState.end },
    onPressIn: acceptSelection,
    onPointerDown: acceptSelection,
    onSelectionChange: ({ nativeEvent }) => {
      if (acceptsSelectionRef.current) setLastEditState({ text: value, ...nativeEvent.selection });
    },
  };

  return (
    <>
      <TextField
        ref={inputRef}
        {...fieldProps}
        {...keypadProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {isKeypadOpen && (
        <KeypadDock fieldRef={inputRef}>
          <Keypad {...keypad} onEdit={applyEdit} onDone={closeKeypad} />
        </KeypadDock>
      )}
    </>
  );
}
