import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, useAppTheme, withOpacity } from '../theme';

type NightTintProps = {
  /** For rounded corners, clip with an outer view: a radius here leaves untinted pixels along the curve. */
  style?: StyleProp<ViewStyle>;
  /** False for a small image whose text must stay legible. */
  isDimmed?: boolean;
  children?: ReactNode;
};

const HAS_BLEND_MODES = Platform.OS !== 'android' || Platform.Version >= 29;

/**
 * Dims a photo or camera view and keeps only the night theme's channel. Multiplying removes the other channels;
 * where blend modes are unavailable (Android 9 and older) the tint is drawn as a translucent layer instead.
 */
export function NightTint({
  style = StyleSheet.absoluteFill,
  isDimmed = true,
  children,
}: NightTintProps): ReactElement {
  const styles = useStyles();
  const { isNight } = useAppTheme();
  return (
    <View style={[styles.container, style]}>
      {children}
      {isNight && <View style={[StyleSheet.absoluteFill, styles.tint, !HAS_BLEND_MODES && styles.translucent]} />}
      {isNight && isDimmed && <View style={[StyleSheet.absoluteFill, styles.dimmer]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, isNight }) => ({
  container: { backgroundColor: isNight ? colors.camera : undefined, isolation: 'isolate', overflow: 'hidden' },
  tint: { backgroundColor: colors.primary, mixBlendMode: 'multiply', pointerEvents: 'none' },
  translucent: { opacity: 0.6 },
  dimmer: { backgroundColor: withOpacity(colors.scrim, 0.45), pointerEvents: 'none' },
}));
