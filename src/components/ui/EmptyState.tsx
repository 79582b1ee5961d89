import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { DuskScene } from './DuskScene';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-3 py-6">
      <View className="h-32 w-52 overflow-hidden rounded-b-sheet rounded-t-[104px]">
        <DuskScene />
      </View>
      <View
        className="-mt-9 mb-2 h-14 w-14 items-center justify-center rounded-full bg-surface"
        style={SHADOWS.raised}
      >
        <Icon icon={icon} color="primary-text" size={26} />
      </View>
      <Text variant="title" role="heading" className="max-w-full text-center">
        {title}
      </Text>
      <Text color="secondary" className="max-w-full text-center">
        {message}
      </Text>
      {action && <Button className="mt-4 min-w-52" {...action} />}
    </View>
  );
}
