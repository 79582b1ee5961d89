import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type WidgetRepresentation } from 'react-native-android-widget';

import { RADII } from '@/constants/theme';

import type { WidgetContent } from './content';
import { type Palette, PALETTES } from './palettes';

// content.title is omitted because it names a place, and the library serves the widget's bitmap
// from a content provider that any installed app can read.
function renderLayout(content: WidgetContent, colors: Palette): ReactElement {
  const { status, details, warning, footnote } = content;
  const heading = warning ?? 'Bydusk';
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={[heading, status, ...details].join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: 16,
        borderRadius: RADII.sheet,
        backgroundColor: colors.surface,
      }}
    >
      <TextWidget
        text={heading}
        style={{
          fontSize: 13,
          fontWeight: '600',
          color: colors[warning ? 'warning-text' : 'primary-text'],
        }}
      />
      <TextWidget
        text={status}
        allowFontScaling={false}
        style={{ fontSize: 22, fontWeight: '600', color: colors[content.color] }}
      />
      {details.map((detail) => (
        <TextWidget key={detail} text={detail} style={{ fontSize: 13, color: colors.secondary }} />
      ))}
      {footnote && <TextWidget text={footnote} style={{ fontSize: 10, color: colors.secondary }} />}
    </FlexWidget>
  );
}

/** An Android widget is a bitmap and cannot tick, so it ignores `content.countdown`. */
export function renderAndroidWidget(content: WidgetContent): WidgetRepresentation {
  return {
    light: renderLayout(content, PALETTES.light),
    dark: renderLayout(content, PALETTES.dark),
  };
}
