import { type ReactElement, useMemo, useState } from 'react';

import { AcuitySection } from '@/components/analytics/AcuitySection';
import { CallTypesSection } from '@/components/analytics/CallTypesSection';
import { Chip } from '@/components/controls/Chip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Inset } from '@/components/layout/Inset';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { DayRangeSheet } from '@/components/sheets/DayRangeSheet';
import { useDayRange } from '@/hooks/dates/useDayRange';
import { useAppSelector } from '@/hooks/useAppSelector';
import { joinDetails } from '@/lib/calls/formatting';
import { selectCallCounts } from '@/store/analytics/selectors';

import { AgencyChip } from './AgencyChip';
import { SkillExposureSection } from './SkillExposureSection';

export function PaidSections(): ReactElement {
  const { range, rangeLabel, setRange } = useDayRange('Last 90 days');
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const [agencyLabel, setAgencyLabel] = useState<string | null>(null);
  const filter = useMemo(() => ({ range, agencyLabel }), [range, agencyLabel]);
  const { callCount, acuityCounts, callTypeCounts } = useAppSelector((state) =>
    selectCallCounts(state, filter),
  );

  return (
    <>
      <Inset>
        <Row isWrapping>
          <Chip
            label={rangeLabel}
            aria-label={`Period: ${rangeLabel}`}
            trailingIcon="chevron-down"
            size="small"
            onPress={() => setIsChoosingRange(true)}
          />
          <AgencyChip value={agencyLabel} onChange={setAgencyLabel} />
        </Row>
      </Inset>
      {callCount > 0 ? (
        <>
          <AcuitySection acuityCounts={acuityCounts} callCount={callCount} />
          <CallTypesSection
            callTypeCounts={callTypeCounts}
            scopeLabel={joinDetails([rangeLabel, agencyLabel])}
          />
        </>
      ) : (
        <Section>
          <EmptyState
            icon="speedometer-outline"
            title="No calls to chart"
            message="Log a call or widen the filters to see acuity and call types."
          />
        </Section>
      )}
      <SkillExposureSection filter={filter} />
      {isChoosingRange && (
        <DayRangeSheet value={range} onChange={setRange} onClose={() => setIsChoosingRange(false)} />
      )}
    </>
  );
}
