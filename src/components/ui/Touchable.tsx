import { useRef, type ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { playPressHaptic } from '@/utils/haptics';

const DOUBLE_TAP_INTERVAL_MS = 400;

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** The base of every control: press feedback, a haptic, and one onPress call per double tap. */
export function Touchable({
  onPress,
  role = 'button',
  className = '',
  ...props
}: TouchableProps): ReactElement {
  const lastPressAtMs = useRef(-Infinity);

  const handlePress = (): void => {
    const nowMs = performance.now();
    if (role === 'button' && nowMs - lastPressAtMs.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressAtMs.current = nowMs;
    playPressHaptic();
    onPress();
  };

  return (
    <Pressable
      role={role}
      className={`active:opacity-80 active:scale-pressed ${className}`}
      onPress={handlePress}
      {...props}
    />
  );
}
