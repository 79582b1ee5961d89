import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SECOND_MS } from '@/constants/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { CurrentTrip } from '@/types/trip';
import { getCountdown, getElapsedFraction } from '@/utils/countdown';
import { formatTimeWithDay } from '@/utils/format';

interface ProgressSegmentProps {
  fraction: number;
  trackClass: string;
  fillClass: string;
}

function ProgressSegment({ fraction, trackClass, fillClass }: ProgressSegmentProps): ReactElement {
  return (
    <View className={`h-2 overflow-hidden rounded-full ${trackClass}`}>
      <View className={`h-2 rounded-full ${fillClass}`} style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}

function describeAlertTime(trip: CurrentTrip, nowMs: number): string {
  if (!trip.isStartConfirmed) return 'Alert not confirmed';
  return trip.hasNoContacts ? 'No alert' : `Alert ${formatTimeWithDay(trip.deadlineAtMs, nowMs)}`;
}

interface CountdownProps {
  trip: CurrentTrip;
  /** Puts the trip's title before the caption. */
  hasTitle?: boolean;
}

/** Owns the one-second timer, so that a tick re-renders nothing else. It is not a live region. */
export function Countdown({ trip, hasTitle = false }: CountdownProps): ReactElement {
  const nowMs = useCurrentTime(SECOND_MS);
  const { startedAtMs, returnAtMs, deadlineAtMs } = trip;
  const { caption, parts, suffix, color, accessibilityLabel } = getCountdown(trip, nowMs);

  return (
    <View className="gap-2.5">
      <View accessible role="timer" aria-label={accessibilityLabel}>
        <View className="flex-row">
          {hasTitle && (
            <Text variant="caption" color="secondary" numberOfLines={1} className="max-w-[50%]">
              {trip.title}
            </Text>
          )}
          <Text variant="caption" color="secondary" className="shrink">
            {hasTitle ? ` · ${caption}` : caption}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-1">
          {parts.map(({ value, unit }) => (
            <Fragment key={unit}>
              <Text variant="numeral" color={color}>
                {value}
              </Text>
              <Text variant="title" color="secondary">
                {unit}
              </Text>
            </Fragment>
          ))}
          <Text variant="title" color="secondary">
            {suffix}
          </Text>
        </View>
      </View>
      <View aria-hidden className="flex-row gap-0.5">
        <ProgressSegment
          fraction={getElapsedFraction(startedAtMs, returnAtMs, nowMs)}
          trackClass="flex-1 bg-neutral-soft"
          fillClass="min-w-2 bg-primary"
        />
        {deadlineAtMs > returnAtMs && (
          <ProgressSegment
            fraction={getElapsedFraction(returnAtMs, deadlineAtMs, nowMs)}
            trackClass="w-1/5 bg-warning-soft"
            fillClass={nowMs < deadlineAtMs ? 'bg-warning' : 'bg-danger'}
          />
        )}
      </View>
      <View className="flex-row justify-between gap-3">
        <Text variant="caption" color="secondary" className="shrink">
          Started {formatTimeWithDay(startedAtMs, nowMs)}
        </Text>
        <Text variant="caption" color="secondary" className="shrink text-right">
          {describeAlertTime(trip, nowMs)}
        </Text>
      </View>
    </View>
  );
}
