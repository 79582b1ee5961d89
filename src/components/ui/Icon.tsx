import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken, Tone } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** Decorative: hidden from screen readers. */
export function Icon({ icon: Glyph, color = 'secondary', size = 20 }: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 40 }: IconCircleProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[`${tone}-soft`] }}
    >
      <Icon icon={icon} color={`${tone}-text`} size={size / 2} />
    </View>
  );
}
