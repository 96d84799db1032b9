import type { ReactElement } from 'react';

import { useNow } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { toDayKey } from '@/lib/dates/dayKeys';
import { exceedsPreviousWeeks } from '@/lib/shifts/burnoutFlag';
import { selectBurnoutFlag, selectDutyStatus } from '@/store/shifts/selectors';

import { BurnoutBanner } from '../load/BurnoutBanner';
import { NoShiftsSection } from '../NoShiftsSection';
import { CurrentShiftSection } from './CurrentShiftSection';
import { NextShiftSection } from './NextShiftSection';

export function HomeShiftSections(): ReactElement {
  const now = useNow();
  const status = useAppSelector((state) => selectDutyStatus(state, now));
  const burnoutFlag = useAppSelector((state) => selectBurnoutFlag(state, toDayKey(now)));

  return (
    <>
      {status.kind === 'onDuty' && <CurrentShiftSection status={status} now={now} />}
      {status.kind === 'offDuty' && <NextShiftSection shift={status.nextShift} now={now} />}
      {status.kind === 'unscheduled' && (
        <NoShiftsSection title={status.hasWorkedToday ? 'No more shifts scheduled' : 'No shift today'} />
      )}
      {burnoutFlag && exceedsPreviousWeeks(burnoutFlag) && <BurnoutBanner flag={burnoutFlag} />}
    </>
  );
}
