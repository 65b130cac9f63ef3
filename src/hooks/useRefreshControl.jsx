import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useErrorMessages } from './useErrorMessages';

/** Returns the pull-to-refresh element for `queries`. A background refetch shows no spinner. */
export function useRefreshControl(...queries) {
  const { colors } = useTheme();
  const { showErrorToast } = useErrorMessages();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    const results = await Promise.all(queries.map((query) => query.refetch()));
    setIsRefreshing(false);

    const failedResult = results.find((result) => result.isError);
    if (failedResult) showErrorToast(failedResult.error);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.brandText}
      colors={[colors.brandText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
