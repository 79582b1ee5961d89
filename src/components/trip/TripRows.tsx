import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenOffRecordingRow } from '@/components/permissions/ScreenOffRecordingRow';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Timeline } from '@/components/ui/Timeline';
import { SECOND_MS } from '@/constants/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePermissions } from '@/hooks/usePermissions';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTracking } from '@/hooks/useTracking';
import type { CurrentTrip } from '@/types/trip';
import { formatCoordinates, formatTime, formatTimeWithDay, formatZonedTime } from '@/utils/format';
import { canCancelTrip, describeLastPosition, summarizeChannels } from '@/utils/tripDisplay';
import { joinContactNames } from '@/utils/tripMessages';

import { openTripDialog } from './TripDialogs';

const AGE_INTERVAL_MS = 30 * SECOND_MS;

function PositionRows(): ReactElement {
  const { lastSentPosition, unsentCount, issue } = useTracking();
  const nowMs = useCurrentTime(AGE_INTERVAL_MS);
  const { title, message } = describeLastPosition(lastSentPosition, unsentCount, nowMs);
  return (
    <>
      <Row leading={<IconCircle icon={MapPin} />} title={title} subtitle={message} />
      {issue?.kind === 'noFix' && (
        <Row
          leading={<IconCircle icon={MapPinOff} tone="warning" />}
          title={issue.title}
          subtitle={issue.message}
        />
      )}
    </>
  );
}

/** Notices and pages keep the trip's time_zone after the phone has moved to another. */
function TimeZoneRow({ trip }: { trip: CurrentTrip }): ReactElement | null {
  const { returnAtMs, details } = trip;
  if (formatTime(returnAtMs) === formatTime(returnAtMs, details.time_zone)) return null;

  return (
    <Row
      leading={<IconCircle icon={Globe} />}
      title="Times here follow your phone’s clock"
      subtitle={`Your contacts see the same return time as ${formatZonedTime(returnAtMs, details.time_zone)}.`}
    />
  );
}

/** The rows that are visible without scrolling. */
export function TripStatusRows({ trip }: { trip: CurrentTrip }): ReactElement {
  const { location } = usePermissions();
  const { contacts } = trip.details;
  return (
    <View>
      {trip.isInProgress && <TimeZoneRow trip={trip} />}
      <PositionRows />
      {trip.isInProgress && !trip.hasNoContacts && (
        <Row
          leading={<IconCircle icon={Users} />}
          title={joinContactNames(contacts)}
          subtitle={summarizeChannels(contacts)}
          maxLineCount={1}
          onPress={() => openTripDialog('contacts')}
        />
      )}
      {trip.isInProgress && location.status === 'granted' && <ScreenOffRecordingRow />}
    </View>
  );
}

/** The rows that scrolling reveals. */
export function TripDetailRows({ trip }: { trip: CurrentTrip }): ReactElement {
  const { pendingPhotoUri } = useSyncStatus();
  const { lastRecordedPosition, lastSentPosition } = useTracking();
  const lastPosition = lastRecordedPosition ?? lastSentPosition;
  const { start_point: startPoint, has_photo: hasPhoto, events } = trip.details;

  return (
    <View className="gap-3">
      <View>
        <Row
          leading={<IconCircle icon={Flag} />}
          title={startPoint.label}
          subtitle={`Start point · ${formatCoordinates(startPoint)}`}
        />
        {lastPosition && (
          <Row
            leading={<IconCircle icon={LocateFixed} />}
            title={formatCoordinates(lastPosition)}
            subtitle={`Where you were at ${formatTimeWithDay(lastPosition.recorded_at)}`}
          />
        )}
        {(hasPhoto || pendingPhotoUri !== null) && (
          <Row
            leading={<IconCircle icon={Camera} />}
            title="Departure photo"
            subtitle={hasPhoto ? 'Saved with your trip' : 'Not sent yet'}
          />
        )}
      </View>
      {events.length > 0 && (
        <Section title="So far">
          <Timeline events={events} formatEventTime={({ at }) => formatTimeWithDay(at)} />
        </Section>
      )}
      {canCancelTrip(trip) && (
        <Button
          label="I didn’t go: cancel this trip"
          variant="subdued"
          size="medium"
          onPress={() => openTripDialog('cancel')}
        />
      )}
    </View>
  );
}
