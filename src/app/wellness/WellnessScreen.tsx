import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { CheckInButton } from '@/app/checkIn/CheckInButton';
import { JournalSection } from '@/app/journal/JournalSection';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Screen } from '@/components/layout/Screen';
import { useIsDownloading } from '@/hooks/data/useIsDownloading';
import { useSyncRefresh } from '@/hooks/data/useSyncRefresh';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { selectCheckIns } from '@/store/records/selectors';

import { NoCheckInsSection } from './checkIns/NoCheckInsSection';
import { RecentCheckInsSection } from './checkIns/RecentCheckInsSection';
import { RecoverySection } from './patterns/RecoverySection';
import { TopPatternSection } from './patterns/TopPatternSection';
import { TrendSection } from './TrendSection';

export function WellnessScreen(): ReactElement {
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const refresh = useSyncRefresh();
  const isNarrowWindow = useIsNarrowWindow();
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
      footer={
        <ButtonRow>
          <CheckInButton variant="secondary" />
          <Button
            label="New entry"
            icon={isNarrowWindow ? undefined : 'add'}
            onPress={() => navigation.navigate('JournalEditor')}
          />
        </ButtonRow>
      }
    >
      {hasCheckIns ? <TrendSection /> : <NoCheckInsSection />}
      {!isDownloading && <TopPatternSection />}
      <JournalSection />
      {!isDownloading && <RecoverySection />}
      {hasCheckIns && <RecentCheckInsSection />}
    </Screen>
  );
}
