import type { ReactElement } from 'react';

import { Row } from '@/components/layout/Row';
import { StatTile } from '@/components/StatTile';
import { calculateSkillTotals, type SkillSummary } from '@/lib/skills/skillSummaries';
import { formatNumber } from '@/lib/text/formatCount';

type SkillTotalsRowProps = { summaries: readonly SkillSummary[] };

export function SkillTotalsRow({ summaries }: SkillTotalsRowProps): ReactElement {
  const { patientCount, labCount } = calculateSkillTotals(summaries);

  return (
    <Row>
      <StatTile value={formatNumber(patientCount)} label="On patients" />
      <StatTile value={formatNumber(labCount)} label="In the lab" />
    </Row>
  );
}
