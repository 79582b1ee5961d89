import { COLORS, type ThemeColors } from '@/constants/theme';

// A subset, because the props of a Live Activity are limited to 4 KB.
const TOKENS = [
  'surface',
  'content',
  'secondary',
  'white',
  'accent',
  'primary',
  'primary-soft',
  'primary-text',
  'warning',
  'warning-soft',
  'warning-text',
  'danger-text',
] as const;

export type Palette = Record<(typeof TOKENS)[number], `#${string}`>;
export type Palettes = Record<'light' | 'dark', Palette>;

function createPalette(colors: ThemeColors): Palette {
  return Object.fromEntries(TOKENS.map((token) => [token, colors[token]])) as Palette;
}

export const PALETTES: Palettes = {
  light: createPalette(COLORS.light),
  dark: createPalette(COLORS.dark),
};
