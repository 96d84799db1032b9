import { useAppSelector } from '@/hooks/useAppSelector';
import { selectHasWriteFailed } from '@/store/persistence/slice';

/** Returns the autosave status for an editor's header, or undefined while there is no draft. */
export function useDraftStatus(hasDraft: boolean): string | undefined {
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  if (!hasDraft) {
    return undefined;
  }
  return hasWriteFailed ? "Couldn't save the draft" : 'Draft\u00A0saved';
}
