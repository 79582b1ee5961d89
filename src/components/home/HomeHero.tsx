import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DuskScene, RidgeSpacer } from '@/components/ui/DuskScene';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MINUTE_MS } from '@/constants/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSession } from '@/hooks/useSession';

function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeHero(): ReactElement {
  const { user } = useSession();
  const nowMs = useCurrentTime(MINUTE_MS);

  return (
    <View>
      <DuskScene />
      <View className="flex-row items-center gap-3 px-5 pt-3">
        <View accessible role="heading" className="flex-1">
          <Text variant="caption" color="sky-text">
            {getGreeting(new Date(nowMs).getHours())}
          </Text>
          <Text variant="heading" color="white" numberOfLines={1}>
            {user?.display_name}
          </Text>
        </View>
        <IconButton
          icon={Settings}
          variant="onSky"
          accessibilityLabel="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <RidgeSpacer />
    </View>
  );
}
