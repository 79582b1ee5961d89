import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExpandableMap } from '@/components/map/ExpandableMap';
import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { CopyButton } from '@/components/ui/CopyButton';
import { Text } from '@/components/ui/Text';
import { MINUTE_MS } from '@/constants/time';
import type { StatusPosition, StatusResponse } from '@/types/api.generated';
import { formatAge } from '@/utils/format';

const STALE_POSITION_AGE_MS = 15 * MINUTE_MS;

interface PositionSummaryProps {
  title: string;
  position: StatusPosition;
  nowMs: number;
}

function PositionSummary({ title, position, nowMs }: PositionSummaryProps): ReactElement {
  const isStale = nowMs - Date.parse(position.recorded_at) > STALE_POSITION_AGE_MS;
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        <Badge
          label={formatAge(position.recorded_at, nowMs)}
          tone={isStale ? 'warning' : 'primary'}
        />
      </View>
      <View className="-mr-2.5 flex-row items-center">
        <Text variant="title" className="flex-1">
          {position.coordinates_label}
        </Text>
        <CopyButton label={title} text={position.coordinates_label} />
      </View>
      <Text variant="caption" color="secondary">
        {position.time_label}
        {'\n'}
        {position.description}
      </Text>
    </View>
  );
}

interface PositionCardProps {
  status: StatusResponse;
  nowMs: number;
}

export function PositionCard({ status, nowMs }: PositionCardProps): ReactElement | null {
  const { start_point, track, last_position, last_precise_position } = status;
  if (!start_point) return null;

  return (
    <Card>
      <ExpandableMap startPoint={start_point} track={track} lastPosition={last_position} />
      <View className="gap-3 p-4">
        {last_position ? (
          <PositionSummary title="Last position" position={last_position} nowMs={nowMs} />
        ) : (
          <View className="gap-0.5">
            <Text variant="subtitle" role="heading">
              No position reported
            </Text>
            <Text color="secondary">
              The phone may have no signal, or location may be off. The map shows the start point,{' '}
              {start_point.label}.
            </Text>
          </View>
        )}
        {last_precise_position && (
          <>
            <Divider />
            <PositionSummary
              title="Last precise position"
              position={last_precise_position}
              nowMs={nowMs}
            />
          </>
        )}
      </View>
    </Card>
  );
}
