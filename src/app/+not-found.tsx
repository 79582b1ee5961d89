import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { HOME_PATH } from '@/constants/paths';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <ScreenContent hasBottomInset>
        <EmptyState
          icon={Compass}
          title="Not available"
          message="This link doesn’t lead anywhere in Bydusk."
          action={{ label: 'Go to Home', onPress: () => router.dismissTo(HOME_PATH) }}
        />
      </ScreenContent>
    </Screen>
  );
}
