import Sunset from 'lucide-react-native/icons/sunset';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { TripDraftEditor } from '@/hooks/useTripDraft';
import type { WeatherBrief } from '@/types/api.generated';
import { formatDay, formatMinutes, formatTime } from '@/utils/format';
import { findNearestSunset, getDurationOptions } from '@/utils/returnTime';
import { getDraftReturnTime } from '@/utils/tripDraft';

import { GracePeriodChips } from './GracePeriodChips';
import { ReturnTimeSheet } from './ReturnTimeSheet';

function FieldLabel({ label, warning }: { label: string; warning?: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      {warning !== undefined && (
        <Text aria-live="polite" variant="caption" color="warning-text">
          {warning}
        </Text>
      )}
    </View>
  );
}

interface TimingCardProps {
  editor: TripDraftEditor;
  weather: WeatherBrief | undefined;
  nowMs: number;
}

export function TimingCard({ editor, weather, nowMs }: TimingCardProps): ReactElement {
  const { draft, updateDraft } = editor;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const returnAtMs = getDraftReturnTime(draft, nowMs);
  const selectedDurationMin =
    'durationMin' in draft.returnTime ? draft.returnTime.durationMin : null;
  const sunsetMs = weather ? findNearestSunset(weather, returnAtMs) : null;
  const isAfterSunset = sunsetMs !== null && returnAtMs > sunsetMs;

  return (
    <Card className="gap-2.5 p-4">
      <View>
        <FieldLabel
          label="Back in signal by"
          warning={isAfterSunset ? 'After sunset. Pack a light.' : undefined}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="heading">
            {formatDay(returnAtMs, nowMs)}, {formatTime(returnAtMs)}
          </Text>
          {sunsetMs !== null && (
            <View accessible role="img" aria-label={`Sunset at ${formatTime(sunsetMs)}`}>
              <Badge tone="accent" icon={Sunset} label={formatTime(sunsetMs)} />
            </View>
          )}
        </View>
      </View>
      <View role="radiogroup" aria-label="Duration" className="flex-row gap-1">
        {getDurationOptions(draft.defaultDurationMin).map((durationMin) => (
          <Chip
            key={durationMin}
            label={formatMinutes(durationMin)}
            isSelected={durationMin === selectedDurationMin}
            onPress={() => updateDraft({ returnTime: { durationMin } })}
          />
        ))}
        <Chip
          label="Pick"
          accessibilityLabel="Pick a return time"
          isSelected={selectedDurationMin === null}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <Divider />
      <FieldLabel
        label="Grace period"
        warning={draft.graceMin === 0 ? 'Any delay alerts your contacts.' : undefined}
      />
      <GracePeriodChips value={draft.graceMin} onChange={(graceMin) => updateDraft({ graceMin })} />
      {isPickerOpen && (
        <ReturnTimeSheet
          initialReturnAtMs={returnAtMs}
          nowMs={nowMs}
          onClose={() => setIsPickerOpen(false)}
          onSubmit={(pickedAtMs) => {
            updateDraft({ returnTime: { returnAtMs: pickedAtMs } });
            setIsPickerOpen(false);
          }}
        />
      )}
    </Card>
  );
}
