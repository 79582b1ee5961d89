import { HStack, Image, Link, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  clipShape,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetTrip } from '@/adapters/widgetBridge';

import { BACK_LABEL, buildTripContent, EXTEND_LABEL, type WidgetContent } from './content';
import { type Palette, PALETTES, type Palettes } from './palettes';

export interface LiveActivityProps {
  content: WidgetContent;
  /** Replaces `content` at the stale date, without the app running. */
  staleContent: WidgetContent;
  progressSegments: { startMs: number; endMs: number; isGrace: boolean }[];
  links: { label: string; url: string; isPrimary: boolean }[];
  palettes: Palettes;
}

export function buildLiveActivityProps(
  trip: WidgetTrip,
  nowMs: number,
  staleAtMs: number,
): LiveActivityProps {
  const { startedAtMs, returnAtMs, deadlineAtMs } = trip;
  const hasGrace = trip.isAlertSet && deadlineAtMs > returnAtMs;
  return {
    content: buildTripContent(trip, nowMs),
    staleContent: buildTripContent(trip, staleAtMs),
    progressSegments: [
      { startMs: startedAtMs, endMs: returnAtMs, isGrace: false },
      ...(hasGrace ? [{ startMs: returnAtMs, endMs: deadlineAtMs, isGrace: true }] : []),
    ],
    links: trip.isInProgress
      ? [
          { label: EXTEND_LABEL, url: trip.extendUrl, isPrimary: false },
          { label: BACK_LABEL, url: trip.backUrl, isPrimary: true },
        ]
      : [{ label: 'Try again now', url: trip.openUrl, isPrimary: true }],
    palettes: PALETTES,
  };
}

/**
 * The widget extension evaluates this function's source, so it can use only its parameters and
 * the names that @expo/ui exports. It applies a Text's modifiers twice, so only stacks have padding.
 */
export const LiveActivity = (
  props: LiveActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout => {
  'widget';
  const content = environment.isStale ? props.staleContent : props.content;
  const countdown = content.countdown;
  const needsAttention = content.color !== 'content';
  const bannerColors = props.palettes[environment.colorScheme];
  // The Dynamic Island is black in both color schemes.
  const islandColors = props.palettes.dark;
  const islandTint = needsAttention ? islandColors[content.color] : islandColors.accent;

  const renderIcon = (size: number, color: string): ReactElement => (
    <Image
      systemName={needsAttention ? 'exclamationmark.triangle.fill' : 'sunset.fill'}
      size={size}
      color={color}
    />
  );

  // A timer takes all available width unless its frame is fixed.
  const renderTimer = (size: number, width: number, color: string): ReactElement | undefined =>
    countdown && (
      <Text
        timerInterval={{ lower: new Date(countdown.startMs), upper: new Date(countdown.endMs) }}
        countsDown
        modifiers={[
          font({ size, weight: 'semibold' }),
          monospacedDigit(),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.6),
          multilineTextAlignment('trailing'),
          frame({ width, alignment: 'trailing' }),
        ]}
      />
    );

  const renderLine = (text: string, size: number, color: string, isBold: boolean): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: isBold ? 'semibold' : 'regular' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );

  const renderSummary = (colors: Palette): ReactElement => (
    <VStack alignment="leading" spacing={2}>
      {content.warning
        ? renderLine(content.warning, 15, colors['warning-text'], true)
        : renderLine(content.title, 15, colors.content, true)}
      {renderLine(
        [content.status].concat(content.details).join(' · '),
        13,
        needsAttention ? colors[content.color] : colors.secondary,
        false,
      )}
    </VStack>
  );

  const renderProgress = (colors: Palette): ReactElement => (
    <HStack spacing={3}>
      {props.progressSegments.map((segment) => (
        <ProgressView
          key={segment.startMs}
          timerInterval={{ lower: new Date(segment.startMs), upper: new Date(segment.endMs) }}
          countsDown={false}
          modifiers={[progressViewStyle('linear'), labelsHidden()].concat(
            segment.isGrace
              ? [
                  tint(colors.warning),
                  frame({ width: 72 }),
                  background(colors['warning-soft']),
                  clipShape('capsule'),
                ]
              : [tint(colors.primary)],
          )}
        />
      ))}
    </HStack>
  );

  // A Link opens the app. A Button's tap would be lost while JavaScript is not running.
  const renderLinks = (colors: Palette): ReactElement => (
    <HStack spacing={8}>
      {props.links.map((link) => (
        <Link key={link.label} destination={link.url}>
          <HStack
            modifiers={[
              frame({ height: 44 }),
              background(link.isPrimary ? colors.primary : colors['primary-soft']),
              clipShape('roundedRectangle', 14),
            ]}
          >
            <Spacer />
            {renderLine(
              link.label,
              15,
              link.isPrimary ? colors.white : colors['primary-text'],
              true,
            )}
            <Spacer />
          </HStack>
        </Link>
      ))}
    </HStack>
  );

  return {
    banner: (
      <VStack
        spacing={12}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(bannerColors.surface)]}
      >
        <HStack spacing={4}>
          {renderSummary(bannerColors)}
          <Spacer minLength={0} />
          {renderTimer(34, 108, bannerColors[content.color]) ||
            renderIcon(28, bannerColors[content.color])}
        </HStack>
        {renderProgress(bannerColors)}
        {renderLinks(bannerColors)}
      </VStack>
    ),
    // Apple Watch and CarPlay.
    bannerSmall: (
      <VStack
        alignment="trailing"
        spacing={2}
        modifiers={[padding({ all: 8 }), activityBackgroundTint(islandColors.surface)]}
      >
        {renderSummary(islandColors)}
        {renderTimer(20, 90, islandTint)}
      </VStack>
    ),
    compactLeading: renderIcon(14, islandTint),
    compactTrailing: renderTimer(14, 56, islandTint) || renderLine('Open', 14, islandTint, true),
    minimal: renderIcon(14, islandTint),
    expandedLeading: (
      <HStack modifiers={[padding({ leading: 8 })]}>{renderIcon(22, islandTint)}</HStack>
    ),
    expandedTrailing: (
      <HStack modifiers={[padding({ trailing: 8 })]}>{renderTimer(22, 88, islandTint)}</HStack>
    ),
    expandedBottom: (
      <VStack alignment="leading" spacing={8} modifiers={[padding({ horizontal: 8 })]}>
        {renderSummary(islandColors)}
        {renderLinks(islandColors)}
      </VStack>
    ),
  };
};
