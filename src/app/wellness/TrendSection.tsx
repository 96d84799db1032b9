import { type ReactElement, useState } from 'react';

import { TrendChart } from '@/components/charts/TrendChart';
import { TrendLegend } from '@/components/charts/TrendLegend';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Section } from '@/components/layout/Section';
import { TREND_DAY_COUNTS, TREND_VIEWS, type TrendView } from '@/constants/trends';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { DayKey } from '@/lib/dates/dayKeys';
import { formatPeriodCaption, formatRangeCaption } from '@/lib/wellness/describeTrend';
import { findPeriod, listPeriods } from '@/lib/wellness/trend';
import { playSelectionHaptic } from '@/services/haptics';
import { selectDailyValues, selectShiftSpans } from '@/store/wellness/selectors';

import { TrendViewChips } from './TrendViewChips';

const RANGE_OPTIONS = TREND_DAY_COUNTS.map((dayCount) => ({ value: dayCount, label: `${dayCount} days` }));

export function TrendSection(): ReactElement {
  const today = useToday();
  const [dayCount, setDayCount] = useState<number>(TREND_DAY_COUNTS[0]);
  const days = useAppSelector((state) => selectDailyValues(state, today, dayCount));
  const shiftSpans = useAppSelector((state) => selectShiftSpans(state, today, dayCount));
  const [view, setView] = useState<TrendView>(TREND_VIEWS[0]);
  const [selectedDay, setSelectedDay] = useState<DayKey>();
  const { measures } = view;
  const periods = listPeriods(days, measures);
  const selectedPeriod = findPeriod(periods, selectedDay);

  function togglePeriod(dayIndex: number): void {
    const day = days[dayIndex]?.day;
    playSelectionHaptic();
    setSelectedDay(findPeriod(periods, day) === selectedPeriod ? undefined : day);
  }

  return (
    <Section>
      <SegmentedControl label="Chart range" options={RANGE_OPTIONS} value={dayCount} onChange={setDayCount} />
      <TrendChart
        days={days}
        measures={measures}
        shiftSpans={shiftSpans}
        periods={periods}
        selectedPeriod={selectedPeriod}
        onDayPress={togglePeriod}
      />
      <TrendLegend
        days={selectedPeriod?.days ?? days}
        measures={measures}
        caption={
          selectedPeriod ? formatPeriodCaption(selectedPeriod, measures) : formatRangeCaption(days, measures)
        }
        hasShifts={shiftSpans.length > 0}
      />
      <TrendViewChips value={view} onChange={setView} />
    </Section>
  );
}
