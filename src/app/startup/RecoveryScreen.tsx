import { type ComponentProps, type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useExclusiveWrite } from '@/hooks/data/useExclusiveWrite';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { planReset, resetLocalData, type ResetPlan } from '@/store/account/reset';
import { selectUser } from '@/store/session/selectors';
import { restoreSession } from '@/store/session/thunks';

import { describeResetPlan } from './describeResetPlan';

type RecoveryScreenProps = ComponentProps<typeof EmptyState> & { primaryAction: 'retry' | 'reset' };

const FAILURE_MESSAGE = "Couldn't restore. Free up some space and try again.";

/** Explains why the account did not open, and offers Retry and a confirmed reset. */
export function RecoveryScreen({ primaryAction, ...explanation }: RecoveryScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const hasUser = useAppSelector((state) => selectUser(state) !== null);
  const { isWriting, runWrite } = useExclusiveWrite(() => FAILURE_MESSAGE);
  const [plan, setPlan] = useState<ResetPlan | null>(null);

  return (
    <Screen
      tint="warning"
      footer={
        <>
          <Button
            label="Retry"
            variant={primaryAction === 'retry' ? 'primary' : 'secondary'}
            onPress={() => dispatch(restoreSession())}
          />
          {hasUser && (
            <Button
              label="Restore from backup"
              variant={primaryAction === 'reset' ? 'primary' : 'secondary'}
              onPress={() => runWrite(async () => setPlan(await dispatch(planReset())))}
            />
          )}
        </>
      }
    >
      <Centered>
        <EmptyState {...explanation} />
      </Centered>
      {plan && (
        <ConfirmSheet
          isVisible
          onClose={() => setPlan(null)}
          title="Erase the copy on this phone?"
          message={describeResetPlan(plan)}
          confirmLabel="Erase and restore"
          isLoading={isWriting}
          onConfirm={() => runWrite(() => dispatch(resetLocalData(plan)))}
        />
      )}
    </Screen>
  );
}
