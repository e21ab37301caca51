import { withOpacity } from './color';
import type { AppTheme } from './themes';

/** Mid tones, which stand out on white paper and on a dark screen alike. */
const DAY_BOX_COLORS = {
  neutral: '#64748b',
  primary: '#1385d6',
  success: '#12935a',
  warning: '#d47f00',
  error: '#e5392e',
} as const;

/** Returns the colour of a box drawn over a scanned photo. */
export function getScanBoxColor(tone: keyof typeof DAY_BOX_COLORS, theme: AppTheme): string {
  return theme.isNight ? theme.colors.text : DAY_BOX_COLORS[tone];
}

/** Returns the ground of a bar over a camera view or photo. A light bar is opaque, as a picture would turn it grey. */
export function getCameraBarColor({ dark, isNight, colors }: AppTheme): string {
  return dark ? withOpacity(colors.background, isNight ? 0.88 : 0.76) : colors.background;
}
