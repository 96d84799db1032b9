import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { BarList } from '@/components/charts/BarList';
import { RATING_LIMITS } from '@/constants/limits';
import { type Measure, MEASURES } from '@/constants/trends';
import type { FindingText } from '@/lib/wellness/describeFindings';
import { formatMeasureValue } from '@/lib/wellness/describeTrend';

type MeanComparisonProps = { text: FindingText; measure: Measure; mean: number; otherMean: number };

export function MeanComparison({ text, measure, mean, otherMean }: MeanComparisonProps): ReactElement {
  return (
    <>
      <AppText variant="subheading">{text.headline}</AppText>
      <BarList
        color={MEASURES[measure].color}
        maxValue={measure === 'sleep' ? undefined : RATING_LIMITS.max}
        bars={[
          { label: text.label, value: mean, valueText: formatMeasureValue(measure, mean) },
          {
            label: text.otherLabel,
            value: otherMean,
            valueText: formatMeasureValue(measure, otherMean),
            isMuted: true,
          },
        ]}
      />
      <AppText variant="caption" color="textSecondary">
        {text.sampleNote}
      </AppText>
    </>
  );
}
