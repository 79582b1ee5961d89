/** The only definition of design tokens. tailwind.config.ts derives its theme from this module. */

/** Colors of the dusk artwork and of content on solid fills; equal in both color schemes. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  ink: '#0F172A',
  accent: '#FBBF24',
  primary: '#2563EB',
  success: '#15803D',
  warning: '#F59E0B',
  danger: '#B91C1C',
  'sky-top': '#1E3A8A',
  'sky-horizon': '#7FB2F9',
  'sky-text': '#DBEAFE',
  'ridge-far': '#1D4ED8',
  'ridge-middle': '#1E40AF',
  'ridge-near': '#172554',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F7F8FA',
  surface: '#FFFFFF',
  muted: '#F4F6F8',
  divider: '#ECEFF3',
  outline: '#CBD5E1',
  content: '#0F172A',
  secondary: '#475569',
  placeholder: '#5F6F86',
  'neutral-soft': '#ECEFF3',
  'neutral-text': '#475569',
  'primary-soft': '#EFF6FF',
  'primary-text': '#1D4ED8',
  'success-soft': '#DCFCE7',
  'success-text': '#15803D',
  'warning-soft': '#FEF3C7',
  'warning-text': '#A84A08',
  'danger-soft': '#FEE2E2',
  'danger-text': '#B91C1C',
  'accent-soft': '#FEF0C7',
  'accent-text': '#A84A08',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  background: '#020617',
  surface: '#0F172A',
  muted: '#1A2438',
  divider: '#1E293B',
  outline: '#475569',
  content: '#F1F5F9',
  secondary: '#94A3B8',
  placeholder: '#8493A9',
  'neutral-soft': '#1E293B',
  'neutral-text': '#CBD5E1',
  'primary-soft': '#172554',
  'primary-text': '#93C5FD',
  'success-soft': '#0B3320',
  'success-text': '#86EFAC',
  'warning-soft': '#3A2609',
  'warning-text': '#FCD34D',
  'danger-soft': '#451216',
  'danger-text': '#FCA5A5',
  'accent-soft': '#3A2609',
  'accent-text': '#FCD34D',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Each tone has a `<tone>-soft` fill and a `<tone>-text` color with 4.5:1 contrast on it. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'accent';

export const FONT_FAMILIES = {
  regular: 'GoogleSans_400Regular',
  strong: 'GoogleSans_600SemiBold',
};

/** [font size, line height] in points. */
export const FONT_SIZES = {
  numeral: [56, 64],
  display: [34, 40],
  heading: [26, 32],
  title: [19, 24],
  subtitle: [17, 22],
  body: [15, 21],
  caption: [13, 18],
  small: [12, 16],
} as const;

export const RADII = { chip: 10, input: 12, button: 14, card: 16, sheet: 20 };

export const SHADOWS = {
  card: { boxShadow: '0 2px 12px rgba(15, 23, 42, 0.04)' },
  raised: { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.08)' },
  primary: { boxShadow: '0 6px 16px rgba(29, 78, 216, 0.2)' },
};

export const ANIMATION_DURATION_MS = 240;

/** Upper limit of the system font scale for text inside fixed-size controls. */
export const CONTROL_MAX_FONT_SCALE = 1.3;
