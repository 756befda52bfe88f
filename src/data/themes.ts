import type { ThemeName } from './schemas/settings';

export type HexColor = `#${string}`;
export type ColorScheme = 'dark' | 'light';

interface SchemeColors {
  text: HexColor;
  textMuted: HexColor;
  met: HexColor;
  notMet: HexColor;
  unknown: HexColor;
}

interface PaletteColors {
  background: HexColor;
  surface: HexColor;
  surfaceRaised: HexColor;
  border: HexColor;
  accent: HexColor;
  onAccent: HexColor;
}

type ThemeColors = SchemeColors & PaletteColors & { onGradient: HexColor };
export type ColorName = keyof ThemeColors;
export type Gradient = readonly [HexColor, HexColor];

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  gradient: Gradient;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { chip: 10, control: 14, card: 20, sheet: 28 } as const;
export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const TOP_BAR_HEIGHT = 60;

/** Bars do not scroll, so their text scales less than content does, as in the system's own bars. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Share of a text colour in the tinted background behind it, as in a badge or a selected segment. */
export const TINT_WEIGHT = 0.14;
export const BANNER_TINT_WEIGHT = 0.22;

/** Share of the gradient's first colour at the top of a screen. */
export const GLOW_WEIGHTS: Record<ColorScheme, number> = { dark: 0.22, light: 0.15 };

export const GRADIENTS: Record<ThemeName, Gradient> = {
  red: ['#E5202B', '#FF9442'],
  green: ['#3FA315', '#C6F542'],
  blue: ['#1E6BFF', '#2EE6F5'],
  enthusiast: ['#8B45FF', '#FF5CA8'],
};

const SCHEME_COLORS: Record<ColorScheme, SchemeColors> = {
  dark: { text: '#F3F5F9', textMuted: '#A0A8B8', met: '#3DDC97', notMet: '#FF7A88', unknown: '#A9B1C2' },
  light: { text: '#11151D', textMuted: '#565F70', met: '#066B44', notMet: '#B01A32', unknown: '#525B6B' },
};

const PALETTES: Record<ColorScheme, Record<ThemeName, PaletteColors>> = {
  dark: {
    red: {
      background: '#0E0A0B',
      surface: '#1B1415',
      surfaceRaised: '#281D1F',
      border: '#38282B',
      accent: '#FF6247',
      onAccent: '#1F0502',
    },
    green: {
      background: '#090B08',
      surface: '#141813',
      surfaceRaised: '#1E241C',
      border: '#2B3328',
      accent: '#95E030',
      onAccent: '#0C1600',
    },
    blue: {
      background: '#080C14',
      surface: '#111827',
      surfaceRaised: '#1A2336',
      border: '#243049',
      accent: '#52A8FF',
      onAccent: '#04121F',
    },
    enthusiast: {
      background: '#0C0913',
      surface: '#181325',
      surfaceRaised: '#231C36',
      border: '#32294B',
      accent: '#CB94FF',
      onAccent: '#180629',
    },
  },
  light: {
    red: {
      background: '#FAF4F3',
      surface: '#FFFFFF',
      surfaceRaised: '#F7E9E7',
      border: '#EDDAD7',
      accent: '#BE1C1C',
      onAccent: '#FFFFFF',
    },
    green: {
      background: '#F4F7F0',
      surface: '#FFFFFF',
      surfaceRaised: '#EAF1E1',
      border: '#DAE4CD',
      accent: '#356B00',
      onAccent: '#FFFFFF',
    },
    blue: {
      background: '#F1F5FB',
      surface: '#FFFFFF',
      surfaceRaised: '#E7EEF9',
      border: '#D7E0EE',
      accent: '#0B58CF',
      onAccent: '#FFFFFF',
    },
    enthusiast: {
      background: '#F7F4FC',
      surface: '#FFFFFF',
      surfaceRaised: '#EFE8FA',
      border: '#E1D8F1',
      accent: '#6D28D9',
      onAccent: '#FFFFFF',
    },
  },
};

export function createTheme(themeName: ThemeName, scheme: ColorScheme): Theme {
  return {
    scheme,
    colors: {
      ...SCHEME_COLORS[scheme],
      ...PALETTES[scheme][themeName],
      onGradient: SCHEME_COLORS.light.text,
    },
    gradient: GRADIENTS[themeName],
  };
}
