import { useAppSelector } from '@/hooks/useAppSelector';
import { selectPreferences } from '@/store/preferences/slice';

import { useIsPro } from './useIsPro';

/** The preference outlives a plan, so a renewal restores early access. */
export function useHasEarlyAccess(): boolean {
  const { isEarlyAccessEnabled } = useAppSelector(selectPreferences);
  return useIsPro() && isEarlyAccessEnabled;
}
