import type { ReactElement } from 'react';

import { IconList, type IconListItem } from '@/components/lists/IconList';
import { HISTORY_DAY_COUNT } from '@/constants/patterns';

const DISCLOSURES: IconListItem[] = [
  {
    icon: 'chatbubble',
    title: 'What you write to it',
    description: 'Checked for patient info on this phone first.',
  },
  {
    icon: 'pulse',
    title: 'A call you pick, in outline',
    description: 'Type, setting, age by decade, sex, vitals, interventions and outcome.',
  },
  {
    icon: 'analytics',
    title: 'Totals, when you tap Patterns',
    description: `Call counts, hours and check-in averages from the last ${HISTORY_DAY_COUNT} days.`,
  },
  {
    icon: 'shield-checkmark',
    color: 'wellness',
    title: 'Nothing else',
    description: 'No dates, notes, reflections or journal, and never your name or agency.',
  },
];

export function DisclosureList(): ReactElement {
  return <IconList items={DISCLOSURES} />;
}
