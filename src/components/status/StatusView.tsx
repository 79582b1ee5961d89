import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View, type ScrollView } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { FactList } from '@/components/ui/FactList';
import { HeroHeader, HeroTitle } from '@/components/ui/HeroHeader';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { PhotoCard } from '@/components/ui/PhotoCard';
import { Timeline } from '@/components/ui/Timeline';
import { TitledCard } from '@/components/ui/TitledCard';
import { COLORS, FIXED_COLORS } from '@/constants/theme';
import type { StatusConnection } from '@/hooks/useLiveStatus';
import { useServices } from '@/hooks/useServices';
import type { StatusResponse, StatusSeverity } from '@/types/api.generated';
import { formatTimeWithDay } from '@/utils/format';

import { AlertResultsCard } from './AlertResultsCard';
import { ConnectionBadge } from './ConnectionBadge';
import { DispatcherCard } from './DispatcherCard';
import { NextStepsCard } from './NextStepsCard';
import { PositionCard } from './PositionCard';

/** Each has a contrast of 4.5:1 with white text. */
const HERO_COLORS: Record<StatusSeverity, string> = {
  info: FIXED_COLORS['ridge-far'],
  warning: COLORS.light['warning-text'],
  danger: FIXED_COLORS.danger,
  success: FIXED_COLORS.success,
  neutral: COLORS.light['neutral-text'],
};

interface StatusViewProps {
  token: string;
  status: StatusResponse;
  connection: StatusConnection;
  nowMs: number;
  onRefresh: () => Promise<unknown>;
}

export function StatusView({
  token,
  status,
  connection,
  nowMs,
  onRefresh,
}: StatusViewProps): ReactElement {
  const services = useServices();
  const scrollViewRef = useRef<ScrollView>(null);
  const isDisconnected = connection === 'disconnected';
  const updateTime = formatTimeWithDay(status.generated_at, nowMs);

  const revealHeadline = useEffectEvent(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(status.headline);
  });
  useEffect(() => revealHeadline(), [status.severity]);

  return (
    <HeroScreen
      heroColor={HERO_COLORS[status.severity]}
      header={<HeroHeader trailing={<ConnectionBadge connection={connection} />} />}
      hero={
        <View className="pb-16">
          <HeroTitle title={status.headline} message={status.summary} />
        </View>
      }
      onRefresh={onRefresh}
      scrollViewRef={scrollViewRef}
      hasBottomInset
    >
      {isDisconnected && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title="This may be out of date"
          message={`Last updated at ${updateTime}. Reconnecting…`}
        />
      )}
      <NextStepsCard token={token} status={status} />
      <PositionCard status={status} nowMs={nowMs} />
      <DispatcherCard status={status} staleSince={isDisconnected ? updateTime : undefined} />
      {status.photo_path !== null && (
        <PhotoCard source={{ uri: services.status.getFileUrl(status.photo_path) }} />
      )}
      <AlertResultsCard contacts={status.contacts} />
      <TitledCard title="What has happened">
        <Timeline events={status.events} formatEventTime={(event) => event.time_label} />
      </TitledCard>
      <TitledCard title="The plan">
        <FactList facts={status.plan_facts} />
      </TitledCard>
    </HeroScreen>
  );
}
