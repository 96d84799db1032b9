import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { FlagReview } from './useFlagReview';

/** Returns the scrollRef of a Screen that starts with a FlagReviewCard, and scrolls to the card when it opens. */
export function useScrollToFlags(review: FlagReview): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const hasFlags = review.flags.length > 0;

  useEffect(() => {
    if (hasFlags) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [hasFlags]);

  return scrollRef;
}
