import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SECOND_MS } from '@/constants/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useServices } from '@/hooks/useServices';
import { useTripCommand } from '@/hooks/useTripCommand';

import { QuickExtendButton } from './QuickExtendButton';

function RemainingSeconds({ untilMs }: { untilMs: number }): ReactElement {
  const secondCount = Math.ceil((untilMs - useCurrentTime(SECOND_MS)) / SECOND_MS);
  return <Text variant="bodyStrong">{Math.max(0, secondCount)}&nbsp;s</Text>;
}

/** Asked before an unsent start past its deadline is sent, because it alerts at once. */
export function AreYouBackPrompt({ sendAtMs }: { sendAtMs: number }): ReactElement {
  const { currentTrip } = useServices();
  const { runCommand } = useTripCommand('back');
  return (
    <View className="gap-2.5">
      <View className="gap-1">
        <Text variant="title" role="heading" aria-live="assertive">
          Are you back?
        </Text>
        <Text color="secondary">
          This trip was never confirmed, and its alert time has passed. In{' '}
          <RemainingSeconds untilMs={sendAtMs} /> we’ll try to alert your contacts.
        </Text>
      </View>
      <View className="flex-row gap-2">
        <QuickExtendButton />
        <Button
          label="Alert them"
          variant="dangerTinted"
          className="flex-1"
          onPress={() => void currentTrip.retryNow()}
        />
      </View>
      <Button
        label="Yes, I’m back"
        icon={House}
        onPress={() => void runCommand(currentTrip.endTrip)}
      />
    </View>
  );
}
