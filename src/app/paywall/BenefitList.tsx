import type { ReactElement } from 'react';

import { IconList, type IconListItem } from '@/components/lists/IconList';

const BENEFITS: IconListItem[] = [
  { icon: 'sparkles', title: 'A companion for reflection', description: 'Silent until you ask' },
  {
    icon: 'bar-chart',
    title: 'Full analytics and recaps',
    description: 'Acuity, call types and skill exposure',
  },
  { icon: 'grid', title: 'Skills and competency map', description: 'Know what to practice next' },
  { icon: 'book', title: 'More guided prompts', description: 'And early access to new features' },
];

export function BenefitList(): ReactElement {
  return <IconList items={BENEFITS} />;
}
