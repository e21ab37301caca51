import type { NightMode } from '../lib/settings';
import { type Palette, PALETTES } from './palettes';

export type GlanceColors = Pick<Palette, 'surface' | 'text' | 'textSecondary' | 'primary' | 'warning'>;

/** The system chooses one when it draws a widget. */
export type GlanceColorSchemes = {
  light: GlanceColors;
  dark: GlanceColors;
  /** The iOS lock screen and StandBy at night discard hue and turn brightness into opacity, which would hide red. */
  vibrant: GlanceColors;
};

/** The sizes in Android widgets. The iOS layouts cannot import values. */
export const WIDGET_FONT_SIZES = { title: 15, figure: 34, message: 13, caption: 12 } as const;

function selectColors({ surface, text, textSecondary, primary, warning }: Palette): GlanceColors {
  return { surface, text, textSecondary, primary, warning };
}

export function getGlanceColorSchemes(nightMode: NightMode): GlanceColorSchemes {
  return {
    light: selectColors(PALETTES[nightMode === 'off' ? 'light' : nightMode]),
    dark: selectColors(PALETTES[nightMode === 'off' ? 'dark' : nightMode]),
    vibrant: selectColors(PALETTES.dark),
  };
}
