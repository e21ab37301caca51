import type { TextStyle } from 'react-native';

export const fontFamilies = {
  system: 'System',
  mono: 'JetBrainsMono_500Medium',
  monoBold: 'JetBrainsMono_700Bold',
} as const;

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

// The weight is part of each bundled family; Android falls back to the system font if fontWeight is also bold.
const monospaceTypography = {
  figure: { fontFamily: fontFamilies.monoBold, fontSize: 72, lineHeight: 82 },
  figureSmall: { fontFamily: fontFamilies.monoBold, fontSize: 56, lineHeight: 66 },
  coordinateLarge: { fontFamily: fontFamilies.monoBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  coordinateMedium: { fontFamily: fontFamilies.monoBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  coordinate: { fontFamily: fontFamilies.monoBold, fontSize: 16, lineHeight: 24, letterSpacing: -0.4 },
  coordinateSmall: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 18, letterSpacing: -0.2 },
} satisfies Record<string, TextStyle>;

export const typography = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600', ...TABULAR },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '400', ...TABULAR },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  control: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.4, textTransform: 'uppercase' },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  readout: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4, ...TABULAR },
  readoutSmall: { fontSize: 20, lineHeight: 26, fontWeight: '700', ...TABULAR },
  ...monospaceTypography,
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text inputs set no lineHeight, which moves the text off centre on iOS. */
export const inputTypography = {
  text: { fontSize: 16 },
  monospace: { fontFamily: fontFamilies.mono, fontSize: 17, letterSpacing: -0.5 },
} satisfies Record<string, TextStyle>;

/** Limits on the system text scale for variants that are already large. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1,
  figureSmall: 1.1,
  title: 1.3,
  heading: 1.4,
  readout: 1.5,
  coordinateLarge: 1.4,
  tab: 1.2,
};

export function isMonospaceVariant(variant: TextVariant): boolean {
  return variant in monospaceTypography;
}
