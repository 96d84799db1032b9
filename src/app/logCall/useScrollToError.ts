import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { ScrollView } from 'react-native';

import { findInvalidField, STEP_FIELDS } from '@/lib/calls/validation';

import type { Wizard } from './useWizard';

/** Reveals the field that blocked the step. It is the step's first or last; vitals focus their own input. */
export function useScrollToError(
  { draft, errors, blockedCount }: Wizard,
  scrollRef: RefObject<ScrollView | null>,
): void {
  const scrollToError = useEffectEvent(() => {
    if (draft.step === 'vitals') {
      return;
    }
    if (findInvalidField(errors, draft.step) === STEP_FIELDS[draft.step].at(-1)) {
      scrollRef.current?.scrollToEnd();
    } else {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  });

  useEffect(() => {
    if (blockedCount > 0) {
      scrollToError();
    }
  }, [blockedCount]);
}
