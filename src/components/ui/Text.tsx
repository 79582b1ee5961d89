import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { CONTROL_MAX_FONT_SCALE, type ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

const VARIANT_CLASSES = {
  numeral: 'font-strong text-numeral',
  display: 'font-strong text-display',
  heading: 'font-strong text-heading',
  title: 'font-strong text-title',
  subtitle: 'font-strong text-subtitle',
  lead: 'font-regular text-subtitle',
  body: 'font-regular text-body',
  bodyStrong: 'font-strong text-body',
  caption: 'font-regular text-caption',
  captionStrong: 'font-strong text-caption',
  small: 'font-regular text-small',
  smallStrong: 'font-strong text-small',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

const LARGE_VARIANTS: TextVariant[] = ['numeral', 'display', 'heading', 'title'];

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'content',
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[
        { color: colors[color] },
        variant === 'numeral' && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? CONTROL_MAX_FONT_SCALE : undefined}
      {...props}
    />
  );
}
