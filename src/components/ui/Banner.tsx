import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerAction {
  label: string;
  onPress: () => void;
}

function ActionLink({ label, onPress, tone }: BannerAction & { tone: Tone }): ReactElement {
  return (
    <Touchable onPress={onPress} className="min-h-11 min-w-11 justify-center">
      <Text variant="bodyStrong" color={`${tone}-text`} className="underline">
        {label}
      </Text>
    </Touchable>
  );
}

export interface BannerProps {
  tone: Tone;
  title: string;
  /** A string, or strings mixed with nested Text elements. */
  message?: ReactNode;
  icon?: LucideIcon;
  action?: BannerAction;
  /** Displayed only with `action`. */
  secondaryAction?: BannerAction;
}

export function Banner({
  tone,
  title,
  message,
  icon = TriangleAlert,
  action,
  secondaryAction,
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
        <View className="-mb-2.5 -mt-1 flex-row flex-wrap gap-x-5">
          <ActionLink {...action} tone={tone} />
          {secondaryAction && <ActionLink {...secondaryAction} tone={tone} />}
        </View>
      )}
    </View>
  );
}
