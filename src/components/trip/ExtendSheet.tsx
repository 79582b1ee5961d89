import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CONTROL_MAX_FONT_SCALE } from '@/constants/theme';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { MAX_TRIP_LEAD_MS } from '@/constants/trip';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useServices } from '@/hooks/useServices';
import { useTripCommand } from '@/hooks/useTripCommand';
import type { CommandOutcome, CurrentTrip } from '@/types/trip';
import { formatMinutes, formatTime, formatTimeWithDay } from '@/utils/format';
import { getExtendedTimeError, getRoundedReturnTime } from '@/utils/returnTime';

const PRESETS_MIN = [30, 60, 120];
const INITIAL_CUSTOM_EXTENSION_MIN = 180;
const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

interface ExtendSheetProps {
  trip: CurrentTrip;
  onClose: () => void;
}

export function ExtendSheet({ trip, onClose }: ExtendSheetProps): ReactElement {
  const { adapters, currentTrip } = useServices();
  const { runCommand } = useTripCommand('extend');
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  const baseMs = Math.max(nowMs, trip.requestedReturnAtMs);
  const maximumMs = nowMs + MAX_TRIP_LEAD_MS;
  const [customAtMs, setCustomAtMs] = useState<number | null>(null);

  const submitExtension = (sendCommand: () => Promise<CommandOutcome>): void => {
    onClose();
    void runCommand(sendCommand);
  };

  const showPicker = (): void =>
    setCustomAtMs(Math.min(getRoundedReturnTime(baseMs, INITIAL_CUSTOM_EXTENSION_MIN), maximumMs));

  const footer =
    customAtMs === null ? (
      <Button label="Pick a custom time" variant="outline" onPress={showPicker} />
    ) : (
      <Button
        label={`Extend to ${formatTimeWithDay(customAtMs, nowMs)}`}
        disabledHint={getExtendedTimeError(customAtMs, trip.requestedReturnAtMs, nowMs)}
        onPress={() => submitExtension(() => currentTrip.extendUntil(customAtMs))}
      />
    );

  return (
    <Sheet title="Extend your trip" onClose={onClose} footer={footer}>
      <Text color="secondary">
        Your return time is {formatTimeWithDay(trip.returnAtMs, nowMs)}. The alert moves only once
        the new time reaches us, which needs signal.
      </Text>
      {customAtMs === null ? (
        <View className="flex-row gap-2">
          {PRESETS_MIN.map((minuteCount) => (
            <Touchable
              key={minuteCount}
              onPress={() => submitExtension(() => currentTrip.extendBy(minuteCount))}
              className="min-h-[72px] flex-1 items-center justify-center rounded-button bg-primary-soft py-2"
            >
              <Text
                variant="subtitle"
                color="primary-text"
                maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              >
                +{formatMinutes(minuteCount)}
              </Text>
              <Text variant="caption" color="secondary" className="text-center">
                to {formatTime(baseMs + minuteCount * MINUTE_MS)}
              </Text>
            </Touchable>
          ))}
        </View>
      ) : (
        <adapters.DateTimePicker
          accessibilityLabel="New return date and time"
          value={new Date(customAtMs)}
          minimumDate={new Date(baseMs)}
          maximumDate={new Date(maximumMs)}
          onChange={(value) => setCustomAtMs(value.getTime())}
        />
      )}
    </Sheet>
  );
}
