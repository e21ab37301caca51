import type { MapPalette } from '../../lib/mapStyle/palette';
import { useAppTheme } from '../../theme';
import { MAP_PALETTES } from '../../theme/mapPalettes';

export function useMapPalette(): MapPalette {
  return MAP_PALETTES[useAppTheme().name];
}
