import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type TextInput } from 'react-native';

import type { ParseError } from '../../lib/coordinates';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../store/StoresContext';
import { iconSizes, useAppTheme } from '../../theme';
import { Button, IconButton, useSnackbar } from '../../ui';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { KeypadField } from './KeypadField';
import { COORDINATE_DIGIT_LAYOUT, COORDINATE_LETTER_LAYOUT } from './keypadLayouts';
import type { CoordinateInputState } from './useCoordinateInput';
import { useParseErrorMessage } from './useParseErrorMessage';

export type CoordinateFieldProps = {
  input: CoordinateInputState;
  label?: string;
  isLabelHidden?: boolean;
  autoFocus?: boolean;
  /** The form's own error, shown when the parser has none. */
  error?: string;
  /** Adds a Scan button. */
  onScan?: () => void;
  onBlur?: () => void;
};

/** Every coordinate passes through these while it is typed, so they are hints until the field loses focus. */
const INCOMPLETE_CODES: ParseError['code'][] = ['noCoordinates', 'missingDigits', 'unequalDigits', 'missingHemisphere'];
const MIN_WIDTH_FOR_SCAN_LABEL = 375;
/** A longer text needs the width of the Scan label. */
const MAX_LENGTH_FOR_SCAN_LABEL = 18;
const FIELD_HEIGHT = 54;

function useKeypadMode(inputRef: { current: TextInput | null }): {
  usesKeypad: boolean;
  setUsesKeypad?: (usesKeypad: boolean) => void;
} {
  const { isNight } = useAppTheme();
  const isKeypadPreferred = useSetting('isKeypadPreferred');
  const updateSettings = useUpdateSettings();
  const shouldFocusRef = useRef(false);

  // The system applies showSoftInputOnFocus only when the input gains focus.
  useEffect(() => {
    if (shouldFocusRef.current) inputRef.current?.focus();
    shouldFocusRef.current = false;
  }, [inputRef, isKeypadPreferred]);

  function setUsesKeypad(usesKeypad: boolean): void {
    inputRef.current?.blur();
    shouldFocusRef.current = true;
    updateSettings({ isKeypadPreferred: usesKeypad });
  }

  return isNight ? { usesKeypad: true } : { usesKeypad: isKeypadPreferred, setUsesKeypad };
}

export function CoordinateField({
  input,
  label,
  error,
  onScan,
  onBlur,
  ...fieldProps
}: CoordinateFieldProps): ReactElement {
  const { t } = useTranslation(['coordinateInput', 'common']);
  const { clipboard } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useParseErrorMessage();
  const inputRef = useRef<TextInput>(null);
  const { usesKeypad, setUsesKeypad } = useKeypadMode(inputRef);
  const [isFocused, setIsFocused] = useState(false);

  const parseError = input.parseResult.error;
  const message = parseError && getErrorMessage(parseError);
  const isIncomplete = isFocused && parseError !== undefined && INCOMPLETE_CODES.includes(parseError.code);

  async function pasteText(): Promise<void> {
    const text = await clipboard.getText().catch(() => '');
    if (text.trim() === '') showSnackbar({ message: t('clipboardEmpty') });
    else input.setText(text);
  }

  const iconProps = { size: iconSizes.medium, color: 'textSecondary' } as const;
  const trailing =
    input.text === '' ? (
      <>
        {setUsesKeypad && !usesKeypad && (
          <IconButton icon="dialpad" label={t('useKeypad')} onPress={() => setUsesKeypad(true)} {...iconProps} />
        )}
        <IconButton icon="content-paste" label={t('common:paste')} onPress={pasteText} {...iconProps} />
      </>
    ) : (
      <IconButton icon="close-circle" label={t('common:clear')} onPress={() => input.setText('')} {...iconProps} />
    );

  const hasScanLabel = width / fontScale >= MIN_WIDTH_FOR_SCAN_LABEL && input.text.length <= MAX_LENGTH_FOR_SCAN_LABEL;
  const scanButton =
    onScan &&
    (hasScanLabel ? (
      <Button isCompact icon="line-scan" label={t('scan')} onPress={onScan} style={{ minHeight: FIELD_HEIGHT }} />
    ) : (
      <IconButton
        variant="tonal"
        icon="line-scan"
        label={t('scan')}
        onPress={onScan}
        style={{ width: FIELD_HEIGHT, height: FIELD_HEIGHT }}
      />
    ));

  const keypad = {
    digitLayout: COORDINATE_DIGIT_LAYOUT,
    letterLayout: COORDINATE_LETTER_LAYOUT,
    onUseSystemKeyboard: setUsesKeypad && (() => setUsesKeypad(false)),
  };

  return (
    <KeypadField
      isMonospace
      multiline
      inputRef={inputRef}
      label={label ?? t('label')}
      placeholder={t('placeholder')}
      value={input.text}
      onChangeText={input.setText}
      error={isIncomplete ? undefined : (message ?? error)}
      hint={message}
      trailing={trailing}
      accessory={scanButton}
      keypad={usesKeypad ? keypad : undefined}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        onBlur?.();
      }}
      {...fieldProps}
    />
  );
}
