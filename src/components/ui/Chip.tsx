import type { ReactElement } from 'react';

import { CONTROL_MAX_FONT_SCALE } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

/** Shares the width of a `flex-row` parent, at most five to a line. */
export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const stateClass = isSelected ? 'border-primary bg-primary-soft' : 'border-transparent bg-muted';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-11 min-w-[18%] shrink grow items-center justify-center rounded-chip border-[1.5px] ${stateClass}`}
    >
      <Text
        variant="captionStrong"
        color={isSelected ? 'primary-text' : 'content'}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
