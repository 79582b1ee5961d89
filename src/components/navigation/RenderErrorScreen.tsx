import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useServices';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { system } = useServices().adapters;

  useEffect(() => {
    system.reportError(error);
  }, [system, error]);

  return (
    <Screen>
      <ScreenContent hasBottomInset>
        <EmptyState
          icon={CircleAlert}
          title="Something went wrong"
          message="An alert that was already set is still set. The link in your reminder email can also end or extend a trip."
          action={{ label: 'Try again', onPress: retry }}
        />
      </ScreenContent>
    </Screen>
  );
}
