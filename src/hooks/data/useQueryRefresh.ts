import { useState } from 'react';

type RefreshableQuery = { isUninitialized: boolean; refetch: () => unknown };
type QueryRefresh = { isRefreshing: boolean; onRefresh: () => void };

/** Pull to refresh for RTK Query results. A background refetch shows no spinner. */
export function useQueryRefresh(...queries: RefreshableQuery[]): QueryRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setIsRefreshing(true);
    // refetch throws for a skipped query.
    await Promise.all(queries.filter((query) => !query.isUninitialized).map((query) => query.refetch()));
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh };
}
