import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '@/theme/tokens';

/** Returns a RefreshControl that spins for a pull only, never for a background refetch. */
export function useRefreshControl(refresh: (() => Promise<unknown>) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!refresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceVariant}
    />
  );
}
