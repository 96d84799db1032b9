import type { ReactElement } from 'react';

import type { SegmentProps } from '@/app/calls/segment';
import { LatestRecapSection } from '@/app/recaps/LatestRecapSection';
import { LockedSection } from '@/components/billing/LockedSection';
import { DownloadBoundary } from '@/components/feedback/DownloadBoundary';
import { Screen } from '@/components/layout/Screen';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { useSyncRefresh } from '@/hooks/data/useSyncRefresh';

import { CallsPerWeekSection } from './CallsPerWeekSection';
import { HistoryLinksSection } from './HistoryLinksSection';
import { PaidSections } from './PaidSections';

export function AnalyticsSegment({ segmentControl }: SegmentProps): ReactElement {
  const isPro = useIsPro();
  const refresh = useSyncRefresh();

  return (
    <Screen title="Calls" tint="calls" layout="sections" subheader={segmentControl} refresh={refresh}>
      <LatestRecapSection />
      <DownloadBoundary label="Loading your charts">
        <CallsPerWeekSection />
        {isPro && <PaidSections />}
      </DownloadBoundary>
      {!isPro && <LockedSection feature="analytics" />}
      <HistoryLinksSection />
    </Screen>
  );
}
