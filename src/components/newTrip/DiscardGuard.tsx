import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/hooks/useServices';

interface DiscardGuardProps {
  isEnabled: boolean;
  /** Deleted on a discard. */
  photoUri: string | null;
}

/** Asks before Close, a back gesture or Android's back button removes the screen. */
export function DiscardGuard({ isEnabled, photoUri }: DiscardGuardProps): ReactElement | null {
  const { camera, system } = useServices().adapters;
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title="Discard this trip?"
      message="It hasn’t started, and what you entered will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        if (photoUri) camera.deletePhoto(photoUri).catch(system.reportError);
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
