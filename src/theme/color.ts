import type { ThemeName } from './palettes';

const MAX_CHANNEL = 255;
const MIN_NIGHT_CHANNEL = 170;

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Appends an alpha channel (`opacity` from 0 to 1) to a six-digit hexadecimal colour. */
export function withOpacity(hexColor: string, opacity: number): string {
  return `${hexColor}${formatChannel(opacity * MAX_CHANNEL)}`;
}

/** Maps a six-digit colour that is user data to the single channel of a night theme. Other themes keep it. */
export function toThemeColor(hexColor: string, theme: { name: ThemeName }): string {
  if (theme.name !== 'red' && theme.name !== 'green') return hexColor;
  const channel = formatChannel(Math.max(MIN_NIGHT_CHANNEL, ...parseChannels(hexColor)));
  return theme.name === 'red' ? `#${channel}0000` : `#00${channel}00`;
}
