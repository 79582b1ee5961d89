import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useThemeColors } from './useThemeColors';

/** Props of a RefreshControl whose spinner shows for a pull only, not for a background refetch. */
export function useRefreshControlProps(refresh?: () => Promise<unknown>): RefreshControlProps {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing,
    tintColor: colors.secondary,
    colors: [colors.primary],
    onRefresh: () => {
      setIsRefreshing(true);
      void refresh?.().finally(() => setIsRefreshing(false));
    },
  };
}
