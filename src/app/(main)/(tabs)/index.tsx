import type { ReactElement } from 'react';

import { GettingStarted } from '@/components/home/GettingStarted';
import { HomeFeed } from '@/components/home/HomeFeed';
import { HomeHero } from '@/components/home/HomeHero';
import { PermissionBanners } from '@/components/permissions/PermissionBanners';
import { OfflineBanner } from '@/components/query/OfflineBanner';
import { HomeTripCard } from '@/components/trip/HomeTripCard';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { FIXED_COLORS } from '@/constants/theme';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { useServices } from '@/hooks/useServices';

export default function HomeScreen(): ReactElement {
  const { currentTrip, queryClient } = useServices();
  const trip = useCurrentTrip();

  const refreshScreen = (): Promise<unknown> =>
    Promise.all([currentTrip.refreshTrip(), queryClient.refetchQueries({ type: 'active' })]);

  return (
    <HeroScreen heroColor={FIXED_COLORS['sky-top']} hero={<HomeHero />} onRefresh={refreshScreen}>
      <HomeTripCard />
      {/* During a trip, HomeTripCard says what the lost signal means for the alert. */}
      {trip === null && <OfflineBanner />}
      <PermissionBanners />
      <HomeFeed />
      <GettingStarted />
    </HeroScreen>
  );
}
