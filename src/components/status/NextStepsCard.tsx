import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TitledCard } from '@/components/ui/TitledCard';
import type { ContactAction, StatusResponse } from '@/types/api.generated';

import { ContactActionSheet } from './ContactActionSheet';
import { ACTION_BUTTONS } from './contactActions';

function StepList({ steps }: { steps: string[] }): ReactElement {
  return (
    <View role="list" className="gap-2.5">
      {steps.map((step, index) => (
        <View key={step} role="listitem" accessible className="flex-row gap-2.5">
          {steps.length > 1 && (
            <View className="h-6 w-6 items-center justify-center rounded-full bg-primary-soft">
              <Text variant="captionStrong" color="primary-text" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
          )}
          <Text variant="lead" className="flex-1">
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface NextStepsCardProps {
  token: string;
  status: StatusResponse;
}

export function NextStepsCard({ token, status }: NextStepsCardProps): ReactElement {
  const [selectedAction, setSelectedAction] = useState<ContactAction | null>(null);
  return (
    <View>
      <TitledCard title="What to do now">
        <StepList steps={status.suggested_steps} />
        {status.available_actions.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {status.available_actions.map((action) => (
              <Button
                key={action}
                {...ACTION_BUTTONS[action]}
                className="max-w-full grow"
                onPress={() => setSelectedAction(action)}
              />
            ))}
          </View>
        )}
      </TitledCard>
      {selectedAction && (
        <ContactActionSheet
          token={token}
          status={status}
          action={selectedAction}
          onClose={() => setSelectedAction(null)}
        />
      )}
    </View>
  );
}
