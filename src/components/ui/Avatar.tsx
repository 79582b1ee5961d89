import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { Text } from './Text';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const colors = useThemeColors();
  // Array destructuring iterates by code point, so a surrogate pair stays whole.
  const [initial = '?'] = name.trim().toLocaleUpperCase();
  const tone = name.length % 2 === 0 ? 'accent' : 'primary';

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[`${tone}-soft`] }}
    >
      <Text
        variant={size > 48 ? 'heading' : 'bodyStrong'}
        color={`${tone}-text`}
        allowFontScaling={false}
      >
        {initial}
      </Text>
    </View>
  );
}
