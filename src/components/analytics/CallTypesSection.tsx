import { type ReactElement, useState } from 'react';

import type { RecapCallTypeCount } from '@/api/generated';
import { BarList } from '@/components/charts/BarList';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { CALL_TYPES } from '@/constants/callTypes';

type CallTypesSectionProps = {
  /** Most frequent first. */
  callTypeCounts: readonly RecapCallTypeCount[];
  /** Names the counted calls in the full list, such as `Last 90 days`. */
  scopeLabel: string;
};

const PREVIEW_TYPE_COUNT = 4;

export function CallTypesSection({ callTypeCounts, scopeLabel }: CallTypesSectionProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const bars = callTypeCounts.map(({ dispatch_type, count }) => ({
    label: CALL_TYPES[dispatch_type].label,
    value: count,
  }));
  const seeAllAction = {
    label: 'See all',
    'aria-label': 'See all call types',
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <Section
      color="calls"
      icon="list"
      title="Call types"
      action={bars.length > PREVIEW_TYPE_COUNT ? seeAllAction : undefined}
    >
      <BarList bars={bars.slice(0, PREVIEW_TYPE_COUNT)} color="calls" />
      <Sheet
        isVisible={isSheetOpen}
        title="All call types"
        description={scopeLabel}
        onClose={() => setIsSheetOpen(false)}
      >
        <BarList bars={bars} color="calls" />
      </Sheet>
    </Section>
  );
}
