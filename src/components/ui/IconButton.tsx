import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { SHADOWS } from '@/constants/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_STYLES = {
  surface: { fillClass: 'bg-surface', color: 'content' },
  onSky: { fillClass: 'bg-white-translucent', color: 'white' },
  plain: { fillClass: '', color: 'primary-text' },
  subdued: { fillClass: '', color: 'secondary' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
}: IconButtonProps): ReactElement {
  const { fillClass, color } = VARIANT_STYLES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${fillClass}`}
      style={variant === 'surface' ? SHADOWS.card : undefined}
    >
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
}
