import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useMapPalette } from './useMapPalette';

const SIZE = 44;
const ARMS = 'M22 3v12 M22 29v12 M3 22h12 M29 22h12';

/** Marks the centre of its parent. */
export function Crosshair(): ReactElement {
  const { halo, label } = useMapPalette();
  return (
    <View style={styles.container}>
      <Svg width={SIZE} height={SIZE}>
        <Path d={ARMS} stroke={halo} strokeWidth={5} strokeLinecap="round" />
        <Path d={ARMS} stroke={label} strokeWidth={2} strokeLinecap="round" />
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={2} fill={label} stroke={halo} strokeWidth={1} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
