import { router, Stack, usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { DismissTo } from '@/components/navigation/DismissTo';
import { ACTIVE_TRIP_PATH, HOME_PATH } from '@/constants/paths';
import { useCurrentTrip } from '@/hooks/useCurrentTrip';
import { usePendingPath } from '@/hooks/usePendingPath';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';

// Puts the tabs beneath a screen that a link opens directly.
export const unstable_settings = { anchor: '(tabs)' };

function SignInRedirect({ shouldKeepPath }: { shouldKeepPath: boolean }): ReactElement {
  const { navigation } = useServices();
  const [requestedPath] = useState(usePathname());

  useEffect(() => {
    if (shouldKeepPath && requestedPath !== HOME_PATH) navigation.setPendingPath(requestedPath);
  }, [navigation, requestedPath, shouldKeepPath]);

  // Sign-in is already in the stack if a link arrived while it was open.
  return <DismissTo href="/sign-in" />;
}

/** Opens the running trip at launch, and the path of a notification or of a link before sign-in. */
function PendingNavigation(): null {
  const { navigation } = useServices();
  const pendingPath = usePendingPath();
  const pathname = usePathname();
  const trip = useCurrentTrip();
  const [shouldOpenTrip] = useState(
    trip !== null && pathname === HOME_PATH && pendingPath === null,
  );

  useEffect(() => {
    if (shouldOpenTrip) navigation.setPendingPath(ACTIVE_TRIP_PATH);
  }, [navigation, shouldOpenTrip]);

  useEffect(() => {
    if (pendingPath === null) return;
    navigation.setPendingPath(null);
    router.navigate(pendingPath);
  }, [navigation, pendingPath]);

  return null;
}

export default function MainLayout(): ReactElement {
  const { user } = useSession();
  // The path at sign-out belongs to the previous account and must not open for the next one.
  const [wasMountedSignedOut] = useState(user === null);
  if (!user) return <SignInRedirect shouldKeepPath={wasMountedSignedOut} />;

  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <PendingNavigation />
    </>
  );
}
