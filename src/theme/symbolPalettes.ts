import { SYMBOL_GROUPS } from '../lib/symbols/catalog';
import type { SymbolPalette } from '../lib/symbols/symbolSvg';
import type { ThemeName } from './palettes';

export type SymbolPaletteName = 'day' | 'red' | 'green';

function createNightPalette(stroke: string): SymbolPalette {
  const fills = Object.fromEntries(SYMBOL_GROUPS.map((group) => [group, '#000000'])) as SymbolPalette['fills'];
  return { unitStroke: stroke, markerStroke: stroke, fills };
}

/** After a change, run `npm run generate:symbols`. The day unit fills are the light colour set of MIL-STD-2525. */
export const SYMBOL_PALETTES: Record<SymbolPaletteName, SymbolPalette> = {
  day: {
    unitStroke: '#000000',
    markerStroke: '#ffffff',
    fills: {
      friendly: '#80e0ff',
      hostile: '#ff8080',
      neutral: '#aaffaa',
      unknown: '#ffff80',
      rescue: '#c2410c',
      outdoor: '#1f5f8b',
    },
  },
  red: createNightPalette('#ff0000'),
  green: createNightPalette('#00dd00'),
};

export function getSymbolPaletteName(themeName: ThemeName): SymbolPaletteName {
  return themeName === 'red' || themeName === 'green' ? themeName : 'day';
}
