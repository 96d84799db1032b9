import { useRef, useState } from 'react';

import { useToast } from '@/hooks/useToast';

export type ExclusiveWrite = {
  isWriting: boolean;
  /** Resolves with true after write has succeeded. A failure shows a toast and resolves with false. */
  runWrite: (write: () => Promise<unknown>, failureMessage?: string) => Promise<boolean>;
};

/** Runs one write at a time, so that a double tap writes once. describeError is the default failureMessage. */
export function useExclusiveWrite(describeError: (error: unknown) => string): ExclusiveWrite {
  const showToast = useToast();
  const [isWriting, setIsWriting] = useState(false);
  const isLockedRef = useRef(false);

  async function runWrite(write: () => Promise<unknown>, failureMessage?: string): Promise<boolean> {
    if (isLockedRef.current) {
      return false;
    }
    isLockedRef.current = true;
    setIsWriting(true);
    try {
      await write();
      return true;
    } catch (error) {
      showToast(failureMessage ?? describeError(error), 'error');
      return false;
    } finally {
      isLockedRef.current = false;
      setIsWriting(false);
    }
  }

  return { isWriting, runWrite };
}
