import type { ReactElement } from 'react';

import { Section } from '@/components/Section';
import type { TextLinkProps } from '@/components/TextLink';
import { PATTERN_CONDITIONS } from '@/constants/patterns';
import { describePattern } from '@/lib/wellness/describeFindings';
import type { Pattern } from '@/lib/wellness/patterns';

import { MeanComparison } from './MeanComparison';

type PatternSectionProps = {
  pattern: Pattern;
  /** Defaults to the name of the pattern's condition. */
  title?: string;
  action?: TextLinkProps;
};

export function PatternSection({ pattern, title, action }: PatternSectionProps): ReactElement {
  const condition = PATTERN_CONDITIONS[pattern.condition];

  return (
    <Section icon={condition.icon} title={title ?? condition.title} action={action}>
      <MeanComparison
        text={describePattern(pattern)}
        measure={pattern.rating}
        mean={pattern.sample.mean}
        otherMean={pattern.otherSample.mean}
      />
    </Section>
  );
}
