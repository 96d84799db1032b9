import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { IconList, type IconListItem } from '@/components/lists/IconList';

type PaidFeature = 'analytics' | 'skills' | 'recap' | 'yearView';

type LockedSectionProps = { feature: PaidFeature };

const FEATURES: Record<PaidFeature, { title: string; benefits: IconListItem[] }> = {
  analytics: {
    title: 'Full analytics',
    benefits: [
      { icon: 'speedometer', title: 'Acuity and call types', description: 'For any period and agency' },
      { icon: 'grid', title: 'Skill exposure', description: 'What you use, month by month' },
    ],
  },
  skills: {
    title: 'Skills tracking',
    benefits: [
      { icon: 'grid', title: 'Your heavy and light areas', description: 'With counts and success rates' },
      { icon: 'compass', title: 'What to practice next', description: 'The skills you use least' },
      { icon: 'document-text', title: 'A PDF report', description: 'For a preceptor or a new employer' },
    ],
  },
  recap: {
    title: 'Full recaps',
    benefits: [
      {
        icon: 'stats-chart',
        title: 'Each week against your usual',
        description: 'Calls, hours, sleep and mood',
      },
    ],
  },
  yearView: {
    title: 'Year view',
    benefits: [
      { icon: 'calendar', title: 'Your year at a glance', description: 'Calls per day and career totals' },
    ],
  },
};

/** Replaces a paid section while the user is on the free tier. */
export function LockedSection({ feature }: LockedSectionProps): ReactElement {
  const navigation = useNavigation();
  const { title, benefits } = FEATURES[feature];

  return (
    <Section color="accent" icon="lock-closed" title={title} detail="Part of Pro">
      <IconList items={benefits} />
      <Button
        label="Unlock with Pro"
        variant="tonal"
        color="accent"
        size="medium"
        onPress={() => navigation.navigate('Paywall')}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        All you log is kept, with or without Pro.
      </AppText>
    </Section>
  );
}
