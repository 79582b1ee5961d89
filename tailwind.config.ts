import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { COLORS, FONT_FAMILIES, FONT_SIZES, RADII, type ThemeColors } from './src/constants/theme';

function mapValues<Input, Output>(
  record: Record<string, Input>,
  mapValue: (value: Input, key: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

function createColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([token, hex]) => [`--${token}`, hex]));
}

const config: Config = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no typed export.
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      ...mapValues(COLORS.light, (_hex, token) => `var(--${token})`),
      transparent: 'transparent',
      backdrop: 'rgba(2, 6, 23, 0.4)',
      'white-translucent': 'rgba(255, 255, 255, 0.16)',
    },
    fontFamily: FONT_FAMILIES,
    fontSize: mapValues(FONT_SIZES, ([size, lineHeight]): [string, string] => [
      `${size}px`,
      `${lineHeight}px`,
    ]),
    extend: { borderRadius: mapValues(RADII, (radius) => `${radius}px`) },
  },
  plugins: [
    plugin(({ addBase, addUtilities }) => {
      addBase({
        ':root': createColorVariables(COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(COLORS.dark) },
      });
      // On a phone, NativeWind never matches motion-safe: and misplaces `transform: scale()`.
      addUtilities({
        '@media not all and (prefers-reduced-motion)': { '.scale-pressed': { scale: '0.97' } },
      });
    }),
  ],
};

export default config;
