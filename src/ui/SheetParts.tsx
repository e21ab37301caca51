import { BottomSheetFooter, type BottomSheetBackgroundProps, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, spacing, TOUCH_TARGET } from '../theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';
import type { Action } from './types';

export type SheetParts = {
  title?: string;
  /** Replaces the close button. */
  headerAction?: Action;
  footer?: ReactNode;
  onClose: () => void;
};

type SheetPartsValue = SheetParts & { keypad?: ReactElement; onFooterHeight: (height: number) => void };

/** BottomSheet takes its handle and footer as component types, so their content arrives by context. */
export const SheetPartsContext = createContext<SheetPartsValue | undefined>(undefined);

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHeader(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const parts = useContext(SheetPartsContext);
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      {parts?.title ? (
        <View style={styles.titleRow}>
          <Text variant="section" role="heading" numberOfLines={3} style={styles.title}>
            {parts.title}
          </Text>
          {parts.headerAction ? (
            <Button variant="text" isCompact {...parts.headerAction} style={styles.headerAction} />
          ) : (
            <IconButton icon="close" label={t('close')} color="textSecondary" onPress={parts.onClose} />
          )}
        </View>
      ) : null}
    </View>
  );
}

export function SheetFooter(footerProps: BottomSheetFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const parts = useContext(SheetPartsContext);
  return (
    <BottomSheetFooter {...footerProps}>
      <View
        onLayout={(event) => parts?.onFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: insets.bottom }]}
      >
        {parts?.footer ? <View style={styles.footerContent}>{parts.footer}</View> : null}
        {parts?.keypad}
      </View>
    </BottomSheetFooter>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderTopWidth: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    pointerEvents: 'none',
  },
  header: { minHeight: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  grabber: {
    width: 36,
    height: spacing.xs,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  titleRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  title: { flex: 1 },
  headerAction: { maxWidth: '50%' },
  footer: { backgroundColor: colors.surface },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
