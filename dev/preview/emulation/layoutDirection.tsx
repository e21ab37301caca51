import type { PropsWithChildren, ReactElement } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

type Direction = 'ltr' | 'rtl';

const STORAGE_KEY = 'layoutDirection';

export const layoutDirection = createStore<Direction>(() => 'ltr');

/** As on a phone, the saved direction takes effect at the next start. */
export function saveLayoutDirection(direction: Direction): void {
  localStorage.setItem(STORAGE_KEY, direction);
}

/** React Native for Web's I18nManager always reports left-to-right, so its getters are replaced. */
export function emulateLayoutDirection(): void {
  const isRightToLeft = (): boolean => layoutDirection.getState() === 'rtl';
  Object.defineProperties(I18nManager, {
    isRTL: { get: isRightToLeft },
    getConstants: { value: () => ({ isRTL: isRightToLeft(), doLeftAndRightSwapInRTL: true }) },
  });
  layoutDirection.subscribe((direction) => (document.dir = direction));
  layoutDirection.setState(localStorage.getItem(STORAGE_KEY) === 'rtl' ? 'rtl' : 'ltr');
}

/** React Native for Web resolves start and end styles from the nearest `dir` prop. */
export function LayoutDirectionRoot({ children }: PropsWithChildren): ReactElement {
  const webProps = { dir: useStore(layoutDirection) };
  return (
    <View {...webProps} style={styles.root}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
