import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/query/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DuskScene, RidgeSpacer } from '@/components/ui/DuskScene';
import { HeroHeader, HeroTitle } from '@/components/ui/HeroHeader';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { IconList, type IconListItem } from '@/components/ui/IconList';
import { Text } from '@/components/ui/Text';
import { TitledCard } from '@/components/ui/TitledCard';
import { AlertChannelBanner } from '@/components/watching/AlertChannelBanner';
import { FIXED_COLORS } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { InviteResponse } from '@/types/api.generated';
import { describeInvite, getAcceptLabel } from '@/utils/inviteMessages';

import { InviteButtons } from './InviteButtons';
import { OptOutButton } from './OptOutButton';

const ROLE_ITEMS: IconListItem[] = [
  {
    icon: Bell,
    title: 'Most days, nothing',
    description: 'The alert only comes if they miss their return time.',
  },
  {
    icon: Phone,
    title: 'If they’re late, try to reach them',
    description: 'We show you where they went and what to do next.',
  },
  {
    icon: ShieldCheck,
    title: 'You decide whether to call for help',
    description: 'Bydusk never calls anyone. You can stop at any time.',
  },
];

interface InviteViewProps {
  token: string;
  invite: InviteResponse;
  onRefresh: () => Promise<unknown>;
}

export function InviteView({ token, invite, onRefresh }: InviteViewProps): ReactElement {
  const acceptLabel = getAcceptLabel(invite, useCurrentTime(MINUTE_MS));
  const isPending = invite.state === 'pending';
  const isAccepted = invite.state === 'accepted';

  return (
    <HeroScreen
      heroColor={FIXED_COLORS['sky-top']}
      header={<HeroHeader />}
      hero={
        <>
          <View className="absolute inset-x-0 bottom-0 h-52">
            <DuskScene />
          </View>
          <HeroTitle {...describeInvite(invite)} />
          <RidgeSpacer />
        </>
      }
      onRefresh={onRefresh}
      hasBottomInset
    >
      <Card className="gap-3 p-4">
        {acceptLabel === null ? (
          <>
            {!isAccepted && <Text>To be their contact, ask them to send you a new invite.</Text>}
            <Button
              label="Go to Watching"
              variant="tinted"
              onPress={() => router.dismissTo('/watching')}
            />
          </>
        ) : (
          <InviteButtons token={token} acceptLabel={acceptLabel} canDecline={isPending} />
        )}
        {isAccepted && <OptOutButton token={token} travellerName={invite.traveller_name} />}
      </Card>
      <OfflineBanner />
      {isAccepted && acceptLabel === null && <AlertChannelBanner />}
      {(isAccepted || acceptLabel !== null) && (
        <TitledCard title="What it means for you">
          <IconList items={ROLE_ITEMS} />
        </TitledCard>
      )}
    </HeroScreen>
  );
}
