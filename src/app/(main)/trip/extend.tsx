import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';

import { DismissTo } from '@/components/navigation/DismissTo';
import { ACTIVE_TRIP_PATH } from '@/constants/paths';
import { useServices } from '@/hooks/useServices';
import { useTripCommand } from '@/hooks/useTripCommand';

/** The target of the lock screen's "+30 min" link. */
export default function ExtendLinkScreen(): ReactElement {
  const { secret = '' } = useLocalSearchParams<{ secret?: string }>();
  const { currentTrip } = useServices();
  const { runCommand } = useTripCommand('extend');
  // React may run an effect again, and each extendFromLink call adds time.
  const hasSent = useRef(false);

  useEffect(() => {
    if (hasSent.current) return;
    hasSent.current = true;
    void runCommand(() => currentTrip.extendFromLink(secret));
  }, [currentTrip, runCommand, secret]);

  return <DismissTo href={ACTIVE_TRIP_PATH} />;
}
