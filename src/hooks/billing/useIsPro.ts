import { useIsFuture } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectEntitlement } from '@/store/billing/slice';

/** Reads the cached entitlement, so it works offline. Re-renders when the entitlement expires. */
export function useIsPro(): boolean {
  const { tier, expires_at } = useAppSelector(selectEntitlement);
  return useIsFuture(expires_at) && tier === 'pro';
}
