import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONTROL_MAX_FONT_SCALE, type Tone } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-[5px]"
      style={{ backgroundColor: colors[`${tone}-soft`] }}
    >
      {icon && <Icon icon={icon} color={`${tone}-text`} size={14} />}
      <Text
        variant="smallStrong"
        color={`${tone}-text`}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}
