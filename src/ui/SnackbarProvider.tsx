import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, iconSizes, radii, spacing, TOUCH_TARGET, withOpacity } from '../theme';
import { Icon } from './Icon';
import { ModalStackContext } from './modalStack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

export type SnackbarOptions = { message: string; onUndo?: () => void; action?: Action; tone?: 'error' };

type ShowSnackbar = (options: SnackbarOptions) => void;

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and a screen's footer or floating button. */
const BOTTOM_OFFSET = 148;

const SnackbarContext = createContext<ShowSnackbar | undefined>(undefined);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar must be called inside UiHost.');
  return showSnackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarOptions>();

  useEffect(() => {
    if (!snackbar) return undefined;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const isLong = snackbar.onUndo ?? snackbar.action ?? snackbar.tone;
    const timeout = setTimeout(() => setSnackbar(undefined), isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [snackbar]);

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && <Snackbar {...snackbar} onDismiss={() => setSnackbar(undefined)} />}
    </SnackbarContext>
  );
}

function Snackbar({
  message,
  onUndo,
  action,
  tone,
  onDismiss,
}: SnackbarOptions & { onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const hasOpenSheet = useContext(ModalStackContext).modalIds.length > 0;
  const button = onUndo ? { label: t('undo'), onPress: onUndo } : action;
  const position = hasOpenSheet
    ? { marginTop: insets.top + spacing.sm }
    : { marginTop: 'auto' as const, marginBottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <KeyboardAvoidingView behavior="padding" style={layerStyles.layer}>
      <View style={[styles.snackbar, position, !button && layerStyles.passive]}>
        {tone === 'error' && <Icon name="alert-circle-outline" size={iconSizes.medium} color="inverseOnSurface" />}
        <Text color="inverseOnSurface" style={styles.message}>
          {message}
        </Text>
        {button && (
          <Touchable
            accessibilityLabel={button.label}
            style={styles.button}
            onPress={() => {
              onDismiss();
              button.onPress();
            }}
          >
            <Text variant="bodyStrong" color="inversePrimary">
              {button.label}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const layerStyles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
});

const useStyles = createStyles(({ colors, isNight, dark }) => ({
  snackbar: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    backgroundColor: colors.inverseSurface,
    borderColor: isNight ? colors.primary : colors.outline,
    borderRadius: radii.control,
    borderWidth: dark ? 1 : 0,
    boxShadow: `0 4px 12px ${withOpacity(colors.shadow, 0.25)}`,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '45%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
}));
