import {onlineManager} from '@tanstack/react-query';
import {useState} from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh(): Promise<void>;
}

/** Pull-to-refresh state. Unlike `isRefetching`, it ignores background refetches. */
export const useRefresh = (refetch: () => Promise<unknown>): RefreshProps => {
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = async (): Promise<void> => {
    // An offline refetch pauses, which would leave the spinner running.
    if (onlineManager.isOnline()) {
      setRefreshing(true);
      await refetch();
      setRefreshing(false);
    }
  };

  return {refreshing, onRefresh};
};
