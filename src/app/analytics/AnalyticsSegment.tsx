import type { ReactElement } from 'react';

import type { SegmentProps } from '@/app/calls/segment';
import { LatestRecapSection } from '@/app/recaps/LatestRecapSection';
import { LockedSection } from '@/components/billing/LockedSection';
import { DownloadBoundary } from '@/components/DownloadBoundary';
import { Screen } from '@/components/Screen';
import { useIsPro } from '@/hooks/useIsPro';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';

import { CallsPerWeekSection } from './CallsPerWeekSection';
import { HistoryLinksSection } from './HistoryLinksSection';
import { PaidSections } from './PaidSections';

export function AnalyticsSegment({ segmentControl }: SegmentProps): ReactElement {
  const isPro = useIsPro();
  const refresh = useSyncRefresh();

  return (
    <Screen title="Calls" tint="calls" layout="sections" subheader={segmentControl} refresh={refresh}>
      <LatestRecapSection />
      <DownloadBoundary label="Loading your calls">
        <CallsPerWeekSection />
        {isPro && <PaidSections />}
      </DownloadBoundary>
      {!isPro && (
        <>
          <LockedSection
            icon="speedometer"
            title="Acuity and call types"
            message="See what you run and how sick your patients are, for any period and agency."
          />
          <LockedSection
            icon="grid"
            title="Skill exposure"
            message="See which kinds of skills you use, and how that changes over time."
          />
        </>
      )}
      <HistoryLinksSection />
    </Screen>
  );
}
