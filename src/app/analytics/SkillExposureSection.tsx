import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/layout/Section';
import { useAppSelector } from '@/hooks/useAppSelector';
import { type AnalyticsFilter, selectSkillExposure } from '@/store/analytics/selectors';

import { SkillExposureGrid } from './SkillExposureGrid';

type SkillExposureSectionProps = { filter: AnalyticsFilter };

export function SkillExposureSection({ filter }: SkillExposureSectionProps): ReactElement {
  const buckets = useAppSelector((state) => selectSkillExposure(state, filter));

  return (
    <Section icon="grid" title="Skill exposure" detail="Over time">
      {buckets.length > 0 ? (
        <SkillExposureGrid buckets={buckets} />
      ) : (
        <AppText variant="callout" color="textSecondary">
          No skills to chart. Add interventions when you log a call, and they are counted here.
        </AppText>
      )}
    </Section>
  );
}
