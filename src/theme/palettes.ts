export type ThemeName = 'light' | 'dark' | 'red' | 'green';

export type Palette = {
  background: string;
  surface: string;
  outline: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  success: string;
  successContainer: string;
  warning: string;
  warningContainer: string;
  error: string;
  errorContainer: string;
  qrBackground: string;
};

export const BLACK = '#000000';

function createNightPalette(shades: Pick<Palette, 'text' | 'textSecondary' | 'outline' | 'primaryContainer'>): Palette {
  const { text, primaryContainer } = shades;
  return {
    ...shades,
    background: BLACK,
    surface: BLACK,
    primary: text,
    onPrimary: BLACK,
    success: text,
    successContainer: primaryContainer,
    warning: text,
    warningContainer: primaryContainer,
    error: text,
    errorContainer: primaryContainer,
    qrBackground: text,
  };
}

export const PALETTES: Record<ThemeName, Palette> = {
  light: {
    background: '#f4f6fa',
    surface: '#ffffff',
    outline: '#d9e2ec',
    text: '#102a43',
    textSecondary: '#486581',
    primary: '#006ba1',
    onPrimary: '#ffffff',
    primaryContainer: '#dcedf7',
    success: '#0b6b41',
    successContainer: '#e3f3ea',
    warning: '#8a4b08',
    warningContainer: '#fff0d9',
    error: '#ba1b1b',
    errorContainer: '#fde8e6',
    qrBackground: '#ffffff',
  },
  dark: {
    background: '#0b1622',
    surface: '#152536',
    outline: '#2a3c50',
    text: '#f0f4f8',
    textSecondary: '#a5b8cb',
    primary: '#5cb4f8',
    onPrimary: '#0b1622',
    primaryContainer: '#18374f',
    success: '#6fdc8c',
    successContainer: '#16382a',
    warning: '#ffcb70',
    warningContainer: '#3d2e14',
    error: '#ff7a70',
    errorContainer: '#3f1d20',
    qrBackground: '#ffffff',
  },
  red: createNightPalette({
    text: '#ff0000',
    textSecondary: '#ff0000',
    outline: '#660000',
    primaryContainer: '#280000',
  }),
  green: createNightPalette({
    text: '#00dd00',
    textSecondary: '#00aa00',
    outline: '#004400',
    primaryContainer: '#002000',
  }),
};
