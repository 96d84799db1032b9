import { useAppSelector } from '@/hooks/useAppSelector';
import { selectSessionStatus, selectUser } from '@/store/session/selectors';
import type { RootState } from '@/store/types';

type ScreenGroup = 'Loading' | 'StorageError' | 'MissingKey' | 'SignedOut' | 'Onboarding' | 'SignedIn';

export function selectScreenGroup(state: RootState): ScreenGroup {
  switch (selectSessionStatus(state)) {
    case 'starting':
    case 'loading':
      return 'Loading';
    case 'storageError':
      return 'StorageError';
    case 'missingKey':
      return 'MissingKey';
    case 'signedOut':
      return 'SignedOut';
    case 'ready':
      return selectUser(state)?.role ? 'SignedIn' : 'Onboarding';
  }
}

/** Returns a hook for React Navigation's `if` option. */
export function createGroupCondition(group: ScreenGroup): () => boolean {
  return function useIsGroupActive() {
    return useAppSelector(selectScreenGroup) === group;
  };
}
