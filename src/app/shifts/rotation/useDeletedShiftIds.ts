import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppDispatch';
import { readDeletedShiftIds } from '@/store/shifts/thunks';

/** Returns the ids as they were at mount, or undefined until they are read. */
export function useDeletedShiftIds(): ReadonlySet<string> | undefined {
  const dispatch = useAppDispatch();
  const [deletedIds, setDeletedIds] = useState<ReadonlySet<string>>();

  useEffect(() => {
    // A failure affects only the preview: applyRotation repeats the read and reports its error.
    dispatch(readDeletedShiftIds()).then(setDeletedIds, () => undefined);
  }, [dispatch]);

  return deletedIds;
}
