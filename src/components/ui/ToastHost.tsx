import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, FIXED_COLORS, SHADOWS } from '@/constants/theme';
import { hideToast, useToastStore } from '@/stores/toastStore';

import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
const TONE_ICONS = { success: CircleCheck, danger: CircleAlert, primary: Info };

export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View className="pointer-events-none absolute inset-x-5" style={{ top: insets.top + 4 }}>
      <Animated.View entering={FadeInUp.duration(ANIMATION_DURATION_MS)}>
        <View
          role="alert"
          className="flex-row items-center gap-2.5 rounded-button px-4 py-3.5"
          style={[SHADOWS.raised, { backgroundColor: FIXED_COLORS[toast.tone] }]}
        >
          <Icon icon={TONE_ICONS[toast.tone]} color="white" />
          <Text variant="bodyStrong" color="white" className="flex-1">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
