import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/layout/Section';
import { HISTORY_DAY_COUNT } from '@/constants/patterns';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { describeRecovery } from '@/lib/wellness/describeFindings';
import { selectRecovery } from '@/store/wellness/selectors';

import { MeanComparison } from './MeanComparison';

export function RecoverySection(): ReactElement {
  const today = useToday();
  const recovery = useAppSelector((state) => selectRecovery(state, today));

  return (
    <Section
      icon="battery-charging"
      title="Recovery"
      detail={recovery ? `Last ${HISTORY_DAY_COUNT} days` : undefined}
    >
      {recovery ? (
        <MeanComparison
          text={describeRecovery(recovery)}
          measure="sleep"
          mean={recovery.afterShift.mean}
          otherMean={recovery.baseline.mean}
        />
      ) : (
        <AppText variant="callout" color="textSecondary">
          Add your shifts, then include sleep when you check in during the two days after one. You&apos;ll see
          how it compares with your usual sleep.
        </AppText>
      )}
    </Section>
  );
}
