import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { toRequestError } from '@/api/errors';
import type { Entitlement } from '@/api/generated';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useToast } from '@/hooks/useToast';
import type { Plan } from '@/lib/billing/plans';
import { purchasePlan, restorePurchase } from '@/store/billing/thunks';
import type { AppThunk } from '@/store/types';

type Operation = 'purchase' | 'restore';

export type CheckoutNotice = { title: string; message: string; isFailure: boolean };

export type Checkout = {
  pendingOperation: Operation | null;
  /** Why the last operation left the user on the free tier. */
  notice: CheckoutNotice | null;
  startPurchase: (plan: Plan) => void;
  startRestore: () => void;
};

const CANCELLED_NOTICE = {
  title: 'Purchase canceled',
  message: "You haven't been charged.",
  isFailure: false,
};
const NO_PLAN_NOTICE = {
  title: 'No active plan found',
  message: "Check that you're signed in to the account you bought it with.",
  isFailure: false,
};

const FAILURE_TEXTS: Record<Operation, { title: string; message: string }> = {
  purchase: {
    title: "The purchase didn't go through",
    message: 'Try again. If you were charged, tap Restore purchase.',
  },
  restore: { title: "Couldn't restore your purchase", message: 'Check your connection and try again.' },
};

function buildFailureNotice(operation: Operation, error: unknown): CheckoutNotice {
  const { status, message } = toRequestError(error);
  return { ...FAILURE_TEXTS[operation], ...(status !== null && { message }), isFailure: true };
}

/** Runs one billing operation at a time, and closes the screen once the user is paid. */
export function useCheckout(): Checkout {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [pendingOperation, setPendingOperation] = useState<Operation | null>(null);
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);

  async function runOperation(
    operation: Operation,
    thunk: AppThunk<Promise<Entitlement | null>>,
    successMessage: string,
  ): Promise<void> {
    if (pendingOperation !== null) {
      return;
    }
    setPendingOperation(operation);
    setNotice(null);
    try {
      const entitlement = await dispatch(thunk);
      if (entitlement?.tier !== 'pro') {
        setNotice(entitlement === null ? CANCELLED_NOTICE : NO_PLAN_NOTICE);
        return;
      }
      showToast(successMessage);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      setNotice(buildFailureNotice(operation, error));
    } finally {
      setPendingOperation(null);
    }
  }

  function startPurchase(plan: Plan): void {
    const successMessage = plan.trialDayCount > 0 ? 'Your free trial is active' : 'Tailboard Pro is active';
    void runOperation('purchase', purchasePlan(plan.id), successMessage);
  }

  function startRestore(): void {
    void runOperation('restore', restorePurchase(), 'Purchase restored');
  }

  return { pendingOperation, notice, startPurchase, startRestore };
}
