import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { DockContext, measureFieldOffset, useDock } from './KeypadDock';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type ScreenProps = Partial<Omit<ScreenHeaderProps, 'color'>> & {
  /** Stays at the bottom edge while the content scrolls. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  isScrollable?: boolean;
  isPadded?: boolean;
  children: ReactNode;
};

export function Screen({
  title,
  onBack,
  actions,
  footer,
  floatingAction,
  isScrollable = true,
  isPadded = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { dock, keypad } = useDock();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToKeypadField(viewportHeight: number): void {
    measureFieldOffset(keypad?.fieldRef, contentRef.current, viewportHeight, (minOffset) => {
      if (minOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, safeAreaStyle]}>
        {title !== undefined && <ScreenHeader title={title} onBack={onBack} actions={actions} />}
        <DockContext value={dock}>
          <View style={styles.fill}>
            {isScrollable ? (
              <ScrollView
                ref={scrollViewRef}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={100}
                onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
                onScrollBeginDrag={() => Keyboard.dismiss()}
                onLayout={(event) => scrollToKeypadField(event.nativeEvent.layout.height)}
                contentContainerStyle={styles.grow}
              >
                <View
                  ref={contentRef}
                  style={[
                    styles.grow,
                    isPadded && styles.padded,
                    floatingAction ? styles.aboveFloatingAction : styles.scrollEnd,
                  ]}
                >
                  {children}
                </View>
              </ScrollView>
            ) : (
              <View style={[styles.fill, isPadded && styles.padded]}>{children}</View>
            )}
            {floatingAction ? <View style={styles.floatingAction}>{floatingAction}</View> : null}
          </View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </DockContext>
        {keypad?.element}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: { paddingHorizontal: spacing.lg, gap: spacing.md },
  scrollEnd: { paddingBottom: spacing.lg },
  aboveFloatingAction: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  floatingAction: { position: 'absolute', bottom: spacing.lg, end: spacing.lg, maxWidth: '90%' },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
