import type { ReactElement } from 'react';

import { WeeklyBarChart } from '@/components/charts/WeeklyBarChart';
import { Section } from '@/components/layout/Section';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { calculateWeeklyAverage } from '@/lib/analytics/callCounts';
import { formatNumber } from '@/lib/text/formatCount';
import { selectFirstCall } from '@/store/analytics/selectors';
import { selectWeeklyLoads } from '@/store/shifts/selectors';

const CHART_WEEK_COUNT = 7;

export function CallsPerWeekSection(): ReactElement {
  const today = useToday();
  const loads = useAppSelector((state) => selectWeeklyLoads(state, today)).slice(-CHART_WEEK_COUNT);
  const average = calculateWeeklyAverage(loads, useAppSelector(selectFirstCall));

  return (
    <Section
      icon="bar-chart"
      title="Calls per week"
      detail={average === undefined ? undefined : `Average ${formatNumber(average)}`}
    >
      <WeeklyBarChart
        weeks={loads.map(({ weekStart, callCount }) => ({ weekStart, value: callCount }))}
        noun="call"
        color="calls"
        emptyMessage="Log a call and your weeks start to fill in here."
      />
    </Section>
  );
}
