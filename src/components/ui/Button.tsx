import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { CONTROL_MAX_FONT_SCALE, SHADOWS, type ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_STYLES = {
  primary: { fillClass: 'bg-primary', color: 'white' },
  tinted: { fillClass: 'bg-primary-soft', color: 'primary-text' },
  outline: { fillClass: 'border border-outline', color: 'content' },
  danger: { fillClass: 'bg-danger', color: 'white' },
  dangerTinted: { fillClass: 'bg-danger-soft', color: 'danger-text' },
  ghost: { fillClass: '', color: 'primary-text' },
  subdued: { fillClass: '', color: 'secondary' },
} satisfies Record<string, { fillClass: string; color: ColorToken }>;

const DISABLED_STYLE = { fillClass: 'bg-neutral-soft', color: 'secondary' } as const;

// `narrow` has the height of `large`, and fits three in a row.
const SIZE_CLASSES = { large: 'min-h-14 px-3', narrow: 'min-h-14 px-1', medium: 'min-h-11 px-3' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  size?: keyof typeof SIZE_CLASSES;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is displayed beneath it. */
  disabledHint?: string;
  accessibilityLabel?: string;
  /** Layout classes of the outer view. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledHint,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const isInactive = isDisabled || disabledHint !== undefined;
  const { fillClass, color } = isInactive ? DISABLED_STYLE : VARIANT_STYLES[variant];

  return (
    <View className={className}>
      <Touchable
        aria-label={accessibilityLabel}
        aria-busy={isLoading}
        accessibilityHint={disabledHint}
        disabled={isInactive || isLoading}
        onPress={onPress}
        className={`grow flex-row items-center justify-center gap-2 rounded-button py-1.5 ${SIZE_CLASSES[size]} ${fillClass}`}
        style={variant === 'primary' && !isInactive ? SHADOWS.primary : undefined}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <>
            {icon && <Icon icon={icon} color={color} />}
            <Text
              variant={size === 'large' ? 'subtitle' : 'bodyStrong'}
              color={color}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              className="shrink text-center"
            >
              {label}
            </Text>
          </>
        )}
      </Touchable>
      {disabledHint !== undefined && (
        <Text variant="caption" color="secondary" className="mt-2 text-center">
          {disabledHint}
        </Text>
      )}
    </View>
  );
}
