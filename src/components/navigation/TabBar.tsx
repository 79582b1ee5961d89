import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ACTIVE_TRIP_PATH, NEW_TRIP_PATH } from '@/constants/paths';
import { CONTROL_MAX_FONT_SCALE, SHADOWS } from '@/constants/theme';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { useWatching } from '@/hooks/useWatching';

function TripButton(): ReactElement {
  const isInProgress = useCurrentTrip()?.isInProgress;
  return (
    <View className="w-16 items-center">
      <Touchable
        aria-label={isInProgress ? 'Open current trip' : 'New trip'}
        onPress={() => router.navigate(isInProgress ? ACTIVE_TRIP_PATH : NEW_TRIP_PATH)}
        className="-mt-1.5 h-[52px] w-[52px] items-center justify-center rounded-full bg-primary"
        style={SHADOWS.primary}
      >
        <Icon icon={isInProgress ? Timer : Plus} color="white" size={26} />
      </Touchable>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { travellers, invites } = useWatching();
  const attentionCount = invites.length + travellers.filter(({ isUrgent }) => isUrgent).length;

  const renderTab = (
    routeName: string,
    label: string,
    icon: LucideIcon,
    badgeCount = 0,
  ): ReactElement => {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'primary-text' : 'secondary';
    return (
      <Touchable
        role="tab"
        aria-label={badgeCount > 0 ? `${label}, ${badgeCount} to look at` : label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(routeName)}
        className="min-h-[52px] flex-1 items-center gap-0.5 pt-2"
      >
        <View>
          <Icon icon={icon} color={color} size={22} />
          {badgeCount > 0 && (
            <View className="absolute -top-1.5 left-3.5 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-danger px-1">
              <Text variant="smallStrong" color="white" allowFontScaling={false} numberOfLines={1}>
                {badgeCount}
              </Text>
            </View>
          )}
        </View>
        <Text
          variant={isSelected ? 'smallStrong' : 'small'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </Touchable>
    );
  };

  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
    >
      {renderTab('index', 'Home', House)}
      {renderTab('watching', 'Watching', Eye, attentionCount)}
      <TripButton />
      {renderTab('contacts', 'Contacts', Users)}
      {renderTab('history', 'History', History)}
    </View>
  );
}
