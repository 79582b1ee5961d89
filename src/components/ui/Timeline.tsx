import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EventKind, TripEventResponse } from '@/types/api.generated';

import { Text } from './Text';

const MARKER_CLASSES: Partial<Record<EventKind, string>> = {
  overdue_sent: 'bg-danger-text',
  help_called: 'bg-danger-text',
  reopened: 'bg-danger-text',
  reached: 'bg-success-text',
  back: 'bg-success-text',
};

interface TimelineProps<Event extends TripEventResponse> {
  events: Event[];
  formatEventTime: (event: Event) => string;
}

export function Timeline<Event extends TripEventResponse>({
  events,
  formatEventTime,
}: TimelineProps<Event>): ReactElement {
  return (
    <View role="list">
      {events.map((event, index) => {
        const isLast = index === events.length - 1;
        return (
          <View key={event.id} role="listitem" accessible className="flex-row gap-3">
            <View className="items-center pt-1.5">
              <View
                className={`h-2.5 w-2.5 rounded-full ${MARKER_CLASSES[event.kind] ?? 'bg-primary'}`}
              />
              {!isLast && <View className="mt-1.5 w-0.5 flex-1 bg-divider" />}
            </View>
            <View className={`flex-1 ${isLast ? '' : 'pb-4'}`}>
              <Text variant="bodyStrong">{event.description}</Text>
              {event.note !== null && <Text>“{event.note}”</Text>}
              <Text variant="caption" color="secondary">
                {formatEventTime(event)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
