export interface ThemeColors {
  background: string;
  surface: string;
  border: string;
  text: string;
  secondaryText: string;
  accent: string;
  accentTint: string;
  /** Text on a solid `accent`, `pass` or `fail` fill. */
  onAccent: string;
  pass: string;
  passTint: string;
  warn: string;
  warnTint: string;
  fail: string;
  failTint: string;
  neutral: string;
  neutralTint: string;
}

export const lightColors: ThemeColors = {
  background: '#F8FAFD',
  surface: '#FFFFFF',
  border: '#E1E5EC',
  text: '#1B1F27',
  secondaryText: '#565E6C',
  accent: '#1765D8',
  accentTint: '#E8F0FE',
  onAccent: '#FFFFFF',
  pass: '#137A3A',
  passTint: '#E4F5EA',
  warn: '#8A5600',
  warnTint: '#FEF3D3',
  fail: '#C0211E',
  failTint: '#FDE9E7',
  neutral: '#565E6C',
  neutralTint: '#EEF1F6',
};

export const darkColors: ThemeColors = {
  background: '#0F172A',
  surface: '#1B2639',
  border: '#2C3A52',
  text: '#F5F8FC',
  secondaryText: '#A3B0C4',
  accent: '#6CB8FF',
  accentTint: '#1C3556',
  onAccent: '#08203D',
  pass: '#52D69A',
  passTint: '#143A37',
  warn: '#FBC94A',
  warnTint: '#3A3424',
  fail: '#FF8F87',
  failTint: '#43242E',
  neutral: '#A3B0C4',
  neutralTint: '#253249',
};

/** A semantic colour. `ThemeColors` has `<tone>` and `<tone>Tint` for each. */
export type Tone = 'accent' | 'pass' | 'warn' | 'fail' | 'neutral';

/** Colours that are identical in both themes. */
export const fixedColors = {
  brand: '#1765D8',
  onBrand: '#FFFFFF',
  scrim: 'rgba(2, 6, 14, 0.62)',
  viewfinder: '#141A24',
} as const;

export const verdictColors = {
  green: {background: '#137A3A', text: '#FFFFFF'},
  yellow: {background: '#FBBC04', text: '#2A1D00'},
  red: {background: '#C0211E', text: '#FFFFFF'},
  incomplete: {background: '#3D4759', text: '#FFFFFF'},
} as const;

/** Fills for charts and progress bars. Their contrast is too low for text. */
export const chartColors = {
  pass: '#34A853',
  warn: '#FBBC04',
  fail: '#EA4335',
  neutral: '#98A1B0',
} as const;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20} as const;

export const radius = {
  field: 12,
  button: 14,
  card: 16,
  hero: 20,
  pill: 999,
} as const;

export const sizes = {buttonHeight: 52, touchTarget: 48} as const;

/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const motion = {
  pressedScale: 0.97,
  staggerDelayMs: 40,
  transitionDurationMs: 220,
  spring: {damping: 22, stiffness: 340, mass: 0.8},
} as const;
