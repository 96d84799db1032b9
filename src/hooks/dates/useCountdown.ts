import { differenceInSeconds } from 'date-fns';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Returns the whole seconds until deadline, at least 0. Reads the clock, so time in the background counts. */
export function useCountdown(deadline: Date): number {
  const [now, setNow] = useState(() => new Date());
  const secondsLeft = Math.max(0, differenceInSeconds(deadline, now, { roundingMethod: 'ceil' }));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNow(new Date()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, [isRunning]);

  return secondsLeft;
}
