import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '../styles/theme';

/** The spinner shows only for a pull, never for a live update, which would move the scroll. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;

  async function pull() {
    setRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setRefreshing(false);
    }
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      tintColor={colors.action}
      colors={[colors.action]}
      progressBackgroundColor={colors.card}
    />
  );
}
