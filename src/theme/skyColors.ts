import type { ThemeName } from './palettes';

export type SkyColors = Record<
  'day' | 'civil' | 'nautical' | 'night' | 'sun' | 'sunPath' | 'moonUp' | 'moonLit' | 'moonDark' | 'moonMaria',
  string
>;

const DAY_SKY: SkyColors = {
  day: '#bfe2fa',
  civil: '#6ea3d8',
  nautical: '#35578f',
  night: '#111f3a',
  sun: '#ffc233',
  sunPath: '#e08a00',
  moonUp: '#7d93ad',
  moonLit: '#f3efe2',
  moonDark: '#263756',
  moonMaria: '#111f3a1f',
};

export const SKY_COLORS: Record<ThemeName, SkyColors> = {
  light: DAY_SKY,
  dark: {
    ...DAY_SKY,
    day: '#5c9fd6',
    civil: '#3a6ca8',
    nautical: '#233f70',
    night: '#0a1326',
    sunPath: '#ffd666',
    moonUp: '#c9d4e0',
  },
  red: {
    day: '#700000',
    civil: '#480000',
    nautical: '#260000',
    night: '#000000',
    sun: '#ff0000',
    sunPath: '#ff0000',
    moonUp: '#c00000',
    moonLit: '#c00000',
    moonDark: '#280000',
    moonMaria: '#00000033',
  },
  green: {
    day: '#005000',
    civil: '#003400',
    nautical: '#001c00',
    night: '#000000',
    sun: '#00dd00',
    sunPath: '#00dd00',
    moonUp: '#009900',
    moonLit: '#009900',
    moonDark: '#002000',
    moonMaria: '#00000033',
  },
};
