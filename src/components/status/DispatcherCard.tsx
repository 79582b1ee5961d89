import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FactList } from '@/components/ui/FactList';
import { Text } from '@/components/ui/Text';
import { TitledCard } from '@/components/ui/TitledCard';
import { useServices } from '@/hooks/useServices';
import { useSystemActions } from '@/hooks/useSystemActions';
import { showToast } from '@/stores/toastStore';
import type { StatusFact, StatusResponse } from '@/types/api.generated';

function formatFacts(facts: StatusFact[]): string {
  return facts.map(({ label, value }) => `${label}: ${value}`).join('\n');
}

function openDownload(url: string): void {
  Linking.openURL(url).catch(() => showToast('Couldn’t open the download', 'danger'));
}

interface DispatcherCardProps {
  status: StatusResponse;
  /** The formatted time of the last update, if the ages in the facts have stopped counting. */
  staleSince?: string;
}

export function DispatcherCard({ status, staleSince }: DispatcherCardProps): ReactElement | null {
  const services = useServices();
  const { shareText } = useSystemActions();
  const { dispatcher_facts: facts, gpx_path: gpxPath } = status;
  if (facts.length === 0) return null;

  return (
    <TitledCard
      title="Read this to the dispatcher"
      subtitle={
        status.severity === 'danger'
          ? 'When you call emergency services, start with: “I’m reporting an overdue person who went out alone.”'
          : 'Only if you ever need to call emergency services.'
      }
    >
      {staleSince !== undefined && (
        <Text variant="bodyStrong" color="warning-text">
          As of {staleSince}. Read out the times, not how long ago they were.
        </Text>
      )}
      <FactList facts={facts} />
      <View className="gap-2 rounded-chip bg-muted p-3">
        <Text variant="bodyStrong" role="heading">
          Also on the call
        </Text>
        {status.dispatcher_prompts.map((prompt) => (
          <Text key={prompt}>{prompt}</Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Share details"
          icon={Share}
          variant="tinted"
          size="medium"
          className="grow"
          onPress={() => shareText(formatFacts(facts))}
        />
        {gpxPath !== null && (
          <Button
            label="Track (GPX)"
            icon={Download}
            variant="tinted"
            size="medium"
            className="grow"
            onPress={() => openDownload(services.status.getFileUrl(gpxPath))}
          />
        )}
      </View>
    </TitledCard>
  );
}
