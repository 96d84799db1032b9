import { useRef, useState } from 'react';

import { useToast } from './useToast';

type LocalWrite = {
  isWriting: boolean;
  /** Resolves with true after write has committed. A failure shows failureMessage and resolves with false. */
  runWrite: (write: () => Promise<unknown>, failureMessage?: string) => Promise<boolean>;
};

const SAVE_FAILURE_MESSAGE = "Couldn't save. Check this phone's free space and try again.";

/** Runs one write to the device's database at a time, so that a double tap writes once. */
export function useLocalWrite(): LocalWrite {
  const showToast = useToast();
  const [isWriting, setIsWriting] = useState(false);
  const isLockedRef = useRef(false);

  async function runWrite(
    write: () => Promise<unknown>,
    failureMessage = SAVE_FAILURE_MESSAGE,
  ): Promise<boolean> {
    if (isLockedRef.current) {
      return false;
    }
    isLockedRef.current = true;
    setIsWriting(true);
    try {
      await write();
      return true;
    } catch {
      showToast(failureMessage, 'error');
      return false;
    } finally {
      isLockedRef.current = false;
      setIsWriting(false);
    }
  }

  return { isWriting, runWrite };
}
