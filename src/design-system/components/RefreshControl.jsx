import { useState } from 'react';
import { RefreshControl as NativeRefreshControl } from 'react-native';

import { useTheme } from '../theme';

/**
 * Spins from the user's pull until the promise of `onRefresh` settles, so a
 * background refetch never shows the spinner.
 */
export function RefreshControl({ onRefresh, ...controlProps }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  // On Android the scroll view passes itself as `children` in `controlProps`.
  return (
    <NativeRefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
