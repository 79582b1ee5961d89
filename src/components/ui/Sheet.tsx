import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';

const ENTRY_OFFSET = 160;
const DISMISS_OFFSET = 80;

interface SheetProps {
  title: string;
  isTitleCentered?: boolean;
  /** Called for the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  children?: ReactNode;
  /** Pinned below the scrolling children and above the keyboard. */
  footer?: ReactNode;
}

/**
 * A bottom sheet, open while mounted. iOS cannot present two sibling modals, so a second sheet
 * must be a child of the first.
 */
export function Sheet({
  title,
  isTitleCentered = false,
  onClose,
  children,
  footer,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetY.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      if (translationY > DISMISS_OFFSET) onClose();
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          className="absolute inset-0 bg-backdrop"
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 12 }}
        >
          <Animated.View style={[{ flexShrink: 1 }, animatedStyle]}>
            <View
              className="shrink rounded-t-sheet border-t border-divider bg-surface"
              style={{ paddingBottom: Math.max(insets.bottom, 12) }}
              onAccessibilityEscape={onClose}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="gap-4 px-5 pb-3 pt-2">
                  <View className="h-1 w-10 self-center rounded-full bg-outline" />
                  <Text
                    variant="title"
                    role="heading"
                    numberOfLines={3}
                    className={isTitleCentered ? 'text-center' : ''}
                  >
                    {title}
                  </Text>
                </View>
              </GestureDetector>
              <SheetScrollView>{children}</SheetScrollView>
              {footer && <View className="gap-2 px-5 pt-3">{footer}</View>}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
