import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';
import { DockContext, measureFieldOffset, useDock } from './KeypadDock';
import { useIsCovered } from './modalStack';
import { IsInSheetContext } from './sheetContext';
import { SheetBackground, SheetFooter, SheetHeader, SheetPartsContext, type SheetParts } from './SheetParts';
import { useBackHandler } from './useBackHandler';

export type SheetPanelProps = SheetParts & { isPadded?: boolean; children?: ReactNode };

const ANIMATION = { duration: 220 };

/** Like useIsFocused, but true outside any screen. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribes = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

export function SheetPanel({ isPadded = true, children, ...parts }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const { dock, keypad } = useDock();
  const [footerHeight, setFooterHeight] = useState(insets.bottom);
  const isScreenFocused = useIsScreenFocused();
  const isCovered = useIsCovered(isScreenFocused);
  useBackHandler(isScreenFocused && !isCovered && !keypad, parts.onClose);

  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const fieldRef = keypad?.fieldRef;
  useEffect(() => {
    measureFieldOffset(fieldRef, contentRef.current, viewportHeight - footerHeight, (y) =>
      scrollViewRef.current?.scrollTo({ y, animated: false }),
    );
  }, [fieldRef, viewportHeight, footerHeight]);

  // The keyboard of a field behind the sheet would cover it. An initializer runs before a child's autoFocus.
  useState(() => Keyboard.dismiss());

  // A sheet that is still mounted after a swipe down was kept open by its owner.
  const [swipeCount, setSwipeCount] = useState(0);
  useEffect(() => {
    if (swipeCount > 0) sheetRef.current?.expand();
  }, [swipeCount]);

  function handleSwipeDown(): void {
    setSwipeCount((count) => count + 1);
    parts.onClose();
  }

  return (
    <View
      role="dialog"
      accessibilityLabel={parts.title}
      aria-hidden={!isScreenFocused || isCovered}
      onAccessibilityEscape={parts.onClose}
      style={[StyleSheet.absoluteFill, !isScreenFocused && styles.hidden]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        onPress={() => parts.onClose()}
        style={[StyleSheet.absoluteFill, !isCovered && styles.backdrop]}
      />
      <IsInSheetContext value>
        <SheetPartsContext value={{ ...parts, keypad: keypad?.element, onFooterHeight: setFooterHeight }}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION}
            topInset={insets.top + spacing.lg}
            enablePanDownToClose
            enableBlurKeyboardOnGesture
            keyboardBlurBehavior="restore"
            backgroundComponent={SheetBackground}
            handleComponent={SheetHeader}
            footerComponent={SheetFooter}
            onClose={handleSwipeDown}
          >
            <BottomSheetScrollView
              ref={scrollViewRef}
              onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
              keyboardShouldPersistTaps="handled"
            >
              <DockContext value={dock}>
                <View ref={contentRef} style={[styles.content, isPadded && styles.padded]}>
                  {children}
                </View>
              </DockContext>
              <View style={{ height: footerHeight }} />
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetPartsContext>
      </IsInSheetContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  // Moved off screen rather than unmounted, so a form keeps its text while the scanner is open.
  hidden: { opacity: 0, transform: [{ translateY: '100%' }], pointerEvents: 'none' },
  content: { paddingBottom: spacing.md },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
