import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { CONTROL_MAX_FONT_SCALE } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface SwipeToDeleteProps {
  label: string;
  /** Called after a left swipe, to ask for confirmation. The row then closes. */
  onSwipe: () => void;
  /** Lets a pressable row ignore the release that ends a drag. */
  onSwipingChange?: (isSwiping: boolean) => void;
  /** Must be opaque, and must offer the same action without a gesture. */
  children: ReactNode;
}

export function SwipeToDelete({
  label,
  onSwipe,
  onSwipingChange,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipingChange?.(true)}
      onSwipeableClose={() => onSwipingChange?.(false)}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onSwipe();
      }}
      renderRightActions={() => (
        <View aria-hidden className="w-24 items-center justify-center gap-1 bg-danger">
          <Icon icon={Trash} color="white" />
          <Text variant="smallStrong" color="white" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {label}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
