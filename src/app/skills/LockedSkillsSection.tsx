import type { ReactElement } from 'react';

import { LockedSection } from '@/components/billing/LockedSection';

export function LockedSkillsSection(): ReactElement {
  return (
    <LockedSection
      icon="grid"
      title="Skills tracking"
      message="See your heavy and light areas, your success rates and what to practice next, and make a report for a preceptor."
    />
  );
}
