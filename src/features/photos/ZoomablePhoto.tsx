import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStyles } from '../../theme';
import { EmptyState, NightTint } from '../../ui';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** Fills its parent. Pinch or double-tap to zoom, and drag to pan. */
export function ZoomablePhoto({ uri, label }: { uri: string; label: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('waypoints');
  const [hasFailed, setHasFailed] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number): { x: number; y: number } {
    'worklet';
    const overhang = (scale.get() - 1) / 2;
    const [maxX, maxY] = [size.width * overhang, size.height * overhang];
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  if (hasFailed) return <EmptyState kind="error" icon="image-broken-variant" title={t('photo.unreadable')} />;
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <NightTint style={styles.ground}>
          <Animated.Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            resizeMode="contain"
            onError={() => setHasFailed(true)}
            style={[StyleSheet.absoluteFill, transformStyle]}
          />
        </NightTint>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1 },
  // The tint multiplies with this colour beside the photo; over a transparent ground it would show in full.
  ground: { flex: 1, backgroundColor: colors.background },
}));
