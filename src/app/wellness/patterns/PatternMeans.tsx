import type { ReactElement } from 'react';

import { describePattern } from '@/lib/wellness/describeFindings';
import type { Pattern } from '@/lib/wellness/patterns';

import { MeanComparison } from './MeanComparison';

type PatternMeansProps = { pattern: Pattern };

export function PatternMeans({ pattern }: PatternMeansProps): ReactElement {
  return (
    <MeanComparison
      text={describePattern(pattern)}
      measure={pattern.rating}
      mean={pattern.sample.mean}
      otherMean={pattern.otherSample.mean}
    />
  );
}
