import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { THEMES, toThemeColor, type AppTheme, type ColorName } from '../../src/theme';

const CONTENT_COLORS: ColorName[] = ['text', 'textSecondary', 'primary', 'success', 'warning', 'error'];
const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...CONTENT_COLORS.flatMap((content): [ColorName, ColorName][] => [
    [content, 'background'],
    [content, 'surface'],
  ]),
  ['text', 'primaryContainer'],
  ['textSecondary', 'primaryContainer'],
  ['primary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['success', 'successContainer'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** WCAG 2.2 relative luminance. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColors({ colors: { elevation, ...colors } }: AppTheme | typeof MD3LightTheme): string[] {
  return [...Object.values(colors), ...Object.values(elevation)];
}

describe.each(Object.values(THEMES))('the $name theme', (theme) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (content, container) => {
    expect(computeContrast(theme.colors[content], theme.colors[container])).toBeGreaterThanOrEqual(4.5);
  });

  it('replaces every default colour of React Native Paper', () => {
    const defaultColors = [...listColors(MD3LightTheme), ...listColors(MD3DarkTheme)];
    expect(listColors(theme).filter((color) => defaultColors.includes(color))).toEqual([]);
  });
});

describe.each([
  { theme: THEMES.red, pattern: /^#..0000(..)?$/ },
  { theme: THEMES.green, pattern: /^#00..00(..)?$/ },
])('the $theme.name night theme', ({ theme, pattern }) => {
  it('uses only its own colour channel', () => {
    expect(listColors(theme).filter((color) => !pattern.test(color))).toEqual([]);
  });

  it('maps a user colour to its own channel', () => {
    expect(toThemeColor('#3366cc', theme)).toMatch(pattern);
  });
});
