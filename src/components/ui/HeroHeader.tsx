import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/utils/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_LARGE_TITLE_LENGTH = 80;

/** The header of a stacked HeroScreen. */
export function HeroHeader({ trailing }: { trailing?: ReactNode }): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center justify-between gap-3 px-5">
      <IconButton
        icon={ChevronLeft}
        variant="onSky"
        accessibilityLabel="Back"
        onPress={navigateBack}
      />
      {trailing}
    </View>
  );
}

interface HeroTitleProps {
  title: string;
  message: string;
  variant?: 'display' | 'heading';
}

export function HeroTitle({ title, message, variant = 'heading' }: HeroTitleProps): ReactElement {
  return (
    <View className="gap-2 px-5 pt-1">
      <Text
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : variant}
        color="white"
        role="heading"
      >
        {title}
      </Text>
      <Text variant="lead" color="white">
        {message}
      </Text>
    </View>
  );
}
