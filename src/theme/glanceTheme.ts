import type { NightMode } from '../lib/settings';
import { type Palette, PALETTES } from './palettes';

export type GlanceColors = Pick<Palette, 'surface' | 'text' | 'textSecondary' | 'primary' | 'warning'>;

/** The system chooses one when it draws a widget. */
export type GlanceColorSchemes = {
  light: GlanceColors;
  dark: GlanceColors;
  /** The iOS lock screen discards hue and turns brightness into opacity, so red text would be unreadable. */
  lockScreen: GlanceColors;
};

/** The sizes in Android widgets. The iOS widgets use the system's text styles. */
export const WIDGET_FONT_SIZES = { title: 15, figure: 34, message: 13, caption: 12 } as const;

function selectColors({ surface, text, textSecondary, primary, warning }: Palette): GlanceColors {
  return { surface, text, textSecondary, primary, warning };
}

export function getGlanceColorSchemes(nightMode: NightMode): GlanceColorSchemes {
  return {
    light: selectColors(PALETTES[nightMode === 'off' ? 'light' : nightMode]),
    dark: selectColors(PALETTES[nightMode === 'off' ? 'dark' : nightMode]),
    lockScreen: selectColors(PALETTES.dark),
  };
}
