import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron if onPress is set. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Truncates the title and the subtitle. By default both wrap. */
  maxLineCount?: number;
}

export function Row({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  maxLineCount,
}: RowProps): ReactElement {
  const className = 'min-h-14 flex-row items-center gap-3 py-2';
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} />)}
    </>
  );

  return onPress ? (
    <Touchable className={className} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View className={className}>{content}</View>
  );
}
