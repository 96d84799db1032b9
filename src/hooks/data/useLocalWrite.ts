import { type ExclusiveWrite, useExclusiveWrite } from './useExclusiveWrite';

const SAVE_FAILURE_MESSAGE = "Couldn't save. Check this phone's free space and try again.";

/** For writes to the device's database. */
export function useLocalWrite(): ExclusiveWrite {
  return useExclusiveWrite(() => SAVE_FAILURE_MESSAGE);
}
