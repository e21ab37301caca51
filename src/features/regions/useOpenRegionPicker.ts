import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import type { Position } from '../../lib/geodesy';
import { fitCamera } from '../../lib/map/viewport';
import { spacing } from '../../theme';

/** Returns a function that opens the region picker on the area of `positions`. */
export function useOpenRegionPicker(): (positions: Position[]) => void {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  return (positions) =>
    navigation.navigate('RegionPicker', { camera: fitCamera(positions, { width, height: width }, 2 * spacing.xxl) });
}
