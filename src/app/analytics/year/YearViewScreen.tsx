import { type ReactElement, useState } from 'react';

import { LockedSection } from '@/components/billing/LockedSection';
import { DownloadBoundary } from '@/components/feedback/DownloadBoundary';
import { Screen } from '@/components/layout/Screen';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { useIsDownloading } from '@/hooks/data/useIsDownloading';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { getYearPageStart } from '@/lib/analytics/yearGrid';
import { selectYearGrid } from '@/store/analytics/selectors';

import { CareerTotalsSection } from './CareerTotalsSection';
import { DayReadout } from './DayReadout';
import { YearGridSection } from './YearGridSection';

export function YearViewScreen(): ReactElement {
  const isPro = useIsPro();
  const isDownloading = useIsDownloading();
  const today = useToday();
  const [selectedDay, setSelectedDay] = useState(today);
  const grid = useAppSelector((state) => selectYearGrid(state, getYearPageStart(selectedDay, today)));

  return (
    <Screen
      title="Your year"
      subtitle="Early access"
      leading="back"
      tint="calls"
      layout="sections"
      footer={isPro && !isDownloading && <DayReadout day={selectedDay} onChange={setSelectedDay} />}
    >
      {isPro ? (
        <DownloadBoundary label="Loading your year">
          <YearGridSection grid={grid} selectedDay={selectedDay} onSelectDay={setSelectedDay} />
          <CareerTotalsSection />
        </DownloadBoundary>
      ) : (
        <LockedSection feature="yearView" />
      )}
    </Screen>
  );
}
