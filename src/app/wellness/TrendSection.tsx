import { type ReactElement, useState } from 'react';

import { TrendChart } from '@/components/charts/TrendChart';
import { TrendLegend } from '@/components/charts/TrendLegend';
import { Section } from '@/components/Section';
import { TREND_VIEWS, type TrendView } from '@/constants/trends';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToday } from '@/hooks/useNow';
import type { DayKey } from '@/lib/dates/dayKeys';
import { formatDayCaption, formatRangeCaption } from '@/lib/wellness/describeTrend';
import { playSelectionHaptic } from '@/services/haptics';
import { selectDailyValues, selectShiftSpans } from '@/store/wellness/selectors';

import { TrendViewChips } from './TrendViewChips';

type TrendSectionProps = { dayCount: number };

export function TrendSection({ dayCount }: TrendSectionProps): ReactElement {
  const today = useToday();
  const days = useAppSelector((state) => selectDailyValues(state, today, dayCount));
  const shiftSpans = useAppSelector((state) => selectShiftSpans(state, today, dayCount));
  const [view, setView] = useState<TrendView>(TREND_VIEWS[0]);
  const [selectedDay, setSelectedDay] = useState<DayKey>();
  const selectedValues = days.find(({ day }) => day === selectedDay);
  const { measures } = view;

  function toggleDay(dayIndex: number): void {
    const day = days[dayIndex]?.day;
    playSelectionHaptic();
    setSelectedDay(day === selectedDay ? undefined : day);
  }

  return (
    <Section>
      <TrendViewChips value={view} onChange={setView} />
      <TrendChart
        days={days}
        measures={measures}
        shiftSpans={shiftSpans}
        selectedIndex={selectedValues ? days.indexOf(selectedValues) : null}
        onSelect={toggleDay}
      />
      <TrendLegend
        days={selectedValues ? [selectedValues] : days}
        measures={measures}
        caption={
          selectedValues ? formatDayCaption(selectedValues, measures) : formatRangeCaption(days, measures)
        }
        hasShifts={shiftSpans.length > 0}
      />
    </Section>
  );
}
