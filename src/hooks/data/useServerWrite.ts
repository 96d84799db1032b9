import { getErrorMessage } from '@/api/errors';

import { type ExclusiveWrite, useExclusiveWrite } from './useExclusiveWrite';

/** For requests that reject with a RequestError. */
export function useServerWrite(): ExclusiveWrite {
  return useExclusiveWrite(getErrorMessage);
}
