import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/utils/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

const NAVIGATION_BUTTONS = {
  back: { icon: ChevronLeft, accessibilityLabel: 'Back' },
  close: { icon: X, accessibilityLabel: 'Close' },
};

interface ScreenHeaderProps {
  title: string;
  /** Omit it on a tab, whose title is then larger. */
  navigationButton?: keyof typeof NAVIGATION_BUTTONS;
  onNavigate?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  navigationButton,
  onNavigate = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="mb-1 min-h-[52px] flex-row items-center gap-3 px-5">
      {navigationButton && (
        <IconButton {...NAVIGATION_BUTTONS[navigationButton]} onPress={onNavigate} />
      )}
      <Text
        variant={navigationButton ? 'title' : 'heading'}
        role="heading"
        numberOfLines={1}
        className="flex-1"
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}
