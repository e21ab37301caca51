import type { LayerColor } from '../lib/waypoints';
import { toThemeColor } from './color';
import type { ThemeName } from './palettes';

const LAYER_COLOR_VALUES: Record<LayerColor, { light: string; dark: string }> = {
  blue: { light: '#006ba1', dark: '#5cb4f8' },
  amber: { light: '#b36200', dark: '#ffb84d' },
  green: { light: '#0b7a48', dark: '#6fdc8c' },
  red: { light: '#c62828', dark: '#ff7a70' },
  purple: { light: '#7239b3', dark: '#c4a1ff' },
  teal: { light: '#007a7e', dark: '#4fd8d4' },
  pink: { light: '#b8276e', dark: '#ff94c4' },
  grey: { light: '#52667a', dark: '#b4c2d0' },
};

export function getLayerColor(color: LayerColor, themeName: ThemeName): string {
  return toThemeColor(LAYER_COLOR_VALUES[color][themeName === 'light' ? 'light' : 'dark'], { name: themeName });
}
