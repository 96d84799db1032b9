const DARK_COLORS = {
  background: '#141D1F',
  surface: '#1F2B2D',
  surfaceRaised: '#2A393C',
  secondaryButton: '#314245',
  divider: '#324245',
  outline: '#71858A',
  text: '#F1E9DE',
  textSecondary: '#A9B9BC',
  primary: '#82D0CA',
  onPrimary: '#0C2725',
  accent: '#E6C78C',
  warning: '#EFC27A',
  danger: '#F4A08C',
  home: '#E6D29A',
  calls: '#8FD3EC',
  wellness: '#9BE0BC',
  shifts: '#AFBBF7',
  crew: '#F4B98F',
  acuity1: '#F4908A',
  acuity2: '#F4AE7C',
  acuity3: '#EFD07F',
  acuity4: '#C9DF98',
  acuity5: '#9BE0BC',
  mood: '#9BE0BC',
  stress: '#F4A08C',
  energy: '#E6D29A',
  sleep: '#AFBBF7',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Palette = Record<ColorName, string>;
export type ThemeName = 'dark' | 'light';

const LIGHT_COLORS: Palette = {
  background: '#F6F3EE',
  surface: '#FFFFFF',
  surfaceRaised: '#EFEBE4',
  secondaryButton: '#E4DED2',
  divider: '#E2DDD4',
  outline: '#7F8592',
  text: '#1C212B',
  textSecondary: '#565E6D',
  primary: '#14706B',
  onPrimary: '#FFFFFF',
  accent: '#805C12',
  warning: '#855600',
  danger: '#B03A22',
  home: '#7A5E10',
  calls: '#12688A',
  wellness: '#1B7048',
  shifts: '#4553B4',
  crew: '#9C4E14',
  acuity1: '#B3302B',
  acuity2: '#A24B0C',
  acuity3: '#7F6000',
  acuity4: '#566E12',
  acuity5: '#1B7048',
  mood: '#1B7048',
  stress: '#B03A22',
  energy: '#7A5E10',
  sleep: '#4553B4',
};

export const PALETTES: Record<ThemeName, Palette> = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** The light text colors are dark enough for 4.5:1 contrast, which makes their hues hard to distinguish. */
const LIGHT_FILLS: Palette = {
  ...LIGHT_COLORS,
  primary: '#1FB8AD',
  accent: '#EDAE1C',
  warning: '#F5A30F',
  danger: '#FA7355',
  home: '#E8B71E',
  calls: '#2BAEE6',
  wellness: '#2FBF77',
  shifts: '#7585FA',
  crew: '#FA8F38',
  acuity1: '#F75F57',
  acuity2: '#FA8C2D',
  acuity3: '#EDB90E',
  acuity4: '#94C22B',
  acuity5: '#2FBF77',
  mood: '#2FBF77',
  stress: '#FA7355',
  energy: '#E8B71E',
  sleep: '#7585FA',
};

export const FILL_PALETTES: Record<ThemeName, Palette> = { dark: DARK_COLORS, light: LIGHT_FILLS };

/** Opacity of a fill behind text of the same color name. Keeps the text at 4.5:1 contrast. */
export const TINT_OPACITY = 0.16;

export const BACKDROP_COLOR = 'rgba(6, 10, 11, 0.6)';
export const SWITCH_THUMB_COLOR = '#FFFFFF';
