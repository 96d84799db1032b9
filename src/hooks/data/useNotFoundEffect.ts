import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { isNotFoundError } from '@/api/errors';

/**
 * Calls onNotFound when the query's resource is deleted or the user loses access to it. It waits until the
 * screen has focus, so that closing the screen never closes another one above it, such as Crisis Resources.
 */
export function useNotFoundEffect(
  query: { isError: boolean; error?: unknown },
  onNotFound: () => void,
): void {
  const isFocused = useIsFocused();
  const isNotFound = query.isError && isNotFoundError(query.error);
  const handleNotFound = useEffectEvent(onNotFound);

  useEffect(() => {
    if (isNotFound && isFocused) {
      handleNotFound();
    }
  }, [isNotFound, isFocused]);
}
