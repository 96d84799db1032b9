import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { JournalSection } from '@/app/journal/JournalSection';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { TREND_DAY_COUNTS } from '@/constants/trends';
import { useIsDownloading } from '@/hooks/data/useIsDownloading';
import { useSyncRefresh } from '@/hooks/data/useSyncRefresh';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCheckIns } from '@/store/records/selectors';

import { NoCheckInsSection } from './checkIns/NoCheckInsSection';
import { RecentCheckInsSection } from './checkIns/RecentCheckInsSection';
import { RecoverySection } from './patterns/RecoverySection';
import { TopPatternSection } from './patterns/TopPatternSection';
import { TrendSection } from './TrendSection';

const RANGE_OPTIONS = TREND_DAY_COUNTS.map((dayCount) => ({ value: dayCount, label: `${dayCount} days` }));

export function WellnessScreen(): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const refresh = useSyncRefresh();
  const [dayCount, setDayCount] = useState<number>(TREND_DAY_COUNTS[0]);
  const hasCheckIns = useAppSelector((state) => selectCheckIns(state).length > 0);
  const isDownloading = useIsDownloading();
  useScrollToTop(scrollRef);

  return (
    <Screen
      title="Wellness"
      tint="wellness"
      layout="sections"
      scrollRef={scrollRef}
      refresh={refresh}
      subheader={
        hasCheckIns && (
          <SegmentedControl
            label="Chart range"
            options={RANGE_OPTIONS}
            value={dayCount}
            onChange={setDayCount}
          />
        )
      }
    >
      {hasCheckIns ? <TrendSection dayCount={dayCount} /> : <NoCheckInsSection />}
      {!isDownloading && <TopPatternSection />}
      <JournalSection />
      {!isDownloading && <RecoverySection />}
      {hasCheckIns && <RecentCheckInsSection />}
    </Screen>
  );
}
