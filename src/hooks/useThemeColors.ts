import { useColorScheme } from 'react-native';

import { COLORS, type ThemeColors } from '@/constants/theme';

/** Token values for props that take no className, such as SVG fills. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
}
