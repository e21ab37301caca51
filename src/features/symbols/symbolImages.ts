import { SYMBOL_ASSETS } from '../../../assets/symbols';
import { getSymbol, SYMBOL_IMAGE_SIZE_PX } from '../../lib/symbols/catalog';
import type { ThemeName } from '../../theme/palettes';
import { getSymbolPaletteName } from '../../theme/symbolPalettes';

const MAP_SYMBOL_SIZE_PT = 36;

/** The `icon-size` of the map's symbol layer. */
export const SYMBOL_ICON_SIZE = MAP_SYMBOL_SIZE_PT / SYMBOL_IMAGE_SIZE_PX;

/** An unknown `code` gives the name of the generic marker's image. */
export function getSymbolImageName(code: string, themeName: ThemeName): string {
  return `${getSymbol(code).code}-${getSymbolPaletteName(themeName)}`;
}

/** Returns the bundled image of each distinct code, keyed by image name. */
export function getSymbolImages(themeName: ThemeName, codes: Iterable<string>): Record<string, number> {
  const imageNames = [...new Set(codes)].map((code) => getSymbolImageName(code, themeName));
  return Object.fromEntries(imageNames.map((imageName) => [imageName, SYMBOL_ASSETS[imageName]]));
}
