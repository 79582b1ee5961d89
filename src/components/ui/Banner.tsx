import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps {
  tone: Tone;
  title: string;
  /** A string, or strings mixed with nested Text elements. */
  message?: ReactNode;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone,
  title,
  message,
  icon = TriangleAlert,
  action,
}: BannerProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      aria-live="polite"
      className="gap-1.5 rounded-card px-4 py-3.5"
      style={{ backgroundColor: colors[`${tone}-soft`] }}
    >
      <View className="flex-row gap-2">
        <Icon icon={icon} color={`${tone}-text`} />
        <Text variant="bodyStrong" color={`${tone}-text`} className="flex-1">
          {title}
        </Text>
      </View>
      {message !== undefined && <Text>{message}</Text>}
      {action && (
        <Touchable
          onPress={action.onPress}
          className="-mb-2.5 -mt-1 min-h-11 min-w-11 justify-center self-start"
        >
          <Text variant="bodyStrong" color={`${tone}-text`} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
