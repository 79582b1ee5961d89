import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_TRIP_LEAD_MS, MIN_TRIP_LEAD_MS } from '@/constants/trip';
import { useServices } from '@/hooks/useServices';
import { getReturnTimeError } from '@/utils/returnTime';

interface ReturnTimeSheetProps {
  initialReturnAtMs: number;
  nowMs: number;
  onSubmit: (returnAtMs: number) => void;
  onClose: () => void;
}

export function ReturnTimeSheet({
  initialReturnAtMs,
  nowMs,
  onSubmit,
  onClose,
}: ReturnTimeSheetProps): ReactElement {
  const { DateTimePicker } = useServices().adapters;
  const [returnAt, setReturnAt] = useState(new Date(initialReturnAtMs));

  return (
    <Sheet
      title="Return time"
      onClose={onClose}
      footer={
        <Button
          label="Set return time"
          disabledHint={getReturnTimeError(returnAt.getTime(), nowMs)}
          onPress={() => onSubmit(returnAt.getTime())}
        />
      }
    >
      <Text color="secondary">
        Choose when you’ll have signal again, so that you can tell us you’re back.
      </Text>
      <DateTimePicker
        accessibilityLabel="Return date and time"
        value={returnAt}
        minimumDate={new Date(nowMs + MIN_TRIP_LEAD_MS)}
        maximumDate={new Date(nowMs + MAX_TRIP_LEAD_MS)}
        onChange={setReturnAt}
      />
    </Sheet>
  );
}
