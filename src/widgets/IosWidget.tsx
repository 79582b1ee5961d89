import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from './content';
import type { Palettes } from './palettes';

/** Empty when the system renders a placeholder. */
export interface IosWidgetProps {
  content?: WidgetContent;
  palettes?: Palettes;
}

/** Evaluated by the widget extension, with the same restrictions as LiveActivity. */
export const IosWidget = (props: IosWidgetProps, environment: WidgetEnvironment): ReactElement => {
  'widget';
  const content = props.content;
  if (!content || !props.palettes) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Bydusk</Text>;
  }
  const colors = props.palettes[environment.colorScheme || 'light'];
  const countdown = content.countdown;
  const lines = countdown ? [content.status].concat(content.details) : content.details;
  const headlineModifiers = [
    font({ size: 30, weight: 'semibold' }),
    monospacedDigit(),
    foregroundStyle(colors[content.color]),
    lineLimit(1),
    minimumScaleFactor(0.5),
  ];

  const renderText = (text: string, size: number, color: string): ReactElement => (
    <Text
      key={text}
      modifiers={[font({ size }), foregroundStyle(color), lineLimit(2), minimumScaleFactor(0.8)]}
    >
      {text}
    </Text>
  );

  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        // iOS 16 has no automatic content margins.
        padding({ all: environment.widgetContentMargins ? 0 : 16 }),
        containerBackground(colors.surface, 'widget'),
        widgetURL(content.url),
      ]}
    >
      <HStack spacing={6}>
        <Image
          systemName={content.warning ? 'exclamationmark.triangle.fill' : 'sunset.fill'}
          size={13}
          color={colors.warning}
        />
        <Text
          modifiers={[
            font({ size: 13, weight: 'semibold' }),
            foregroundStyle(content.warning ? colors['warning-text'] : colors.content),
            lineLimit(content.warning ? 3 : 1),
            minimumScaleFactor(0.8),
          ]}
        >
          {content.warning || content.title}
        </Text>
        <Spacer minLength={0} />
      </HStack>
      <Spacer minLength={0} />
      {countdown ? (
        <Text
          timerInterval={{ lower: new Date(countdown.startMs), upper: new Date(countdown.endMs) }}
          countsDown
          modifiers={headlineModifiers}
        />
      ) : (
        <Text modifiers={headlineModifiers}>{content.status}</Text>
      )}
      {lines.map((line) => renderText(line, 13, colors.secondary))}
      {content.footnote && renderText(content.footnote, 9, colors.secondary)}
    </VStack>
  );
};
