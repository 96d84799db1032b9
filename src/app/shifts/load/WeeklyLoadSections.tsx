import type { ReactElement } from 'react';

import { WeeklyBarChart } from '@/components/charts/WeeklyBarChart';
import { Section } from '@/components/layout/Section';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectBurnoutFlag, selectWeeklyLoads } from '@/store/shifts/selectors';

import { BurnoutBanner } from './BurnoutBanner';

const CHART_WEEK_COUNT = 6;

export function WeeklyLoadSections(): ReactElement {
  const today = useToday();
  const burnoutFlag = useAppSelector((state) => selectBurnoutFlag(state, today));
  const loads = useAppSelector((state) => selectWeeklyLoads(state, today)).slice(-CHART_WEEK_COUNT);

  return (
    <>
      {burnoutFlag && <BurnoutBanner flag={burnoutFlag} />}
      <Section icon="bar-chart" title="Call load" detail="Week over week">
        <WeeklyBarChart
          weeks={loads.map(({ weekStart, callCount }) => ({ weekStart, value: callCount }))}
          noun="call"
          color="shifts"
          emptyMessage="Log your calls to compare each week with the last."
        />
      </Section>
      <Section icon="time" title="Shift hours" detail="Worked and scheduled">
        <WeeklyBarChart
          weeks={loads.map(({ weekStart, shiftHours }) => ({ weekStart, value: shiftHours }))}
          noun="hour"
          color="shifts"
          emptyMessage="Add your shifts to total your hours across every job."
        />
      </Section>
    </>
  );
}
