import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useColors} from '@/shared/theme/useTheme';

/** Returns a list's `refreshControl`. It spins only for a pull, not for a refetch in the background. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.cardBackground}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
