import type { ReactElement } from 'react';

import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { StatTile } from '@/components/StatTile';
import { useNow } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatNumber } from '@/lib/text/formatCount';
import { selectCareerTotals } from '@/store/analytics/selectors';

export function CareerTotalsSection(): ReactElement {
  const now = useNow();
  const totals = useAppSelector((state) => selectCareerTotals(state, now));

  return (
    <Section icon="ribbon" title="Career totals" detail="Everything you logged">
      <Row>
        <StatTile value={formatNumber(totals.callCount)} label="Calls" />
        <StatTile value={formatNumber(totals.transportCount)} label="Transports" />
      </Row>
      <Row>
        <StatTile value={formatNumber(totals.shiftCount)} label="Shifts" />
        <StatTile value={formatNumber(totals.shiftHours)} label="Hours worked" />
      </Row>
      <Row>
        <StatTile value={formatNumber(totals.patientSkillCount)} label="Skills on patients" />
        <StatTile value={formatNumber(totals.labSkillCount)} label="Skills in the lab" />
      </Row>
    </Section>
  );
}
