import type { ReactElement } from 'react';

import type { RecapMeasures, RecapStats } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { TileGrid } from '@/components/forms/TileGrid';
import { Section } from '@/components/layout/Section';
import { RATING_LIMITS } from '@/constants/limits';
import { describeBaseline } from '@/lib/recaps/formatting';

import { type Measure, MeasureTile } from './MeasureTile';

type ComparisonSectionProps = { stats: RecapStats };

const RATING_SCALE = { unit: `of ${RATING_LIMITS.max}`, maxValue: RATING_LIMITS.max };

const MEASURES: readonly (Measure & { name: keyof RecapMeasures })[] = [
  { name: 'call_count', label: 'Calls', color: 'calls' },
  { name: 'shift_hours', label: 'On shift', unit: 'hours', color: 'shifts' },
  { name: 'sleep_hours', label: 'Sleep', unit: 'hours', color: 'sleep' },
  { name: 'mood', label: 'Mood', color: 'mood', ...RATING_SCALE },
  { name: 'stress', label: 'Stress', color: 'stress', ...RATING_SCALE },
  { name: 'energy', label: 'Energy', color: 'energy', ...RATING_SCALE },
];

/** Omits a measure that was not reported, because it is missing and not 0. */
export function ComparisonSection({ stats }: ComparisonSectionProps): ReactElement {
  return (
    <Section icon="stats-chart" title="Against your usual week">
      <TileGrid label="Weekly measures" isLabelHidden columnCount={2}>
        {MEASURES.map(({ name, ...measure }) => {
          const value = stats.week[name];
          const baselineValue = stats.baseline?.[name] ?? null;
          return (
            value !== null && (
              <MeasureTile key={name} {...measure} value={value} baselineValue={baselineValue} />
            )
          );
        })}
      </TileGrid>
      <AppText variant="caption" color="textSecondary">
        {describeBaseline(stats.baseline_week_count)}
      </AppText>
    </Section>
  );
}
