import { formatDistanceStrict } from 'date-fns';
import type { ReactElement } from 'react';

import type { Shift } from '@/api/generated';
import { Section } from '@/components/layout/Section';
import { toDayKey } from '@/lib/dates/dayKeys';
import { formatRelativeDay } from '@/lib/dates/formatting';

import { ShiftRow } from '../calendar/ShiftRow';

type NextShiftSectionProps = { shift: Shift; now: Date };

export function NextShiftSection({ shift, now }: NextShiftSectionProps): ReactElement {
  return (
    <Section
      color="shifts"
      icon="calendar"
      title={`Next shift · ${formatRelativeDay(toDayKey(shift.starts_at), toDayKey(now))}`}
      detail={`In ${formatDistanceStrict(shift.starts_at, now)}`}
      isCompact
    >
      <ShiftRow shift={shift} />
    </Section>
  );
}
