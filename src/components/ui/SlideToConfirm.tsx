import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, CONTROL_MAX_FONT_SCALE } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_WIDTH = 64;
const TRACK_PADDING = 4;
const ACTIVATION_OFFSET = 8;
const CONFIRMATION_FRACTION = 0.75;

interface SlideToConfirmProps {
  accessibilityLabel: string;
  onConfirm: () => void;
}

/** Confirms on a drag, on a screen reader's activation, or on two separate taps (WCAG 2.5.7). */
export function SlideToConfirm({
  accessibilityLabel,
  onConfirm,
}: SlideToConfirmProps): ReactElement {
  const [trackWidth, setTrackWidth] = useState(0);
  const [wasTapped, setWasTapped] = useState(false);
  const offsetX = useSharedValue(0);
  const maxOffsetX = Math.max(0, trackWidth - THUMB_WIDTH - 2 * TRACK_PADDING);
  const thumbStyle = useAnimatedStyle(() => ({ width: THUMB_WIDTH + offsetX.get() }));

  const dragGesture = Gesture.Pan()
    .withTestId('slide-to-confirm')
    .runOnJS(true)
    .activeOffsetX(ACTIVATION_OFFSET)
    .onStart(() => setWasTapped(false))
    .onUpdate(({ translationX }) => offsetX.set(Math.min(maxOffsetX, Math.max(0, translationX))))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX > maxOffsetX * CONFIRMATION_FRACTION) onConfirm();
      else offsetX.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
        <Touchable
          aria-label={accessibilityLabel}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onConfirm}
          onAccessibilityTap={onConfirm}
          onPress={wasTapped ? onConfirm : () => setWasTapped(true)}
          className="h-16 justify-center rounded-button bg-primary-soft"
        >
          <Text
            variant="subtitle"
            color="primary-text"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            className="px-2 text-center"
            style={{ marginLeft: THUMB_WIDTH }}
          >
            {wasTapped ? 'Slide, or tap again' : 'Slide to confirm'}
          </Text>
          <View className="absolute inset-0 flex-row" style={{ padding: TRACK_PADDING }}>
            <Animated.View style={thumbStyle}>
              <View className="flex-1 items-end justify-center rounded-chip bg-primary pr-5">
                <Icon icon={ChevronsRight} color="white" size={24} />
              </View>
            </Animated.View>
          </View>
        </Touchable>
      </View>
    </GestureDetector>
  );
}
